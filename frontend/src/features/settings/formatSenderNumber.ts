const SERVICE_NUMBER = /^\+82(1[568]\d{2})(\d{4})$/;
const AREA_CODE_NUMBER = /^\+82(2|\d{2})(\d{3,4})(\d{4})$/;

/** Formats an E.164 sender number, which can be a landline (02-555-0100) or a service number (1588-0100). */
export function formatSenderNumber(phone: string): string {
  return phone.replace(SERVICE_NUMBER, '$1-$2').replace(AREA_CODE_NUMBER, '0$1-$2-$3');
}
