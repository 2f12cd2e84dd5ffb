import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ensureOnline } from '../../api/connection';
import { showErrorToast } from '../../api/errors';
import { listBatchRecipients, listStudents } from '../../api/generated/sdk.gen';
import type { BatchResponse } from '../../api/generated/types.gen';
import { showToast, useModal, type ModalProps } from '../../components';
import { useOpenCompose } from '../compose/useOpenCompose';
import type { DraftRecipient } from '../recipients/mergeRecipients';
import { createResendPlan, type ResendPlan } from './resendPlan';

export type ResendSheetProps = ModalProps & {
  plan: ResendPlan | undefined;
  onResend: (recipients: DraftRecipient[]) => void;
};

type Resend = {
  startResend: (batch: BatchResponse) => void;
  /** The batch whose failed recipients are loading. */
  pendingBatchId: string | undefined;
  sheetProps: ResendSheetProps;
};

/** Bypasses the cache: a late report can turn a failure into a success, and a number can be corrected. */
async function fetchResendPlan(batch: BatchResponse): Promise<ResendPlan> {
  const [failedRows, roster] = await Promise.all([
    listBatchRecipients({ path: { batchId: batch.id }, query: { status: 'failed' } }),
    listStudents(),
  ]);
  return createResendPlan(failedRows.data, roster.data);
}

/** Opens Compose with a batch's message and failed recipients, after a warning where one is due. */
export function useResend(): Resend {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openMessage } = useOpenCompose();
  const sheet = useModal();
  const {
    mutate,
    isPending,
    data: plan,
    variables: activeBatch,
  } = useMutation({ mutationFn: fetchResendPlan });

  function applyPlan({ undelivered, uncertain, unlisted }: ResendPlan, batch: BatchResponse): void {
    if (!navigation.isFocused()) return;
    if (uncertain.length > 0 || unlisted.length > 0) {
      sheet.open();
    } else if (undelivered.length > 0) {
      void openMessage(batch, undelivered);
    } else {
      showToast({ kind: 'info', message: t('history.resend.nothingToResend') });
    }
  }

  function startResend(batch: BatchResponse): void {
    if (!ensureOnline()) return;
    mutate(batch, {
      onSuccess: applyPlan,
      onError: (error) => showErrorToast(error, () => startResend(batch)),
    });
  }

  function resendTo(recipients: DraftRecipient[]): void {
    if (activeBatch) sheet.closeThen(() => openMessage(activeBatch, recipients));
  }

  return {
    startResend,
    pendingBatchId: isPending ? activeBatch.id : undefined,
    sheetProps: { ...sheet.props, plan, onResend: resendTo },
  };
}
