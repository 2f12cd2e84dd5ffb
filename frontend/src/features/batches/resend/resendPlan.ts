import type { RecipientResponse, StudentResponse } from '../../../api/generated/types.gen';
import {
  convertHistoryRowsToRecipients,
  convertStudentsToRecipients,
} from '../../recipients/draft/conversions';
import {
  listRecipientKeys,
  mergeRecipients,
  type DraftRecipient,
} from '../../recipients/draft/mergeRecipients';
import { isOutcomeUncertain } from '../batchRules';

export type ResendPlan = {
  /** Their text did not arrive. */
  undelivered: DraftRecipient[];
  /** Their text may have arrived, so a resend needs the user's explicit choice. */
  uncertain: DraftRecipient[];
  /** A later batch has sent, or is to send, the same message to them. */
  resent: DraftRecipient[];
  /** Rows none of whose guardians is on the roster any more. */
  unlisted: RecipientResponse[];
};

function createRecipientMatcher(rows: readonly RecipientResponse[]): (entry: DraftRecipient) => boolean {
  const keys = new Set(rows.flatMap(listRecipientKeys));
  return (entry) => listRecipientKeys(entry).some((key) => keys.has(key));
}

/**
 * A guardian is resolved by id in `roster`, so a number corrected since the failure is the one used.
 * `laterRows` are the rows of later batches with the same message.
 */
export function createResendPlan(
  failedRows: readonly RecipientResponse[],
  roster: readonly StudentResponse[],
  laterRows: readonly RecipientResponse[] = [],
): ResendPlan {
  const guardiansById = new Map(
    convertStudentsToRecipients(roster).map((guardian) => [guardian.guardianIds[0], guardian]),
  );

  function resolveRecipients(row: RecipientResponse): DraftRecipient[] {
    if (row.source !== 'guardian') return convertHistoryRowsToRecipients([row]);
    return row.guardianIds.flatMap((guardianId) => guardiansById.get(guardianId) ?? []);
  }

  const isResent = createRecipientMatcher(
    laterRows.filter(({ status }) => status === 'sent' || status === 'scheduled'),
  );
  const isUncertain = createRecipientMatcher([...failedRows, ...laterRows].filter(isOutcomeUncertain));
  const entries = failedRows.flatMap(resolveRecipients);
  const remainingEntries = entries.filter((entry) => !isResent(entry));
  const uncertainPhones = new Set(remainingEntries.filter(isUncertain).map(({ phone }) => phone));
  // Merging comes first, because a corrected number can equal that of an uncertain row.
  const recipients = mergeRecipients(remainingEntries);
  return {
    undelivered: recipients.filter(({ phone }) => !uncertainPhones.has(phone)),
    uncertain: recipients.filter(({ phone }) => uncertainPhones.has(phone)),
    resent: mergeRecipients(entries.filter(isResent)),
    unlisted: failedRows.filter((row) => resolveRecipients(row).length === 0),
  };
}
