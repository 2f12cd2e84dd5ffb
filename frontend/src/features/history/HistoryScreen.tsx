import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { BatchResponse } from '../../api/generated/types.gen';
import { Card, EmptyState, Icon, listContentStyle, Screen, SectionHeader, TabHeader } from '../../components';
import { toAcademyDate, useDateFormatter, useToday } from '../../i18n/dates';
import { OfflineBanner } from '../../queryStates/OfflineBanner';
import { QueryFallback } from '../../queryStates/QueryFallback';
import { useQueryRefresh } from '../../queryStates/useQueryRefresh';
import { useAcademy } from '../../session/account';
import { colors, spacing } from '../../theme';
import { batchRowStyle, BatchSummary, getDeliveryDetails } from '../batches/BatchSummary';
import { StatusCountBoxes } from '../batches/StatusCountBoxes';
import { getMonth, sumStatusCounts } from '../batches/batchRules';
import { MonthCalendar } from '../batches/calendar/MonthCalendar';
import { useMonthBatches } from '../batches/useMonthBatches';
import { createHistoryMarks, getLatestBatches } from './historyRules';

type LatestBatchesProps = { monthBatches: BatchResponse[]; today: string };

function LatestBatches({ monthBatches, today }: LatestBatchesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { utcOffset } = useAcademy();
  const { formatShortDate } = useDateFormatter(utcOffset);
  const batches = getLatestBatches(monthBatches);

  if (batches.length === 0) {
    return <EmptyState icon="send" title={t('history.empty.title')} message={t('history.empty.message')} />;
  }
  return (
    <>
      <SectionHeader title={t('history.latest')} />
      {batches.map((batch) => {
        const date = toAcademyDate(batch.scheduledAt, utcOffset);
        const dateDetails = date === today ? [] : [{ text: formatShortDate(date) }];
        return (
          <Card
            key={batch.id}
            onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
            style={[batchRowStyle, styles.batch]}
          >
            <BatchSummary batch={batch} details={[...dateDetails, ...getDeliveryDetails(batch, t)]} />
            <Icon name="chevron-right" size={18} color={colors.textTertiary} />
          </Card>
        );
      })}
    </>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday(useAcademy().utcOffset);
  // Null follows today into the next month.
  const [pickedMonth, setPickedMonth] = useState<string | null>(null);
  const month = pickedMonth ?? getMonth(today);
  const { monthQuery, batchesByDate } = useMonthBatches(month);
  const { refresh, refreshControl } = useQueryRefresh([monthQuery]);
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  const totals = monthQuery.data && sumStatusCounts(monthQuery.data);

  return (
    <Screen
      banner={<OfflineBanner updatedAt={monthQuery.dataUpdatedAt} />}
      header={<TabHeader title={t('common.tabs.history')} />}
      testID="history-screen"
    >
      <ScrollView ref={scrollView} contentContainerStyle={listContentStyle} refreshControl={refreshControl}>
        <View style={styles.overview}>
          <StatusCountBoxes counts={totals} scheduledLabel={t('common.status.scheduled')} />
          <MonthCalendar
            month={month}
            today={today}
            marks={createHistoryMarks(batchesByDate, t)}
            onDayPress={(date) => navigation.navigate('HistoryDetail', { date })}
            onMonthChange={(newMonth) => setPickedMonth(newMonth === getMonth(today) ? null : newMonth)}
          />
        </View>
        {monthQuery.data ? (
          <LatestBatches monthBatches={monthQuery.data} today={today} />
        ) : (
          <View style={styles.fallback}>
            <QueryFallback query={monthQuery} skeletonRowCount={3} onRetry={refresh} />
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  batch: { marginBottom: spacing.sm },
  fallback: { paddingTop: spacing.md },
});
