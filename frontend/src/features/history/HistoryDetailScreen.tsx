import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchResponse } from '../../api/generated/types.gen';
import { BackHeader, Chip, ChipRow, EmptyState, Screen } from '../../components';
import { useDateFormatter } from '../../i18n/dates';
import type { RootScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../../queryStates/OfflineBanner';
import { QueryFallback } from '../../queryStates/QueryFallback';
import { useQueryRefresh } from '../../queryStates/useQueryRefresh';
import { useAcademy } from '../../session/account';
import { spacing } from '../../theme';
import { getMonth } from '../batches/batchRules';
import { useMonthBatches } from '../batches/useMonthBatches';
import { DayRecipientList } from './DayRecipientList';
import { countByFilter, DAY_FILTERS, type DayFilter } from './historyRules';

const NO_BATCHES: BatchResponse[] = [];

function EmptyFilter({ filter, onShowAll }: { filter: DayFilter; onShowAll: () => void }): ReactElement {
  const { t } = useTranslation();
  if (filter === 'all') {
    return (
      <EmptyState icon="inbox" title={t('history.day.emptyTitle')} message={t('history.day.emptyMessage')} />
    );
  }
  return (
    <EmptyState
      icon={filter === 'failed' ? 'check-circle' : 'filter'}
      tone={filter === 'failed' ? 'success' : undefined}
      title={t(`history.day.noResults.${filter}`)}
      message={t('history.day.noResultsMessage')}
      action={{ label: t('history.day.showAll'), onPress: onShowAll }}
    />
  );
}

export function HistoryDetailScreen({ route }: RootScreenProps<'HistoryDetail'>): ReactElement {
  const { date } = route.params;
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormatter(useAcademy().utcOffset);
  const { monthQuery, batchesByDate } = useMonthBatches(getMonth(date));
  const { refresh } = useQueryRefresh([monthQuery]);
  const [filter, setFilter] = useState<DayFilter>('all');
  const batches = batchesByDate.get(date) ?? NO_BATCHES;
  const counts = countByFilter(batches);

  return (
    <Screen
      banner={<OfflineBanner updatedAt={monthQuery.dataUpdatedAt} />}
      header={<BackHeader title={formatLongDate(date)} />}
      isScrollable={!monthQuery.data}
    >
      {batches.length > 0 && (
        <View style={styles.filters}>
          <ChipRow>
            {DAY_FILTERS.map((option) => (
              <Chip
                key={option}
                label={t(`history.filters.${option}`, { count: counts[option] })}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {monthQuery.data ? (
        // The key starts each filter's list at the top.
        <DayRecipientList
          key={`${date}/${filter}`}
          date={date}
          filter={filter}
          batches={batches}
          monthQuery={monthQuery}
          emptyState={<EmptyFilter filter={filter} onShowAll={() => setFilter('all')} />}
        />
      ) : (
        <QueryFallback query={monthQuery} skeletonRowCount={6} onRetry={refresh} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
