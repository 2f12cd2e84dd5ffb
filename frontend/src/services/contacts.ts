import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';

/** `limited` exists on iOS 18 and later, where the user can share a subset of the address book. */
export type ContactsPermission = 'granted' | 'limited' | 'denied';

export type DeviceContact = {
  id: string;
  /** Empty when the contact has no name. */
  name: string;
  /** As stored in the address book: neither validated nor normalized. */
  numbers: string[];
};

export type ContactsService = {
  /** Never prompts. A permission that was not requested yet is `denied`. */
  getPermission: () => Promise<ContactsPermission>;
  /** Prompts if the operating system still allows it, and otherwise returns the current permission. */
  requestPermission: () => Promise<ContactsPermission>;
  listContacts: () => Promise<DeviceContact[]>;
  /** Lets the user share more contacts. Rejects unless the permission is `limited`. */
  presentAccessPicker: () => Promise<void>;
};

function convertPermission({ granted, accessPrivileges }: ContactsPermissionResponse): ContactsPermission {
  if (!granted) return 'denied';
  return accessPrivileges === 'limited' ? 'limited' : 'granted';
}

export const deviceContacts: ContactsService = {
  async getPermission(): Promise<ContactsPermission> {
    return convertPermission(await getPermissionsAsync());
  },

  async requestPermission(): Promise<ContactsPermission> {
    return convertPermission(await requestPermissionsAsync());
  },

  async listContacts(): Promise<DeviceContact[]> {
    // No limit or offset: iOS enumerates from the first contact for every page, and Android binds one
    // SQL variable per contact of a page, which fails above 999 on older versions.
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return contacts.map(({ id, fullName, phones }) => ({
      id,
      name: fullName ?? '',
      numbers: phones.flatMap(({ number }) => (number ? [number] : [])),
    }));
  },

  async presentAccessPicker(): Promise<void> {
    await Contact.presentAccessPicker();
  },
};
