import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatchResponse } from '../../api/generated/types.gen';
import { Button, ButtonRow } from '../../components';
import { isCancellable } from '../batches/batchRules';
import { CancelSummarySheet } from '../batches/cancel/CancelSummarySheet';
import { useCancelBatches } from '../batches/cancel/useCancelBatches';
import { ResendSheet } from '../batches/resend/ResendSheet';
import { useResend } from '../batches/resend/useResend';
import { useOpenCompose } from '../compose/useOpenCompose';

export function BatchActions({ batch }: { batch: BatchResponse }): ReactElement {
  const { t } = useTranslation();
  const { openMessage } = useOpenCompose();
  const { confirmCancel, isCancelling, summaryProps } = useCancelBatches();
  const { startResend, pendingBatchId, sheetProps } = useResend();

  return (
    <>
      <ButtonRow>
        <Button variant="secondary" label={t('history.useAgain')} onPress={() => openMessage(batch)} />
        {isCancellable(batch) && (
          <Button
            variant="destructiveTint"
            label={t('schedule.cancel.single')}
            isLoading={isCancelling}
            onPress={() => confirmCancel([batch])}
          />
        )}
        {batch.counts.failed > 0 && (
          <Button
            label={t('history.resend.button', { count: batch.counts.failed })}
            isLoading={pendingBatchId === batch.id}
            onPress={() => startResend(batch)}
          />
        )}
      </ButtonRow>
      <CancelSummarySheet {...summaryProps} />
      <ResendSheet {...sheetProps} />
    </>
  );
}
