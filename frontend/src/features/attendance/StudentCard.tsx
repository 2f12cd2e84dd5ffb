import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  cardStyle,
  Icon,
  statusAppearance,
  StatusPill,
  SwipeAction,
  Text,
  Touchable,
  useIsStacked,
  useScaledWidth,
} from '../../components';
import { useDateFormatter } from '../../i18n/dates';
import { useAcademy } from '../../session/account';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import type { RosterStudent } from './roster';
import { useDisplayedState } from './status/displayedState';
import { markStudent, type DayContext } from './status/markActions';
import { getLikelyNextStatus } from './status/statusRules';

const MIN_WIDTH_FOR_AVATAR = 360;

type Props = {
  context: DayContext;
  student: RosterStudent;
  className: string;
  onOpen: (student: RosterStudent) => void;
};

/** Its texts keep to one line each, so that a status change never changes its height. */
export const StudentCard = memo(function StudentCard({
  context,
  student,
  className,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter(useAcademy().utcOffset);
  const isCompact = useScaledWidth() < MIN_WIDTH_FOR_AVATAR;
  const isStacked = useIsStacked();
  const { status, changedAt } = useDisplayedState(context.date, student.id);

  const nextStatus = getLikelyNextStatus(status);
  const swipeStatus = nextStatus ?? 'left';
  const swipeLabel = t(`common.status.${swipeStatus}`);
  const classLabel = className || t('attendance.noClass');
  const timeSuffix = changedAt === null ? '' : ` · ${formatTime(changedAt)}`;

  function markNextStatus(): void {
    if (nextStatus) void markStudent(context, student, nextStatus);
  }

  return (
    <View style={styles.row}>
      <SwipeAction
        mode="trigger"
        isEnabled={nextStatus !== null}
        label={swipeLabel}
        icon={statusAppearance[swipeStatus].icon}
        color={tones[statusAppearance[swipeStatus].tone].foreground}
        onAction={markNextStatus}
      >
        <Touchable
          aria-label={`${student.displayName}, ${t(`common.status.${status}`)}`}
          accessibilityHint={`${classLabel}${timeSuffix}. ${t('attendance.changeStatus')}`}
          accessibilityActions={nextStatus ? [{ name: 'markNextStatus', label: swipeLabel }] : []}
          onAccessibilityAction={markNextStatus}
          onPress={() => onOpen(student)}
          style={[cardStyle, styles.card]}
          testID="student-card"
        >
          {!isCompact && <Avatar name={student.name} tone={statusAppearance[status].tone} />}
          <View style={styles.texts}>
            {/* A middle ellipsis keeps the digits that distinguish equal names. */}
            <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
              {student.displayName}
            </Text>
            <View style={styles.details}>
              <Text variant="caption" color={colors.textTertiary} numberOfLines={1} style={styles.className}>
                {classLabel}
              </Text>
              <Text variant="caption" color={colors.textTertiary} isTabular style={styles.time}>
                {timeSuffix}
              </Text>
            </View>
            {isStacked && <StatusPill status={status} />}
          </View>
          <View style={styles.trailing}>
            {!isStacked && <StatusPill status={status} />}
            <View style={[styles.chevron, isCompact && styles.compactChevron]}>
              <Icon name="chevron-down" color={colors.brand} />
            </View>
          </View>
        </Touchable>
      </SwipeAction>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
  details: { flexDirection: 'row', maxWidth: '100%' },
  className: { flexShrink: 1 },
  time: { flexShrink: 0 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chevron: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.brandTint,
  },
  compactChevron: { width: 28 },
});
