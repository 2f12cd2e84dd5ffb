import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchResponse } from '../../api/generated/types.gen';
import { Card, CountBox, CountBoxRow, Row, RowGroup } from '../../components';
import { useDateFormatter } from '../../i18n/dates';
import { useAcademy } from '../../session/account';
import { spacing } from '../../theme';
import { getOriginalTime, hasStarted } from '../batches/batchRules';
import { MessageBubble } from '../compose/MessageBubble';

export function BatchOverview({ batch }: { batch: BatchResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter(useAcademy().utcOffset);
  const originalTime = getOriginalTime(batch);

  return (
    <View style={styles.overview}>
      <Card>
        <MessageBubble
          body={batch.body}
          title={batch.title}
          images={batch.imageKeys.map((key) => ({ key }))}
        />
      </Card>
      <RowGroup>
        <Row icon="clock" label={t('schedule.detail.sendTime')} value={formatDateTime(batch.scheduledAt)} />
        {originalTime && (
          <Row
            icon="corner-up-right"
            label={t('schedule.detail.requestedTime')}
            value={formatDateTime(originalTime)}
          />
        )}
        <Row icon="user" label={t('schedule.detail.author')} value={batch.createdByName} />
        <Row icon="message-square" label={t('schedule.detail.type')} value={batch.type} />
      </RowGroup>
      {hasStarted(batch) && (
        <CountBoxRow>
          <CountBox count={batch.counts.sent} label={t('common.status.sent')} tone="success" />
          <CountBox count={batch.counts.failed} label={t('common.status.failed')} tone="danger" />
          <CountBox count={batch.counts.scheduled} label={t('schedule.detail.waiting')} tone="neutral" />
        </CountBoxRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.xs },
});
