import { screen } from '@testing-library/react-native';

import type { StudentResponse } from '../../src/api/generated/types.gen';
import { buildClass } from './builders';
import { createFakeApi } from './fakeApi';
import { renderApp } from './renderApp';

export const math = buildClass({ name: 'Math A' });
export const english = buildClass({ name: 'English B' });

export function renderPicker(students: StudentResponse[]) {
  const api = createFakeApi();
  api.on('GET /students').reply(students);
  api.on('GET /classes').reply([math, english]);
  return renderApp({ api, route: { name: 'GuardianPicker' } });
}

export function findCheckbox(title: string) {
  return screen.findByRole('checkbox', { name: new RegExp(`^${title},`) });
}
