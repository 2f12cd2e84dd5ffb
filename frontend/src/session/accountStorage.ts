import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { zAcademyResponse, zStaffResponse } from '../api/generated/zod.gen';
import { parseJson } from '../parseJson';

const STORAGE_KEY = 'account';

const accountSchema = z.object({ staff: zStaffResponse, academy: zAcademyResponse });

export type Account = z.infer<typeof accountSchema>;

export async function loadAccount(): Promise<Account | undefined> {
  return parseJson(await AsyncStorage.getItem(STORAGE_KEY), accountSchema);
}

export function saveAccount(account: Account): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(account));
}

export function clearAccount(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
