// Whitespace, dots, parentheses, Unicode hyphens, and the zero-width and bidirectional marks that
// address books put around a number.
const IGNORED_CHARACTERS = /[\s.()\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const KOREAN_MOBILE_NUMBER = /^(?:\+?820?|0)10(\d{7,8})$/;
const E164_MOBILE_NUMBER = /^\+8210(\d{3,4})(\d{4})$/;

/** Converts full-width characters to ASCII and removes separators and invisible marks. */
export function stripPhoneFormatting(input: string): string {
  return input.normalize('NFKC').replace(IGNORED_CHARACTERS, '');
}

/** Returns the E.164 form of a Korean mobile number (010 and 7 or 8 digits), or null for any other input. */
export function normalizePhone(input: string): string | null {
  const match = KOREAN_MOBILE_NUMBER.exec(stripPhoneFormatting(input));
  return match ? `+8210${match[1]}` : null;
}

/** Formats an E.164 mobile number for display: "+821023456789" becomes "010-2345-6789". */
export function formatPhone(phone: string): string {
  return phone.replace(E164_MOBILE_NUMBER, '010-$1-$2');
}

/** Distinguishes people with the same name: "Mom" becomes "Mom (6789)". */
export function appendLastDigits(label: string, phone: string): string {
  return `${label} (${phone.slice(-4)})`;
}
