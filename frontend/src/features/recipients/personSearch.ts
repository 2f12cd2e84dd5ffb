import { createNameMatcher } from '../../rules/nameSearch';
import { formatPhone, normalizePhone, stripPhoneFormatting } from '../../rules/phone';

type PersonMatcher = (name: string, displayNumber: string) => boolean;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Matches by name, and also by any part of a number when `query` consists of digits. */
export function createPersonMatcher(query: string): PersonMatcher {
  const matchesName = createNameMatcher(query);
  const numberQuery = stripPhoneFormatting(formatPhone(normalizePhone(query) ?? query));
  const isNumberQuery = /^\d+$/.test(numberQuery);
  return (name, displayNumber) =>
    matchesName(name) || (isNumberQuery && extractDigits(displayNumber).includes(numberQuery));
}
