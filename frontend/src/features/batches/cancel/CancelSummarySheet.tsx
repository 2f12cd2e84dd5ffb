import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Card, Notice } from '../../../components';
import { batchRowStyle, BatchSummary, getDeliveryDetails } from '../BatchSummary';
import type { CancelSummaryProps } from './useCancelBatches';

/** Names the batches that a cancel skipped because they had started sending. */
export function CancelSummarySheet({ result, ...modalProps }: CancelSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { cancelled = [], skipped = [] } = result ?? {};
  const title =
    cancelled.length > 0
      ? t('schedule.cancel.done', { count: cancelled.length })
      : t('schedule.cancel.noneCancelled');

  return (
    <BottomSheet {...modalProps} title={title} testID="cancel-summary">
      <Notice tone="warning" message={t('schedule.cancel.skipped', { count: skipped.length })} />
      {skipped.map((batch) => (
        <Card key={batch.id} style={batchRowStyle}>
          <BatchSummary batch={batch} details={getDeliveryDetails(batch, t)} />
        </Card>
      ))}
      <Button label={t('common.done')} onPress={modalProps.onClose} />
    </BottomSheet>
  );
}
