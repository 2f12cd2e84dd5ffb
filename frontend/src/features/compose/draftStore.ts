import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { JpegPhoto } from '../../services/jpegConversion';

export type DraftImage = {
  id: string;
  /** Null for an image reused from an earlier batch, which exists only on the server. */
  photo: JpegPhoto | null;
  /** Null until an upload succeeds. */
  key: string | null;
  /** From 0 to 1 while an upload is in flight, otherwise null. */
  uploadProgress: number | null;
};

export type Draft = {
  body: string;
  title: string;
  images: DraftImage[];
  /** Identifies the draft to the server across retries and edits, so that it makes one batch at most. */
  idempotencyKey: string;
};

function createEmptyDraft(): Draft {
  return { body: '', title: '', images: [], idempotencyKey: randomUUID() };
}

export const useDraftStore = create<Draft>(createEmptyDraft);

/** Empties the message and the recipients, and starts a new idempotency key. */
export function discardDraft(): void {
  useDraftStore.setState(createEmptyDraft());
}
