import { normalizePhone, stripPhoneFormatting } from '../../../rules/phone';

type PhoneList = {
  /** E.164, in input order. */
  phones: string[];
  /** The entries that are not mobile numbers, as typed. */
  invalidEntries: string[];
};

const LIST_SEPARATOR = /[\r\n\t,;/，]/;
// A space also groups the digits of one number, so it separates entries only before a mobile prefix.
const SPACE_BEFORE_PREFIX = /\s+(?=\+82|010(?:\D|\d{7}))/;

export function parsePhoneList(text: string): PhoneList {
  const entries = text
    .split(LIST_SEPARATOR)
    .flatMap((segment) => (normalizePhone(segment) ? [segment] : segment.split(SPACE_BEFORE_PREFIX)))
    .filter((entry) => stripPhoneFormatting(entry) !== '')
    .map((entry) => entry.trim());
  return {
    phones: entries.flatMap((entry) => normalizePhone(entry) ?? []),
    invalidEntries: entries.filter((entry) => normalizePhone(entry) === null),
  };
}
