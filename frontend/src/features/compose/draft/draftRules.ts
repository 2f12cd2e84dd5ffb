import {
  classifyMessage,
  countBytes,
  MAX_TITLE_BYTES,
  normalizeText,
  renderBody,
  type MessageClassification,
} from '../../../rules/message';
import { MAX_RECIPIENTS, type DraftRecipient } from '../../recipients/draft/mergeRecipients';
import type { Draft } from './draftStore';

type DraftContent = Pick<Draft, 'body' | 'title' | 'images'>;

type DraftProblem =
  | 'noRecipients'
  | 'tooManyRecipients'
  | 'emptyBody'
  | 'blankForSomeRecipients'
  | 'bodyTooLong'
  | 'titleTooLong'
  | 'mmsNotSubscribed'
  | 'uploadFailed';

/**
 * Returns the student names that give the longest rendering of any body, or null without recipients.
 * It depends on the recipients alone, so a keystroke needs to render only one body.
 */
export function findLongestNames(recipients: readonly DraftRecipient[]): string[] | null {
  let longestNames: string[] | null = null;
  let maxByteCount = -1;
  for (const { studentNames } of recipients) {
    const byteCount = countBytes(studentNames.join(', '));
    if (byteCount > maxByteCount) {
      longestNames = studentNames;
      maxByteCount = byteCount;
    }
  }
  return longestNames;
}

/** Classifies the longest rendered body, or the literal body when `longestNames` is null. */
export function classifyDraft(draft: DraftContent, longestNames: string[] | null): MessageClassification {
  const body = normalizeText(draft.body);
  return classifyMessage(longestNames ? renderBody(body, longestNames) : body, draft.images.length);
}

/** Returns null for an SMS, whose title field is hidden and so must not affect validation. */
export function getEffectiveTitle(title: string, { type }: MessageClassification): string | null {
  return type === 'SMS' ? null : normalizeText(title).trim() || null;
}

export function isTitleTooLong(title: string, classification: MessageClassification): boolean {
  return countBytes(getEffectiveTitle(title, classification) ?? '') > MAX_TITLE_BYTES;
}

export function findDraftProblem(
  draft: DraftContent,
  recipients: readonly DraftRecipient[],
  academy: { mmsEnabled: boolean },
): DraftProblem | null {
  const body = normalizeText(draft.body);
  const classification = classifyDraft(draft, findLongestNames(recipients));
  const hasRecipientWithoutStudent = recipients.some(({ studentNames }) => studentNames.length === 0);

  if (recipients.length === 0) return 'noRecipients';
  if (recipients.length > MAX_RECIPIENTS) return 'tooManyRecipients';
  if (body.trim() === '') return 'emptyBody';
  if (hasRecipientWithoutStudent && renderBody(body, []).trim() === '') return 'blankForSomeRecipients';
  if (classification.type === null) return 'bodyTooLong';
  if (isTitleTooLong(draft.title, classification)) return 'titleTooLong';
  if (draft.images.length > 0 && !academy.mmsEnabled) return 'mmsNotSubscribed';
  if (draft.images.some((image) => image.status === 'failed')) return 'uploadFailed';
  return null;
}

/** `characters` come from the server, which reports them in normalized form. */
export function containsAnyCharacter(text: string, characters: readonly string[]): boolean {
  return [...normalizeText(text)].some((character) => characters.includes(character));
}

export function removeCharacters(text: string, characters: readonly string[]): string {
  return [...normalizeText(text)].filter((character) => !characters.includes(character)).join('');
}
