import type { Page } from '@playwright/test';

import { API_URL } from '../../support/environment';

/** `path` is a glob below the API's address. Matching requests never get a response. */
export async function stallRequests(page: Page, path: string) {
  await page.route(`${API_URL}${path}`, () => undefined);
}

export async function failRequests(page: Page, path: string, code = 'internalError', details = {}) {
  const status = code === 'internalError' ? 500 : 422;
  await page.route(`${API_URL}${path}`, (route) =>
    route.fulfill({ status, json: { code, message: 'Stubbed response', details } }),
  );
}

/** Passes matching requests to the server, and replaces each response body with `transform`'s result. */
export async function transformResponses<Body>(page: Page, path: string, transform: (body: Body) => Body) {
  await page.route(`${API_URL}${path}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}
