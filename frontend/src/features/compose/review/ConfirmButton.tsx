import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatchPreviewResponse } from '../../../api/generated/types.gen';
import { Button } from '../../../components';
import { useDateFormatter } from '../../../i18n/dates';
import { useAcademy } from '../../../session/account';

type Props = {
  /** Undefined when every recipient is left out. */
  preview: BatchPreviewResponse | undefined;
  isSending: boolean;
  onPress: () => void;
};

export function ConfirmButton({ preview, isSending, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter(useAcademy().utcOffset);

  function getLabel(): string {
    if (!preview) return t('compose.review.nobodyLeft');
    const { adjustmentReason, requestedAt, scheduledAt, recipientCount: count } = preview;
    if (adjustmentReason) return t('compose.review.scheduleMoved', { dateTime: formatDateTime(scheduledAt) });
    return t(requestedAt ? 'compose.review.schedule' : 'compose.review.send', { count });
  }

  return (
    <Button
      label={getLabel()}
      disabled={!preview}
      isLoading={isSending}
      onPress={onPress}
      testID="confirm-send"
    />
  );
}
