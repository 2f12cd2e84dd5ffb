export const MAX_SMS_BYTES = 90;
export const MAX_BODY_BYTES = 2000;
export const MAX_TITLE_BYTES = 40;
export const MAX_IMAGE_COUNT = 3;

type MessageType = 'SMS' | 'LMS' | 'MMS';

/** `type` is null when `byteCount` exceeds MAX_BODY_BYTES. */
export type MessageClassification = { byteCount: number; type: MessageType | null };

const PLACEHOLDER_PATTERN = /\[Student\]|\[학생\]/g;

/** Characters that keyboards insert and CP949 lacks, each with its CP949 equivalent. */
const LOOKALIKE_REPLACEMENTS: [RegExp, string][] = [
  [/\r\n|[\r\u2028\u2029]/g, '\n'],
  [/[\u00a0\u2002-\u200a\u202f]/g, ' '],
  [/[\u2010-\u2014\u2212]/g, '-'],
  [/[\u2022\u2219\u30fb]/g, '\u00b7'],
  [/\u20a9/g, '\uffe6'],
  [/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]|\ufe0e|\ufe0f/g, ''],
];

export function normalizeText(text: string): string {
  return LOOKALIKE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).normalize('NFC');
}

export function hasPlaceholder(body: string): boolean {
  return body.search(PLACEHOLDER_PATTERN) !== -1;
}

export function renderBody(body: string, studentNames: readonly string[]): string {
  // A replacer function keeps `$&` and similar patterns in a name literal.
  return body.replace(PLACEHOLDER_PATTERN, () => studentNames.join(', '));
}

/** Returns the CP949 length of normalized `text`: 1 byte per ASCII character, 2 per other. */
export function countBytes(text: string): number {
  let byteCount = 0;
  for (const character of text) {
    byteCount += character <= '\u007f' ? 1 : 2;
  }
  return byteCount;
}

export function classifyMessage(renderedBody: string, imageCount: number): MessageClassification {
  const byteCount = countBytes(renderedBody);
  if (byteCount > MAX_BODY_BYTES) return { byteCount, type: null };
  if (imageCount > 0) return { byteCount, type: 'MMS' };
  return { byteCount, type: byteCount > MAX_SMS_BYTES ? 'LMS' : 'SMS' };
}
