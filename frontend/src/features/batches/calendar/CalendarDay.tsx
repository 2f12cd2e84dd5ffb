import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Text, Touchable } from '../../../components';
import { useDateFormatter } from '../../../i18n/dates';
import { useAcademy } from '../../../session/account';
import { colors, radii, sizes } from '../../../theme';

// Small enough that a day's count is nearer to its own number than to the next week's.
const CIRCLE_SIZE = 28;
const DOT_SIZE = 5;
// The circle holds two digits up to this scale.
const MAX_FONT_SCALE = 1.2;

export type DayMark = {
  count?: number;
  dotColor?: string;
  /** What the count and the dot mean, for screen readers. */
  description: string;
};

export type CalendarDays = {
  today: string;
  selectedDate?: string;
  marks: ReadonlyMap<string, DayMark>;
  onDayPress: (date: string) => void;
};

/** react-native-calendars passes no custom props to a day, and computes "today" in the phone's time zone. */
export const CalendarDaysContext = createContext<CalendarDays | null>(null);

export function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormatter(useAcademy().utcOffset);
  const days = use(CalendarDaysContext);
  if (!date || !days) return null;

  const { dateString } = date;
  const mark = days.marks.get(dateString);
  const isToday = dateString === days.today;
  const isSelected = dateString === days.selectedDate;
  const label = [isToday && t('history.calendar.today'), formatLongDate(dateString), mark?.description];
  const unselectedColor = isToday ? colors.action : colors.textPrimary;

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      feedback="dim"
      onPress={() => days.onDayPress(dateString)}
      style={styles.day}
      testID={`calendar-day-${dateString}`}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isToday || isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? colors.textOnDark : unselectedColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isTabular
        >
          {date.day}
        </Text>
      </View>
      <View style={styles.mark}>
        {mark?.count !== undefined && (
          <Text variant="pill" color={colors.action} allowFontScaling={false} isTabular style={styles.count}>
            {mark.count}
          </Text>
        )}
        {mark?.dotColor !== undefined && <View style={[styles.dot, { backgroundColor: mark.dotColor }]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', alignItems: 'center', height: sizes.touchTarget },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    // Without a background Android flattens the view, and loses the radius when one is added later.
    backgroundColor: colors.cardBackground,
  },
  today: { backgroundColor: colors.actionTint },
  selected: { backgroundColor: colors.brand },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 12 },
  count: { fontSize: 11, lineHeight: 12 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
});
