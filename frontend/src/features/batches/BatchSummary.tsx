import type { TFunction } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchResponse } from '../../api/generated/types.gen';
import { Pill, StatusPill, Text, useIsStacked } from '../../components';
import { useDateFormatter } from '../../i18n/dates';
import { useAcademy } from '../../session/account';
import { colors, spacing, tones } from '../../theme';
import { getSummaryLine } from './batchRules';

type BatchDetail = { text: string; isFailure?: boolean };

export function getDeliveryDetails({ counts }: BatchResponse, t: TFunction): BatchDetail[] {
  return [
    { count: counts.sent, text: t('history.counts.sent', { count: counts.sent }) },
    { count: counts.failed, text: t('history.counts.failed', { count: counts.failed }), isFailure: true },
    { count: counts.scheduled, text: t('history.counts.waiting', { count: counts.scheduled }) },
  ].filter(({ count }) => count > 0);
}

function BatchDetails({ details }: { details: readonly BatchDetail[] }): ReactElement {
  return (
    <Text variant="caption" color={colors.textTertiary} isTabular style={styles.details}>
      {details.map(({ text, isFailure }, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          <Text variant="caption" color={isFailure ? tones.danger.foreground : colors.textTertiary}>
            {text}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

export function BatchStatePill({ state }: Pick<BatchResponse, 'state'>): ReactElement {
  const { t } = useTranslation();
  if (state === 'sending') return <Pill label={t('history.batch.sending')} tone="warning" icon="send" />;
  if (state === 'done') return <Pill label={t('history.batch.done')} tone="brand" icon="check" />;
  return <StatusPill status={state} />;
}

type Props = { batch: BatchResponse; details: readonly BatchDetail[]; pill?: ReactElement };

/** The time, first line and details of a batch, for a parent with `batchRowStyle`. */
export function BatchSummary({ batch, details, pill }: Props): ReactElement {
  const academy = useAcademy();
  const { formatTime } = useDateFormatter(academy.utcOffset);
  const isStacked = useIsStacked();
  const isCancelled = batch.state === 'cancelled';
  const time = (
    <Text variant="button" color={isCancelled ? colors.textTertiary : colors.brand} isTabular>
      {formatTime(batch.scheduledAt)}
    </Text>
  );
  return (
    <>
      {!isStacked && time}
      <View style={styles.texts}>
        {isStacked && time}
        <Text variant="bodyStrong" color={isCancelled ? colors.textTertiary : undefined} numberOfLines={1}>
          {getSummaryLine(batch, academy.name)}
        </Text>
        <View style={styles.detailLine}>
          <BatchDetails details={details} />
          {pill}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  details: { flexShrink: 1 },
  texts: { flex: 1, gap: 2 },
});

export const batchRowStyle = styles.row;
