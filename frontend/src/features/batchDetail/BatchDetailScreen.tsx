import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackHeader,
  listContentStyle,
  NoResultsState,
  Screen,
  SearchField,
  SectionHeader,
} from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../../queryStates/OfflineBanner';
import { QueryFallback } from '../../queryStates/QueryFallback';
import { useQueryRefresh } from '../../queryStates/useQueryRefresh';
import { spacing } from '../../theme';
import { BatchStatePill } from '../batches/BatchSummary';
import { RecipientRow } from '../batches/RecipientRow';
import { RecipientSheet, useRecipientSheet } from '../batches/RecipientSheet';
import { BatchActions } from './BatchActions';
import { BatchOverview } from './BatchOverview';
import { searchRecipients } from './searchRecipients';
import { useBatchDetail } from './useBatchDetail';

const MIN_SEARCHABLE_RECIPIENT_COUNT = 10;

export function BatchDetailScreen({ route }: RootScreenProps<'BatchDetail'>): ReactElement {
  const { t } = useTranslation();
  const { batchQuery, recipientsQuery } = useBatchDetail(route.params.batchId);
  const { refresh, refreshControl } = useQueryRefresh([batchQuery, recipientsQuery]);
  const [searchQuery, setSearchQuery] = useState('');
  const batch = batchQuery.data;
  const recipients = recipientsQuery.data;
  const matches = useMemo(
    () => searchRecipients(recipients ?? [], searchQuery, t),
    [recipients, searchQuery, t],
  );
  const { openRecipient, ...sheet } = useRecipientSheet(matches);

  return (
    <Screen
      banner={<OfflineBanner updatedAt={batchQuery.dataUpdatedAt} />}
      header={
        <BackHeader
          title={t('schedule.detail.title')}
          action={batch && <BatchStatePill state={batch.state} />}
        />
      }
      footer={batch && <BatchActions batch={batch} />}
      isScrollable={!batch}
    >
      {batch ? (
        <FlashList
          data={matches}
          keyExtractor={(recipient) => recipient.id}
          renderItem={({ item, index }) => (
            <RecipientRow
              recipient={item}
              isFirst={index === 0}
              isLast={index === matches.length - 1}
              onPress={openRecipient}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={listContentStyle}
          refreshControl={refreshControl}
          ListHeaderComponent={
            <>
              <BatchOverview batch={batch} />
              <SectionHeader title={t('schedule.detail.recipients', { count: batch.recipientCount })} />
              {recipients && recipients.length >= MIN_SEARCHABLE_RECIPIENT_COUNT && (
                <View style={styles.search}>
                  <SearchField
                    value={searchQuery}
                    onChangeText={setSearchQuery}
                    placeholder={t('schedule.detail.search')}
                  />
                </View>
              )}
            </>
          }
          ListEmptyComponent={
            recipients ? (
              <NoResultsState query={searchQuery} onClear={() => setSearchQuery('')} />
            ) : (
              <QueryFallback query={recipientsQuery} skeletonRowCount={3} onRetry={refresh} />
            )
          }
        />
      ) : (
        <QueryFallback query={batchQuery} skeletonRowCount={5} onRetry={refresh} />
      )}
      <RecipientSheet {...sheet} batch={batch} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
});
