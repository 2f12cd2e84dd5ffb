const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/;

/** Returns the production API address without a trailing slash, or throws unless it is an https URL. */
export function parseProductionApiUrl(value: string | undefined): string {
  if (value === undefined || !HTTPS_URL_PATTERN.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
