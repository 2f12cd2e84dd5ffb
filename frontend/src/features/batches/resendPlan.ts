import type { RecipientResponse, StudentResponse } from '../../api/generated/types.gen';
import { convertHistoryRowsToRecipients, convertStudentsToRecipients } from '../recipients/conversions';
import { mergeRecipients, type DraftRecipient } from '../recipients/mergeRecipients';
import { isOutcomeUncertain } from './batchRules';

export type ResendPlan = {
  /** Their text did not arrive. */
  undelivered: DraftRecipient[];
  /** Their text may have arrived, so a resend needs the user's explicit choice. */
  uncertain: DraftRecipient[];
  /** Rows none of whose guardians is on the roster any more. */
  unlisted: RecipientResponse[];
};

/** A guardian is resolved by id in `roster`, so a number corrected since the failure is the one used. */
export function createResendPlan(
  failedRows: readonly RecipientResponse[],
  roster: readonly StudentResponse[],
): ResendPlan {
  const guardiansById = new Map(
    convertStudentsToRecipients(roster).map((guardian) => [guardian.guardianIds[0], guardian]),
  );

  function resolveRecipients(row: RecipientResponse): DraftRecipient[] {
    if (row.source !== 'guardian') return convertHistoryRowsToRecipients([row]);
    return row.guardianIds.flatMap((guardianId) => guardiansById.get(guardianId) ?? []);
  }

  const uncertainRecipients = failedRows.filter(isOutcomeUncertain).flatMap(resolveRecipients);
  const uncertainPhones = new Set(uncertainRecipients.map(({ phone }) => phone));
  // Merging comes first, because a corrected number can equal that of an uncertain row.
  const recipients = mergeRecipients(failedRows.flatMap(resolveRecipients));
  return {
    undelivered: recipients.filter(({ phone }) => !uncertainPhones.has(phone)),
    uncertain: recipients.filter(({ phone }) => uncertainPhones.has(phone)),
    unlisted: failedRows.filter((row) => resolveRecipients(row).length === 0),
  };
}
