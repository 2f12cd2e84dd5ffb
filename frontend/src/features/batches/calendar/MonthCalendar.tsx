import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// The package's index also bundles its agenda, timeline and moment.js.
import Calendar from 'react-native-calendars/src/calendar';

import { Card, IconButton, Text, TextButton, useIsCompact } from '../../../components';
import { useDateFormatter } from '../../../i18n/dates';
import { useAcademy } from '../../../session/account';
import { colors, spacing } from '../../../theme';
import { getMonth } from '../batchRules';
import { CalendarDay, CalendarDaysContext, type CalendarDays } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: colors.cardBackground, weekVerticalMargin: 0 };

type Props = CalendarDays & {
  /** YYYY-MM. */
  month: string;
  onMonthChange: (month: string) => void;
};

function WeekdayRow(): ReactElement {
  const { weekdayLabels } = useDateFormatter(useAcademy().utcOffset);
  return (
    <View aria-hidden style={styles.weekdays}>
      {weekdayLabels.map((label) => (
        <Text
          key={label}
          variant="pill"
          color={colors.textTertiary}
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.weekday}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

export function MonthCalendar({ month, onMonthChange, ...days }: Props): ReactElement {
  const { t } = useTranslation();
  const { utcOffset } = useAcademy();
  const { formatMonth } = useDateFormatter(utcOffset);
  const isCompact = useIsCompact();
  const firstDate = `${month}-01`;
  const currentMonth = getMonth(days.today);

  function shiftMonth(monthCount: number): void {
    onMonthChange(format(addMonths(parseISO(firstDate), monthCount), 'yyyy-MM'));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="heading" aria-live="polite" maxFontSizeMultiplier={1.4} style={styles.month}>
          {formatMonth(firstDate)}
        </Text>
        {month !== currentMonth && !isCompact && (
          <TextButton label={t('history.calendar.today')} onPress={() => onMonthChange(currentMonth)} />
        )}
        <View style={styles.arrows}>
          <IconButton
            icon="chevron-left"
            label={t('history.calendar.previousMonth')}
            onPress={() => shiftMonth(-1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('history.calendar.nextMonth')}
            onPress={() => shiftMonth(1)}
          />
        </View>
      </View>
      <CalendarDaysContext value={days}>
        {/* A month change through `initialDate`, unlike a remount, is announced in English. */}
        <Calendar
          key={month}
          current={firstDate}
          hideExtraDays
          customHeader={WeekdayRow}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
        />
      </CalendarDaysContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.md },
  month: { flex: 1 },
  arrows: { flexDirection: 'row' },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.sm },
  weekday: { flex: 1 },
});
