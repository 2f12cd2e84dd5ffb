import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, showToast } from '../../../components';
import { useServices } from '../../../services';

type Props = { onAccessChange: () => void };

export function LimitedAccessNotice({ onAccessChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();

  async function shareMoreContacts(): Promise<void> {
    try {
      await contacts.presentAccessPicker();
      onAccessChange();
    } catch {
      showToast({ kind: 'error', message: t('recipients.contactPicker.openFailed') });
    }
  }

  return (
    <Notice
      tone="action"
      message={t('recipients.contactPicker.limited')}
      action={{ label: t('recipients.contactPicker.shareMore'), onPress: () => void shareMoreContacts() }}
    />
  );
}
