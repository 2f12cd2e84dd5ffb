import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, TextButton } from '../../components';
import { colors, sizes, spacing } from '../../theme';
import { useDisplayedStatuses } from './displayedState';
import { markSectionArrived, markSectionLeft, type DayContext } from './markActions';
import { summarizeSection, type RosterSection } from './roster';

type Props = { context: DayContext; section: RosterSection };

/** Its height is the same with and without actions, so that marking never moves the cards below it. */
export const ClassHeader = memo(function ClassHeader({ context, section }: Props): ReactElement {
  const { t } = useTranslation();
  const { presentCount, unmarkedIds, leavingIds } = summarizeSection(
    section,
    useDisplayedStatuses(context.date),
  );
  const { className, startTime } = section.session;
  const canMarkArrived = unmarkedIds.length > 0;
  const canMarkLeft = leavingIds.length > 0;

  function formatActionLabel(status: 'arrived' | 'left'): string {
    return t('attendance.section.actionLabel', { action: t(`attendance.section.${status}`), className });
  }

  function markLeft(): void {
    void markSectionLeft(context, section);
  }

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="bodyStrong" numberOfLines={1}>
          {className}
        </Text>
        <Text variant="caption" color={colors.textTertiary} numberOfLines={1} isTabular>
          {t('attendance.section.detail', {
            time: startTime,
            present: presentCount,
            total: section.students.length,
          })}
        </Text>
      </View>
      {/* A student who never comes must not keep the rest of the class from leaving. */}
      {canMarkArrived && canMarkLeft && (
        <IconButton
          icon="log-out"
          size={18}
          color={colors.action}
          label={formatActionLabel('left')}
          onPress={markLeft}
        />
      )}
      {canMarkArrived && (
        <TextButton
          label={t('attendance.section.arrived')}
          accessibilityLabel={formatActionLabel('arrived')}
          onPress={() => void markSectionArrived(context, section)}
        />
      )}
      {!canMarkArrived && canMarkLeft && (
        <TextButton
          label={t('attendance.section.left')}
          accessibilityLabel={formatActionLabel('left')}
          onPress={markLeft}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: 2,
    paddingBottom: spacing.xs,
  },
  texts: { flex: 1, marginRight: spacing.sm },
});
