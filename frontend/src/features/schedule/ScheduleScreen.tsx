import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatchResponse } from '../../api/generated/types.gen';
import { Button, listContentStyle, Screen, SectionHeader, TabHeader, TextButton } from '../../components';
import { useDateFormatter, useToday } from '../../i18n/dates';
import { OfflineBanner } from '../../queryStates/OfflineBanner';
import { QueryFallback } from '../../queryStates/QueryFallback';
import { useQueryRefresh } from '../../queryStates/useQueryRefresh';
import { useAcademy } from '../../session/account';
import { getMonth, isCancellable } from '../batches/batchRules';
import { MonthCalendar } from '../batches/calendar/MonthCalendar';
import { CancelSummarySheet } from '../batches/cancel/CancelSummarySheet';
import { useCancelBatches } from '../batches/cancel/useCancelBatches';
import { useMonthBatches } from '../batches/useMonthBatches';
import { EmptyDay } from './EmptyDay';
import { ScheduledBatchCard } from './ScheduledBatchCard';
import { createScheduleMarks, wasScheduled } from './scheduleRules';
import { useBatchSelection, type BatchSelection } from './useBatchSelection';

type SelectionProps = { selection: BatchSelection; selectableBatches: BatchResponse[] };

function ScheduleHeader({ selection, selectableBatches }: SelectionProps): ReactElement {
  const { t } = useTranslation();
  if (selection.isSelecting) {
    return (
      <TabHeader
        title={t('schedule.selectedCount', { count: selection.selectedBatches.length })}
        action={<TextButton label={t('common.done')} onPress={selection.exitSelection} />}
      />
    );
  }
  return (
    <TabHeader
      title={t('common.tabs.schedule')}
      action={
        selectableBatches.length > 0 && (
          <TextButton label={t('schedule.select')} onPress={() => selection.selectBatches([])} />
        )
      }
    />
  );
}

function SelectAllButton({ selection, selectableBatches }: SelectionProps): ReactElement {
  const { t } = useTranslation();
  return selection.selectedBatches.length === selectableBatches.length ? (
    <TextButton label={t('common.deselectAll')} onPress={() => selection.selectBatches([])} />
  ) : (
    <TextButton label={t('common.selectAll')} onPress={() => selection.selectBatches(selectableBatches)} />
  );
}

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const { utcOffset } = useAcademy();
  const { formatLongDate } = useDateFormatter(utcOffset);
  const today = useToday(utcOffset);
  // Null follows today across midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const date = pickedDate ?? today;
  const { monthQuery, batchesByDate } = useMonthBatches(getMonth(date));
  const { refresh, refreshControl } = useQueryRefresh([monthQuery]);
  const list = useRef<FlashListRef<BatchResponse>>(null);
  useScrollToTop(list);

  const marks = createScheduleMarks(batchesByDate, t);
  const dayBatches = batchesByDate.get(date)?.filter(wasScheduled) ?? [];
  const selectableBatches = dayBatches.filter(isCancellable);
  const selection = useBatchSelection(selectableBatches);
  const { confirmCancel, isCancelling, summaryProps } = useCancelBatches(selection.exitSelection);

  return (
    <Screen
      banner={<OfflineBanner updatedAt={monthQuery.dataUpdatedAt} />}
      header={<ScheduleHeader selection={selection} selectableBatches={selectableBatches} />}
      footer={
        selection.isSelecting && (
          <Button
            variant="destructive"
            label={t('schedule.cancel.selected')}
            disabled={selection.selectedBatches.length === 0}
            isLoading={isCancelling}
            onPress={() => confirmCancel(selection.selectedBatches)}
          />
        )
      }
      testID="schedule-screen"
    >
      <FlashList
        ref={list}
        data={dayBatches}
        keyExtractor={(batch) => batch.id}
        renderItem={({ item }) => (
          <ScheduledBatchCard batch={item} selection={selection} onCancel={() => confirmCancel([item])} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listContentStyle}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <>
            {!selection.isSelecting && (
              <MonthCalendar
                month={getMonth(date)}
                today={today}
                selectedDate={date}
                marks={marks}
                onDayPress={setPickedDate}
                onMonthChange={(month) => setPickedDate(month === getMonth(today) ? null : `${month}-01`)}
              />
            )}
            <SectionHeader
              title={formatLongDate(date)}
              detail={
                selectableBatches.length > 0
                  ? t('schedule.scheduledCount', { count: selectableBatches.length })
                  : undefined
              }
              action={
                selection.isSelecting && (
                  <SelectAllButton selection={selection} selectableBatches={selectableBatches} />
                )
              }
            />
          </>
        }
        ListEmptyComponent={
          monthQuery.data ? (
            <EmptyDay
              date={date}
              today={today}
              nextDate={[...marks.keys()].find((markedDate) => markedDate > date)}
              onSelectDate={setPickedDate}
            />
          ) : (
            <QueryFallback query={monthQuery} skeletonRowCount={3} onRetry={refresh} />
          )
        }
      />
      <CancelSummarySheet {...summaryProps} />
    </Screen>
  );
}
