import type { APIRequestContext } from '@playwright/test';

import type { GuardianResponse, SessionResponse } from '../../src/api/generated/types.gen';
import { API_URL, INBOX_URL } from './environment';

export type Username = 'admin' | 'staff' | 'staff2' | 'disabled';

/** The defaults are MMS, an always-open sending window, classes every day and one guardian a student. */
export type AcademyDescription = {
  name?: string;
  mmsEnabled?: boolean;
  sendWindowStart?: string;
  sendWindowEnd?: string;
  weekendSending?: boolean;
  /** Weekday 0 is Monday. */
  classes?: { name: string; startTime?: string; weekdays?: number[] }[];
  students?: { name: string; classes?: string[]; guardians?: { name?: string; phone?: string }[] }[];
};

export type TestAcademy = {
  code: string;
  senderNumber: string;
  password: string;
  staffIds: Record<Username, string>;
  students: { id: string; name: string; guardians: GuardianResponse[] }[];
};

type ReceivedText = {
  phone: string;
  senderNumber: string;
  title: string | null;
  body: string;
  imageCount: number;
};

export const ONE_STUDENT: AcademyDescription = {
  classes: [{ name: 'Math A' }],
  students: [{ name: 'Minji', classes: ['Math A'] }],
};

/** The gateway stand-in reports this number as not in service. */
export const FAILING_PHONE = '+821055500177';

/** Creates an academy that no other test uses. Without `description`, it is a copy of the large demo academy. */
export async function createAcademy(
  request: APIRequestContext,
  description?: AcademyDescription,
): Promise<TestAcademy> {
  const response = await request.post(`${API_URL}/dev/academies`, {
    data: description,
    failOnStatusCode: true,
    timeout: 60_000,
  });
  return response.json();
}

/** Returns the headers with which a test calls the API as `username`. */
export async function signInToApi(
  request: APIRequestContext,
  academy: TestAcademy,
  username: Username = 'staff',
) {
  const data = { academyCode: academy.code, username, password: academy.password };
  const response = await request.post(`${API_URL}/auth/sign-in`, { data, failOnStatusCode: true });
  const { accessToken }: SessionResponse = await response.json();
  return { Authorization: `Bearer ${accessToken}` };
}

export async function revokeSessions(request: APIRequestContext, staffId: string, { disable = false } = {}) {
  await request.post(`${API_URL}/dev/staff/${staffId}/revoke-sessions`, {
    params: { disable },
    failOnStatusCode: true,
  });
}

/** Returns the texts that the gateway stand-in has received from `academy`, oldest first. */
export async function listReceivedTexts(
  request: APIRequestContext,
  academy: Pick<TestAcademy, 'senderNumber'>,
): Promise<ReceivedText[]> {
  const response = await request.get(`${INBOX_URL}/texts`, { failOnStatusCode: true });
  const texts: ReceivedText[] = await response.json();
  // The gateway writes the number without separators.
  const getLastDigits = (phone: string) => phone.replace(/\D/g, '').slice(-8);
  return texts.filter((text) => getLastDigits(text.senderNumber) === getLastDigits(academy.senderNumber));
}
