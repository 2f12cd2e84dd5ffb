import {
  convertToRequestRecipients,
  createManualRecipient,
} from '../../src/features/recipients/draft/conversions';
import { useRecipientStore } from '../../src/features/recipients/draft/recipientStore';

/** Returns `count` invented numbers, counting up from 010-5570-0000. */
export function buildManualRecipients(count: number) {
  return Array.from({ length: count }, (_, index) => createManualRecipient(`+8210${55_700_000 + index}`));
}

export function getDraftRecipients() {
  return useRecipientStore.getState().recipients;
}

export function getRequestRecipients() {
  return convertToRequestRecipients(getDraftRecipients());
}
