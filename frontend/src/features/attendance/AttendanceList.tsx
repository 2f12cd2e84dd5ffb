import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, SearchField, SegmentedControl } from '../../components';
import { usePullToRefresh } from '../../queryStates/usePullToRefresh';
import { sizes, spacing } from '../../theme';
import { AttendanceCounts } from './AttendanceCounts';
import { ClassHeader } from './ClassHeader';
import { EmptyList } from './EmptyList';
import { HomeHeader, HomeOfflineBanner } from './HomeHeader';
import { MessageGuardiansButton } from './MessageGuardiansButton';
import { StudentCard } from './StudentCard';
import type { ListRow } from './listRows';
import type { RosterStudent } from './roster';
import type { DayContext } from './status/markActions';
import { useListView } from './useListView';
import { useRoster } from './useRoster';

const SCOPES = ['today', 'all'] as const;

type Props = { context: DayContext; onOpenStudent: (student: RosterStudent) => void };

/** Holds no statuses: each card, class header and the counts subscribe to their own. */
export const AttendanceList = memo(function AttendanceList({ context, onOpenStudent }: Props): ReactElement {
  const { t } = useTranslation();
  const { date } = context;
  const { roster, error, refetch } = useRoster(date);
  const { criteria, updateCriteria, rows, filteredIds } = useListView(date, roster);
  const { refresh, refreshControl } = usePullToRefresh(() => refetch().then(() => updateCriteria({})));
  const list = useRef<FlashListRef<ListRow>>(null);
  useScrollToTop(list);

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<ListRow>) =>
      item.type === 'section' ? (
        <ClassHeader context={context} section={item.section} />
      ) : (
        <StudentCard
          context={context}
          student={item.student}
          className={item.className}
          onOpen={onOpenStudent}
        />
      ),
    [context, onOpenStudent],
  );

  return (
    <Screen
      banner={<HomeOfflineBanner date={date} />}
      header={<HomeHeader date={date} />}
      footer={
        criteria.status !== null &&
        filteredIds.length > 0 && (
          <MessageGuardiansButton date={date} status={criteria.status} studentIds={filteredIds} />
        )
      }
    >
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        // Following the first visible card would scroll the search field away as the results change.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.controls}>
            <AttendanceCounts
              date={date}
              students={roster?.[criteria.scope]}
              selectedStatus={criteria.status}
              onSelect={(status) => updateCriteria({ status })}
            />
            <SegmentedControl
              options={SCOPES.map((scope) => ({ value: scope, label: t(`attendance.scope.${scope}`) }))}
              value={criteria.scope}
              onChange={(scope) => updateCriteria({ scope })}
            />
            <SearchField
              value={criteria.query}
              onChangeText={(query) => updateCriteria({ query })}
              placeholder={t('attendance.searchPlaceholder')}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyList
            roster={roster}
            error={error}
            criteria={criteria}
            updateCriteria={updateCriteria}
            onRetry={refresh}
          />
        }
        testID="attendance-list"
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  // The bottom padding lets the last card scroll clear of a toast.
  content: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.touchTarget + spacing.lg },
  controls: { gap: 10, paddingBottom: 10 },
});
