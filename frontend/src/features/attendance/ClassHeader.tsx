import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, TextButton, useIsStacked } from '../../components';
import { colors, sizes, spacing } from '../../theme';
import { summarizeSection, type RosterSection } from './roster';
import { useDisplayedStatuses } from './status/displayedState';
import { markSectionArrived, markSectionLeft, type DayContext } from './status/markActions';

type Props = { context: DayContext; section: RosterSection };

/** Its height is the same with and without actions, so that marking never moves the cards below it. */
export const ClassHeader = memo(function ClassHeader({ context, section }: Props): ReactElement {
  const { t } = useTranslation();
  const { presentCount, unmarkedIds, leavingIds } = summarizeSection(
    section,
    useDisplayedStatuses(context.date),
  );
  const isStacked = useIsStacked();
  const { className, startTime } = section.session;
  const canMarkArrived = unmarkedIds.length > 0;
  const canMarkLeft = leavingIds.length > 0;
  const hasBothActions = canMarkArrived && canMarkLeft;

  function getLabels(status: 'arrived' | 'left'): { label: string; accessibilityLabel: string } {
    const action = t(`attendance.section.${status}`);
    return {
      label: hasBothActions ? t(`attendance.section.short.${status}`) : action,
      accessibilityLabel: t('attendance.section.actionLabel', { action, className }),
    };
  }

  return (
    <View style={[styles.header, !isStacked && styles.inline]}>
      <View style={!isStacked && styles.inlineTexts}>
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
      <View style={styles.actions}>
        {/* Offered even while a student is unmarked, so that the others can be marked left. */}
        {canMarkLeft && (
          <TextButton {...getLabels('left')} onPress={() => void markSectionLeft(context, section)} />
        )}
        {hasBothActions && <View style={styles.separator} />}
        {canMarkArrived && (
          <TextButton {...getLabels('arrived')} onPress={() => void markSectionArrived(context, section)} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: 2, paddingBottom: spacing.xs },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineTexts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  separator: { width: 1, height: spacing.md, backgroundColor: colors.outlineStrong },
});
