import { FlashList, type ListRenderItemInfo, type ViewToken } from '@shopify/flash-list';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connection';
import type { BatchResponse } from '../../api/generated/types.gen';
import { listContentStyle, Notice, SkeletonList } from '../../components';
import { QueryFallback } from '../../queryStates/QueryFallback';
import { useQueryRefresh } from '../../queryStates/useQueryRefresh';
import { RecipientRow } from '../batches/RecipientRow';
import { RecipientSheet, useRecipientSheet } from '../batches/RecipientSheet';
import { ResendSheet } from '../batches/resend/ResendSheet';
import { useResend } from '../batches/resend/useResend';
import { BatchGroupHeader } from './BatchGroupHeader';
import { buildDayListItems, countByFilter, type DayFilter, type DayListItem } from './historyRules';
import { useDayRecipients } from './useDayRecipients';

/** The loading, error or offline state of the rows that the counts include but the list lacks. */
function RemainingRows({ pagesQuery }: { pagesQuery: UseInfiniteQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice tone="warning" icon="wifi-off" message={t('history.day.offlineRemainder')} />;
  if (pagesQuery.isFetching) return <SkeletonList rowCount={2} />;
  if (!pagesQuery.isError) return null;
  const retry = pagesQuery.isFetchNextPageError ? pagesQuery.fetchNextPage : pagesQuery.refetch;
  return (
    <Notice
      tone="danger"
      message={t('history.day.pageError')}
      action={{ label: t('common.retry'), onPress: () => retry() }}
    />
  );
}

type Props = {
  date: string;
  filter: DayFilter;
  batches: BatchResponse[];
  monthQuery: UseQueryResult;
  /** Replaces the list when no text matches `filter`. */
  emptyState: ReactElement;
};

export function DayRecipientList({ date, filter, batches, monthQuery, emptyState }: Props): ReactElement {
  const { recipients, pagesQuery, setFirstVisibleRecipient } = useDayRecipients(date, filter);
  const { refresh, refreshControl } = useQueryRefresh([monthQuery, pagesQuery]);
  const { openRecipient, ...sheet } = useRecipientSheet(recipients ?? []);
  const { startResend, pendingBatchId, sheetProps } = useResend();
  const expectedCount = countByFilter(batches)[filter];
  const items = useMemo(
    // The counts can be newer than cached rows, as after a cancel.
    () => (expectedCount === 0 ? [] : buildDayListItems(recipients ?? [], batches)),
    [recipients, batches, expectedCount],
  );
  const hasRemainingRows = items.length > 0 && (recipients?.length ?? 0) < expectedCount;

  function renderItem({ item }: ListRenderItemInfo<DayListItem>): ReactElement {
    return item.type === 'batch' ? (
      <BatchGroupHeader
        batch={item.batch}
        isResendPending={pendingBatchId === item.id}
        onResend={startResend}
      />
    ) : (
      <RecipientRow recipient={item.recipient} isLast={item.isLast} onPress={openRecipient} />
    );
  }

  function trackViewport({ viewableItems }: { viewableItems: ViewToken<DayListItem>[] }): void {
    const firstRow = viewableItems.find(({ item }) => item.type === 'recipient');
    if (firstRow) setFirstVisibleRecipient(firstRow.item.id);
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        onViewableItemsChanged={trackViewport}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listContentStyle}
        refreshControl={refreshControl}
        ListEmptyComponent={
          expectedCount === 0 ? (
            emptyState
          ) : (
            <QueryFallback query={pagesQuery} skeletonRowCount={6} onRetry={refresh} />
          )
        }
        ListFooterComponent={hasRemainingRows ? <RemainingRows pagesQuery={pagesQuery} /> : null}
        testID="day-recipient-list"
      />
      <RecipientSheet {...sheet} batch={batches.find(({ id }) => id === sheet.recipient?.batchId)} />
      <ResendSheet {...sheetProps} />
    </>
  );
}
