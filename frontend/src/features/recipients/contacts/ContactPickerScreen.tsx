import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, ErrorState, Screen, SkeletonList } from '../../../components';
import { useServices } from '../../../services';
import { ContactPicker } from './ContactPicker';
import { LimitedAccessNotice } from './LimitedAccessNotice';
import { OtherSourceButtons } from './OtherSourceButtons';
import { useAddressBook } from './useAddressBook';

export function ContactPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const { data: addressBook, isError, isPending, refetch } = useAddressBook();

  const notice = addressBook?.permission === 'limited' && (
    <LimitedAccessNotice onAccessChange={() => void refetch()} />
  );

  if (addressBook && addressBook.options.length > 0) {
    return <ContactPicker options={addressBook.options} notice={notice} />;
  }

  function renderState(): ReactElement {
    if (isPending) return <SkeletonList rowCount={6} />;
    if (isError) {
      return <ErrorState message={t('recipients.contactPicker.readFailed')} onRetry={() => void refetch()} />;
    }
    if (addressBook.permission === 'denied') {
      return (
        <EmptyState
          icon="book"
          title={t('recipients.contactPicker.deniedTitle')}
          message={t('recipients.contactPicker.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: () => void systemSettings.open() }}
        />
      );
    }
    return (
      <EmptyState
        icon="book"
        title={t('recipients.contactPicker.emptyTitle')}
        message={t('recipients.contactPicker.emptyMessage')}
      />
    );
  }

  return (
    <Screen
      header={<BackHeader title={t('recipients.contactPicker.title')} />}
      footer={isPending ? undefined : <OtherSourceButtons />}
      isScrollable
    >
      {notice}
      {renderState()}
    </Screen>
  );
}
