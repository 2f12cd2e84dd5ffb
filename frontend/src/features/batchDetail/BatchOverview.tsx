import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchResponse } from '../../api/generated/types.gen';
import { Card, Row, RowGroup } from '../../components';
import { useDateFormatter } from '../../i18n/dates';
import { useAcademy } from '../../session/account';
import { spacing } from '../../theme';
import { StatusCountBoxes } from '../batches/StatusCountBoxes';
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
        <StatusCountBoxes counts={batch.counts} scheduledLabel={t('schedule.detail.waiting')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.xs },
});
