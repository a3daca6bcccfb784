// The default metadata checks only lengths, and so accepts numbers that the server refuses.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Returns the number in E.164, or null when it is invalid. `region` is an ISO 3166 country code. */
export function parsePhone(text: string, region: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(
    text,
    isSupportedCountry(region) ? region : undefined,
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number nationally inside `region`, and internationally outside it. */
export function formatPhone(e164Number: string, region: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  return (
    phoneNumber?.format(phoneNumber.country === region ? 'NATIONAL' : 'INTERNATIONAL') ?? e164Number
  );
}
