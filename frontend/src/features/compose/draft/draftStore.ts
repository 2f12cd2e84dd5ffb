import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { JpegPhoto } from '../../../services/jpegConversion';
import { onAccountReset } from '../../../session/accountReset';
import { useRecipientStore } from '../../recipients/draft/recipientStore';
import type { NoticeInput } from '../notices/buildNotice';

export type DraftImage = {
  id: string;
  status: 'converting' | 'uploading' | 'uploaded' | 'failed';
  /** Null while converting, and for an image reused from an earlier batch. */
  photo: JpegPhoto | null;
  /** Null unless `status` is `uploaded`. */
  key: string | null;
  /** From 0 to 1. */
  uploadProgress: number;
};

export type Draft = {
  body: string;
  title: string;
  images: DraftImage[];
  /** The ready-made notice that `body` started from. */
  notice: NoticeInput | null;
  /** Stays the same across retries and edits, so that one draft creates at most one batch. */
  idempotencyKey: string;
};

function createEmptyDraft(): Draft {
  return { body: '', title: '', images: [], notice: null, idempotencyKey: randomUUID() };
}

export const useDraftStore = create<Draft>(createEmptyDraft);

export function hasMessageContent(draft: Draft): boolean {
  return draft.body.trim() !== '' || draft.images.length > 0;
}

/** Erasing a notice also erases its title, which is hidden for an SMS and would return on the next LMS. */
export function setDraftBody(body: string): void {
  useDraftStore.setState(({ notice }) =>
    notice && body === '' ? { body, title: '', notice: null } : { body },
  );
}

export function setDraftTitle(title: string): void {
  useDraftStore.setState({ title });
}

/** Lets the draft create a batch again after an earlier version of it has created one. */
export function renewIdempotencyKey(): void {
  useDraftStore.setState({ idempotencyKey: randomUUID() });
}

/** Empties the message and the recipients, and starts a new idempotency key. */
export function discardDraft(): void {
  useDraftStore.setState(createEmptyDraft());
  useRecipientStore.getState().clearRecipients();
}

onAccountReset(discardDraft);
onAccountReset(({ photos }) => photos.clearCache());
