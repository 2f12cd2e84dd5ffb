import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchResponse } from '../../api/generated/types.gen';
import { Card, Pill, Text } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { StatusCountBoxes } from '../batches/StatusCountBoxes';
import { hasStarted } from '../batches/batchRules';

type Props = { batch: BatchResponse };

export function DeliveryProgress({ batch }: Props): ReactElement {
  const { t } = useTranslation();
  const { sent, failed, scheduled } = batch.counts;
  const progressText = t('compose.result.reported', { reported: sent + failed, total: batch.recipientCount });

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.summary}>
            {batch.title ?? batch.body}
          </Text>
          <Pill label={batch.type} tone="brand" />
        </View>
        {hasStarted(batch) && (
          <View aria-hidden style={styles.track}>
            {sent > 0 && <View style={[styles.sentSegment, { flex: sent }]} />}
            {failed > 0 && <View style={[styles.failedSegment, { flex: failed }]} />}
            {scheduled > 0 && <View style={{ flex: scheduled }} />}
          </View>
        )}
        <Text variant="caption" color={colors.textTertiary} isTabular>
          {hasStarted(batch) ? progressText : t('compose.result.recipients', { count: batch.recipientCount })}
        </Text>
      </Card>
      {hasStarted(batch) && (
        <StatusCountBoxes counts={batch.counts} scheduledLabel={t('compose.result.waiting')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  sentSegment: { backgroundColor: colors.progressSent },
  failedSegment: { minWidth: spacing.xs, backgroundColor: colors.progressFailed },
});
