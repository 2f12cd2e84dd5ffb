import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBatchOptions } from '../../api/generated/@tanstack/react-query.gen';
import { Button, ErrorState, Notice, Screen, SkeletonList } from '../../components';
import { toAcademyDate, useDateFormatter } from '../../i18n/dates';
import type { RootScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../../queryStates/OfflineBanner';
import { useAcademy } from '../../session/account';
import { useIsLive } from '../../session/liveUpdates';
import { spacing } from '../../theme';
import { discardDraft, hasMessageContent, useDraftStore } from '../compose/draft/draftStore';
import { DeliveryProgress } from './DeliveryProgress';
import { ResultHeadline } from './ResultHeadline';
import { hasTimeMoved, isFinished } from './resultRules';

const POLL_INTERVAL_MS = 5000;

export function SendResultScreen({ route, navigation }: RootScreenProps<'SendResult'>): ReactElement {
  const { batchId, reviewedScheduledAt, isEarlierSubmission = false } = route.params;
  const { t } = useTranslation();
  const { utcOffset } = useAcademy();
  const { formatDateTime } = useDateFormatter(utcOffset);
  const isLive = useIsLive();
  const hasDraft = useDraftStore(hasMessageContent);
  const {
    data: batch,
    dataUpdatedAt,
    isError,
    isPaused,
    refetch,
  } = useQuery({
    ...getBatchOptions({ path: { batchId } }),
    refetchInterval: (query) => (isLive || isFinished(query.state.data) ? false : POLL_INTERVAL_MS),
  });

  return (
    <Screen
      isScrollable
      banner={<OfflineBanner updatedAt={dataUpdatedAt} />}
      footer={
        <>
          {batch && (
            <Button
              label={t('compose.result.viewInHistory')}
              onPress={() =>
                navigation.replace('HistoryDetail', { date: toAcademyDate(batch.scheduledAt, utcOffset) })
              }
            />
          )}
          <Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <View style={styles.topSpacer} />
      {batch && <ResultHeadline batch={batch} isEarlierSubmission={isEarlierSubmission} />}
      {isEarlierSubmission && hasDraft && (
        <Notice
          tone="warning"
          message={t('compose.result.draftKept')}
          action={{ label: t('compose.result.clearDraft'), onPress: discardDraft }}
        />
      )}
      {batch && !isEarlierSubmission && hasTimeMoved(batch, reviewedScheduledAt) && (
        <Notice
          tone="warning"
          icon="clock"
          message={t('compose.result.timeMoved', { dateTime: formatDateTime(batch.scheduledAt) })}
        />
      )}
      {batch && <DeliveryProgress batch={batch} />}
      {batch?.state === 'scheduled' && (
        <Button
          variant="neutral"
          size="small"
          icon="calendar"
          label={t('compose.result.viewScheduled')}
          onPress={() => navigation.navigate('BatchDetail', { batchId })}
        />
      )}
      {!batch &&
        (isError || isPaused ? (
          <ErrorState isOffline={isPaused} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={2} />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSpacer: { flexGrow: 1, minHeight: spacing.sm, maxHeight: 64 },
});
