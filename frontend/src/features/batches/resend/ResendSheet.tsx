import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Notice } from '../../../components';
import type { DraftRecipient } from '../../recipients/draft/mergeRecipients';
import { formatRecipientLabel } from '../../recipients/formatRecipientLabel';
import type { ResendSheetProps } from './useResend';

const MAX_NAME_COUNT = 5;

function formatNames(recipients: readonly DraftRecipient[], t: TFunction): string {
  const names = recipients
    .slice(0, MAX_NAME_COUNT)
    .map((recipient) => formatRecipientLabel(recipient, t))
    .join(' · ');
  const hiddenCount = recipients.length - MAX_NAME_COUNT;
  return hiddenCount > 0 ? t('history.resend.moreNames', { names, count: hiddenCount }) : names;
}

export function ResendSheet({ plan, onResend, ...modalProps }: ResendSheetProps): ReactElement {
  const { t } = useTranslation();
  const { undelivered = [], uncertain = [], resent = [], unlisted = [] } = plan ?? {};
  const allRecipients = [...undelivered, ...uncertain];
  const title = t(allRecipients.length > 0 ? 'history.resend.title' : 'history.resend.nobodyToResendTo');

  return (
    <BottomSheet {...modalProps} title={title} testID="resend-sheet">
      {uncertain.length > 0 && (
        <Notice
          tone="warning"
          message={t('history.resend.uncertain', {
            count: uncertain.length,
            names: formatNames(uncertain, t),
          })}
        />
      )}
      {resent.length > 0 && (
        <Notice icon="copy" message={t('history.resend.resent', { names: formatNames(resent, t) })} />
      )}
      {unlisted.length > 0 && (
        <Notice icon="user-x" message={t('history.resend.unlisted', { names: formatNames(unlisted, t) })} />
      )}
      {undelivered.length > 0 && (
        <Button
          label={t(uncertain.length > 0 ? 'history.resend.confirmedOnly' : 'history.resend.button', {
            count: undelivered.length,
          })}
          onPress={() => onResend(undelivered)}
        />
      )}
      {uncertain.length > 0 && (
        <Button
          variant="destructiveTint"
          label={t('history.resend.includeUncertain', { count: allRecipients.length })}
          onPress={() => onResend(allRecipients)}
        />
      )}
      <Button variant="neutral" label={t('common.close')} onPress={modalProps.onClose} />
    </BottomSheet>
  );
}
