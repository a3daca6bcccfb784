import { Platform } from 'react-native';

export function buildPhoneUrl(e164Number: string): string {
  return `tel:${e164Number}`;
}

/** Uses the address text, because an approximate address has only its postcode's coordinates. */
export function buildDirectionsUrl(
  address: string,
  platform: typeof Platform.OS = Platform.OS,
): string {
  const destination = encodeURIComponent(address);
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:0,0?q=${destination}`;
}
