import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../../services';
import type { ContactsPermission, ContactsService } from '../../../services/contacts';
import { buildContactOptions, type ContactOption } from './contactOptions';

type AddressBook = { permission: ContactsPermission; options: ContactOption[] };

async function readAddressBook(service: ContactsService): Promise<AddressBook> {
  const permission = await service.getPermission();
  if (permission === 'denied') return { permission, options: [] };
  return { permission, options: buildContactOptions(await service.listContacts()) };
}

/** Never prompts. Reads again whenever the app returns to the foreground, for a grant made in Settings. */
export function useAddressBook(): UseQueryResult<AddressBook> {
  const { contacts } = useServices();
  return useQuery({
    queryKey: ['addressBook'],
    queryFn: () => readAddressBook(contacts),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    retry: false,
    // The address book is personal data, so it leaves memory when the picker closes.
    gcTime: 0,
  });
}
