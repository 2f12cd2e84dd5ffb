import type { ContactsPermission, ContactsService, DeviceContact } from '../../src/services/contacts';

export type FakeContacts = ContactsService & {
  /** Sets what the user answers to the first permission prompt. */
  setPromptAnswer: (answer: ContactsPermission) => void;
  /** Changes the permission as the phone's Settings app does. */
  setPermission: (permission: ContactsPermission) => void;
  setContacts: (contacts: DeviceContact[]) => void;
  /** Replaces the address book with `count` invented contacts. */
  generateContacts: (count: number) => void;
  setReadFailure: (shouldFail: boolean) => void;
  getRequestCount: () => number;
};

/** Limited access starts with this many contacts, and each use of the access picker adds as many. */
const LIMITED_ACCESS_STEP = 2;

// Every name and number in this file is invented.
const SAMPLE_CONTACTS: DeviceContact[] = [
  { id: 'bus-driver', name: 'Bus driver', numbers: ['010-5550-7101'] },
  { id: 'teacher', name: '강수진 선생님', numbers: ['\u202d+82 10-5550-7102\u202c'] },
  { id: 'manager', name: '박정호 실장', numbers: ['010 5550 7103', '010-5550-7104', '02-555-0104'] },
  { id: 'bookstore', name: '한빛서점', numbers: ['02-555-0105'] },
  { id: 'overseas', name: 'Emily Carter', numbers: ['+1 202 555 0106'] },
  {
    id: 'long-name',
    name: '윤하늘 어머니 (초등 영어 상담, 화요일 오후 통화 가능)',
    numbers: ['01055507107'],
  },
  { id: 'no-name', name: '', numbers: ['010-5550-7108'] },
  { id: 'no-number', name: '건물 관리실', numbers: [] },
];

const FAMILY_NAMES = [...'김이박최정강조윤장임한오서신권황안송류홍'];
const GIVEN_NAME_SYLLABLES = [...'민서지현수영준우은하도윤재경진호'];

function buildContact(index: number): DeviceContact {
  const givenNameIndex = Math.floor(index / FAMILY_NAMES.length);
  const name = [
    FAMILY_NAMES[index % FAMILY_NAMES.length],
    GIVEN_NAME_SYLLABLES[givenNameIndex % GIVEN_NAME_SYLLABLES.length],
    GIVEN_NAME_SYLLABLES[
      Math.floor(givenNameIndex / GIVEN_NAME_SYLLABLES.length) % GIVEN_NAME_SYLLABLES.length
    ],
  ].join('');
  return { id: `generated-${index}`, name, numbers: [`010${55_600_000 + index}`] };
}

export function createFakeContacts(): FakeContacts {
  let contacts = SAMPLE_CONTACTS;
  let permission: ContactsPermission | null = null;
  let promptAnswer: ContactsPermission = 'granted';
  let sharedCount = LIMITED_ACCESS_STEP;
  let shouldFailRead = false;
  let requestCount = 0;

  return {
    getPermission: async () => permission ?? 'denied',
    requestPermission: async () => {
      requestCount += 1;
      permission ??= promptAnswer;
      return permission;
    },
    listContacts: async () => {
      if (shouldFailRead) throw new Error('listContacts failed because setReadFailure(true) was called');
      if (permission === 'granted') return contacts;
      if (permission === 'limited') return contacts.slice(0, sharedCount);
      throw new Error(`listContacts requires access, but permission=${permission}`);
    },
    presentAccessPicker: async () => {
      if (permission !== 'limited') {
        throw new Error(`presentAccessPicker requires limited access, but permission=${permission}`);
      }
      sharedCount += LIMITED_ACCESS_STEP;
    },
    setPromptAnswer: (answer) => {
      promptAnswer = answer;
    },
    setPermission: (value) => {
      permission = value;
    },
    setContacts: (value) => {
      contacts = value;
    },
    generateContacts: (count) => {
      contacts = Array.from({ length: count }, (_, index) => buildContact(index));
    },
    setReadFailure: (shouldFail) => {
      shouldFailRead = shouldFail;
    },
    getRequestCount: () => requestCount,
  };
}
