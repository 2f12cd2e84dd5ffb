import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ensureOnline } from '../../../api/connection';
import { showErrorToast } from '../../../api/errors';
import { listBatches, listBatchRecipients, listStudents } from '../../../api/generated/sdk.gen';
import type { BatchResponse, RecipientResponse } from '../../../api/generated/types.gen';
import { showToast, useModal, type ModalProps } from '../../../components';
import { toAcademyDate } from '../../../i18n/dates';
import { useAcademy } from '../../../session/account';
import { useOpenCompose } from '../../compose/useOpenCompose';
import type { DraftRecipient } from '../../recipients/draft/mergeRecipients';
import { getMonth } from '../batchRules';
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

function isLaterCopy(candidate: BatchResponse, batch: BatchResponse): boolean {
  return (
    Date.parse(candidate.createdAt) > Date.parse(batch.createdAt) &&
    candidate.body === batch.body &&
    candidate.imageKeys.join() === batch.imageKeys.join()
  );
}

/** A failed row stays failed after a resend, and the review detects only a duplicate of the same day. */
async function fetchLaterRows(batch: BatchResponse, utcOffset: string): Promise<RecipientResponse[]> {
  const months = new Set(
    [batch.scheduledAt, Date.now()].map((time) => getMonth(toAcademyDate(time, utcOffset))),
  );
  const monthLists = await Promise.all([...months].map((month) => listBatches({ query: { month } })));
  const copies = monthLists.flatMap(({ data }) => data).filter((candidate) => isLaterCopy(candidate, batch));
  const rowLists = await Promise.all(copies.map(({ id }) => listBatchRecipients({ path: { batchId: id } })));
  return rowLists.flatMap(({ data }) => data);
}

/** Bypasses the cache: a late report can turn a failure into a success, and a number can be corrected. */
async function fetchResendPlan(batch: BatchResponse, utcOffset: string): Promise<ResendPlan> {
  const [failedRows, roster, laterRows] = await Promise.all([
    listBatchRecipients({ path: { batchId: batch.id }, query: { status: 'failed' } }),
    listStudents(),
    fetchLaterRows(batch, utcOffset),
  ]);
  return createResendPlan(failedRows.data, roster.data, laterRows);
}

/** Opens Compose with a batch's message and failed recipients, after a warning if the plan requires one. */
export function useResend(): Resend {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openMessage } = useOpenCompose();
  const { utcOffset } = useAcademy();
  const sheet = useModal();
  const {
    mutate,
    isPending,
    data: plan,
    variables: activeBatch,
  } = useMutation({ mutationFn: (batch: BatchResponse) => fetchResendPlan(batch, utcOffset) });

  function applyPlan({ undelivered, uncertain, resent, unlisted }: ResendPlan, batch: BatchResponse): void {
    if (!navigation.isFocused()) return;
    if (uncertain.length > 0 || resent.length > 0 || unlisted.length > 0) {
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
