import { Platform } from 'react-native';

const APPLE_MAPS_URL = 'https://maps.apple.com/';

/** An extension or menu key is never part of the URL; the user reads it on screen. */
export function buildCallUrl(phoneNumber: string): string {
  return `tel:${phoneNumber}`;
}

export function buildSmsUrl(phoneNumber: string, keyword: string | null): string {
  if (keyword === null) return `sms:${phoneNumber}`;
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${phoneNumber}${separator}body=${encodeURIComponent(keyword)}`;
}

export function buildMapsSearchUrl(query: string): string {
  return `${Platform.OS === 'ios' ? APPLE_MAPS_URL : 'geo:0,0'}?q=${encodeURIComponent(query)}`;
}

export function buildDirectionsUrl(address: string): string {
  return Platform.OS === 'ios'
    ? `${APPLE_MAPS_URL}?daddr=${encodeURIComponent(address)}`
    : buildMapsSearchUrl(address);
}
