import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchResponse } from '../../api/generated/types.gen';
import { cardStyle, Checkbox, Icon, SwipeAction, Touchable } from '../../components';
import { useDateFormatter } from '../../i18n/dates';
import { useAcademy } from '../../session/account';
import { colors, spacing } from '../../theme';
import { getOriginalTime, isCancellable } from '../batches/batchRules';
import { batchRowStyle, BatchStatePill, BatchSummary } from '../batches/BatchSummary';
import type { BatchSelection } from './useBatchSelection';

type Props = { batch: BatchResponse; selection: BatchSelection; onCancel: () => void };

export function ScheduledBatchCard({ batch, selection, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekdayTime } = useDateFormatter(useAcademy().utcOffset);
  const originalTime = getOriginalTime(batch);
  const recipientDetail = { text: t('history.batch.recipientCount', { count: batch.recipientCount }) };
  const details = [
    recipientDetail,
    { text: originalTime ? t('schedule.movedFrom', { time: formatWeekdayTime(originalTime) }) : batch.type },
  ];
  const summary = <BatchSummary batch={batch} details={details} />;

  function openBatch(): void {
    navigation.navigate('BatchDetail', { batchId: batch.id });
  }

  if (!isCancellable(batch)) {
    return (
      <Touchable
        disabled={selection.isSelecting}
        onPress={openBatch}
        style={[cardStyle, batchRowStyle, styles.spacing]}
      >
        <BatchSummary
          batch={batch}
          details={[recipientDetail]}
          pill={<BatchStatePill state={batch.state} />}
        />
      </Touchable>
    );
  }

  if (selection.isSelecting) {
    const isSelected = selection.selectedBatches.includes(batch);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => selection.toggleBatch(batch)}
        style={[cardStyle, batchRowStyle, styles.spacing, isSelected && styles.selected]}
      >
        <Checkbox state={isSelected} />
        {summary}
      </Touchable>
    );
  }

  return (
    <View style={styles.spacing}>
      {/* The key keeps a recycled cell from showing another batch's open swipe. */}
      <SwipeAction
        key={batch.id}
        label={t('schedule.cancel.swipe')}
        icon="x-circle"
        color={colors.destructive}
        onAction={onCancel}
      >
        <Touchable
          accessibilityActions={[{ name: 'cancel', label: t('schedule.cancel.single') }]}
          onAccessibilityAction={onCancel}
          onPress={openBatch}
          onLongPress={() => selection.selectBatches([batch])}
          style={[cardStyle, batchRowStyle]}
        >
          {summary}
          <Icon name="chevron-right" size={18} color={colors.textTertiary} />
        </Touchable>
      </SwipeAction>
    </View>
  );
}

const styles = StyleSheet.create({
  spacing: { marginBottom: spacing.sm },
  selected: { borderColor: colors.action },
});
