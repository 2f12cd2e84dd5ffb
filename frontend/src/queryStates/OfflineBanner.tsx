import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../api/connection';
import { Notice } from '../components';
import { toAcademyDate, useDateFormatter, useToday } from '../i18n/dates';
import { useAcademy } from '../session/account';

type Props = {
  /** When the visible data was fetched, in epoch milliseconds; 0 or undefined when there is none. */
  updatedAt?: number;
};

export function OfflineBanner({ updatedAt }: Props): ReactElement | null {
  return useIsOnline() ? null : <OfflineNotice updatedAt={updatedAt} />;
}

/** A separate component, so that the timer of `useToday` runs only while offline. */
function OfflineNotice({ updatedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const { utcOffset } = useAcademy();
  const { formatTime, formatDateTime } = useDateFormatter(utcOffset);
  const today = useToday(utcOffset);

  function getMessage(): string {
    if (!updatedAt) return t('common.offline.banner');
    const isFromToday = toAcademyDate(updatedAt, utcOffset) === today;
    return t('common.offline.bannerWithTime', {
      time: isFromToday ? formatTime(updatedAt) : formatDateTime(updatedAt),
    });
  }

  return <Notice tone="warning" icon="wifi-off" message={getMessage()} testID="offline-banner" />;
}
