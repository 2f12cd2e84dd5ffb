import { formatPhone, normalizePhone } from '../../../rules/phone';
import type { DeviceContact } from '../../../services/contacts';

/** One number of one contact. */
export type ContactOption = {
  key: string;
  name: string;
  displayNumber: string;
  /** E.164, or null when the number is not a Korean mobile number. */
  phone: string | null;
};

/** Lists mobile numbers first, and each number once: Android repeats it for every linked account. */
function listNumberOptions(contact: DeviceContact): ContactOption[] {
  const name = contact.name.normalize('NFC').trim();
  const optionsByKey = new Map<string, ContactOption>();
  for (const number of contact.numbers) {
    const phone = normalizePhone(number);
    const displayNumber = phone ? formatPhone(phone) : number.trim();
    const key = `${contact.id}/${displayNumber}`;
    optionsByKey.set(key, { key, name, displayNumber, phone });
  }
  const options = [...optionsByKey.values()];
  return [...options.filter(({ phone }) => phone !== null), ...options.filter(({ phone }) => phone === null)];
}

// Code point order is dictionary order for Hangul, and avoids a native collator call per comparison.
function compareNames(first: ContactOption, second: ContactOption): number {
  const firstName = first.name.toLowerCase();
  const secondName = second.name.toLowerCase();
  if (firstName === secondName) return 0;
  return firstName < secondName ? -1 : 1;
}

/** Returns one option per number, sorted by name, with unnamed contacts last. */
export function buildContactOptions(contacts: readonly DeviceContact[]): ContactOption[] {
  const options = contacts.flatMap(listNumberOptions).sort(compareNames);
  return [...options.filter(({ name }) => name !== ''), ...options.filter(({ name }) => name === '')];
}
