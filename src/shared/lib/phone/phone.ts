import { type CountryCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

function toCountryCode(region: string | null): CountryCode | undefined {
  return region && isSupportedCountry(region) ? region : undefined;
}

/** Parses a typed number to E.164, or returns null. region (ISO 3166) applies when there is no "+". */
export function parsePhone(text: string, region: string | null): string | null {
  const phone = parsePhoneNumberFromString(text.normalize('NFKC'), toCountryCode(region));
  return phone?.isValid() ? phone.number : null;
}

/** Formats an E.164 number in national form inside region, and in international form outside it. */
export function formatPhone(e164: string, region: string | null): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.country === region ? phone.formatNational() : phone.formatInternational();
}

/** The digits to look for in an E.164 number, which has no leading zero; null unless `query` is numeric. */
export function parsePhoneQuery(query: string): string | null {
  const text = query.normalize('NFKC').replace(/\s/g, '');
  return /^[+(]*\d[\d().-]*$/.test(text) ? text.replace(/\D/g, '').replace(/^0+/, '') : null;
}
