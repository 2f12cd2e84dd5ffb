import type { TFunction } from 'i18next';

import type { RecipientResponse } from '../../api/generated/types.gen';
import { createNameMatcher } from '../../rules/nameSearch';
import { formatPhone } from '../../rules/phone';
import { formatRecipientLabel } from '../recipients/formatRecipientLabel';

export function searchRecipients(
  recipients: RecipientResponse[],
  query: string,
  t: TFunction,
): RecipientResponse[] {
  const isMatch = createNameMatcher(query.replaceAll('-', ''));
  return recipients.filter((recipient) =>
    [formatRecipientLabel(recipient, t), formatPhone(recipient.phone)].some((text) =>
      isMatch(text.replaceAll('-', '')),
    ),
  );
}
