import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toAcademyDate, useDateFormatter, useToday } from '../i18n/dates';
import { Notice } from './Notice';

type Props = {
  isOffline: boolean;
  /** When the visible data was fetched, in epoch milliseconds; 0 or undefined when there is none. */
  updatedAt?: number;
  utcOffset?: string;
};

export function OfflineBanner({ isOffline, updatedAt, utcOffset }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!isOffline) return null;
  if (!updatedAt || utcOffset === undefined) return <OfflineNotice message={t('common.offline.banner')} />;
  return <CachedDataNotice updatedAt={updatedAt} utcOffset={utcOffset} />;
}

function CachedDataNotice({ updatedAt, utcOffset }: { updatedAt: number; utcOffset: string }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useDateFormatter(utcOffset);
  const isFromToday = toAcademyDate(updatedAt, utcOffset) === useToday(utcOffset);
  const time = isFromToday ? formatTime(updatedAt) : formatDateTime(updatedAt);
  return <OfflineNotice message={t('common.offline.bannerWithTime', { time })} />;
}

function OfflineNotice({ message }: { message: string }): ReactElement {
  return <Notice tone="warning" icon="wifi-off" message={message} testID="offline-banner" />;
}
