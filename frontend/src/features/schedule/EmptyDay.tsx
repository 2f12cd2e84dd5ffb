import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useDateFormatter } from '../../i18n/dates';
import { useAcademy } from '../../session/account';

type Props = {
  date: string;
  today: string;
  /** The month's next date after `date` that has a pending batch. */
  nextDate: string | undefined;
  onSelectDate: (date: string) => void;
};

export function EmptyDay({ date, today, nextDate, onSelectDate }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useDateFormatter(useAcademy().utcOffset);
  const isPast = date < today;

  function getAction(): { label: string; onPress: () => void } {
    if (isPast) {
      return {
        label: t('schedule.empty.showHistory'),
        onPress: () => navigation.navigate('HistoryDetail', { date }),
      };
    }
    if (nextDate) {
      return {
        label: t('schedule.empty.showNext', { date: formatShortDate(nextDate) }),
        onPress: () => onSelectDate(nextDate),
      };
    }
    return {
      label: t('schedule.empty.compose'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Compose' }),
    };
  }

  return (
    <EmptyState
      icon="calendar"
      title={t('schedule.empty.title')}
      message={t(isPast ? 'schedule.empty.pastMessage' : 'schedule.empty.message')}
      action={getAction()}
    />
  );
}
