import { isValidPhoneNumber } from 'libphonenumber-js';
import type { ListingSnapshot } from '@/domain/listing';

const PHONE_PATTERN =
  /^(?:\+?1[-. ]?)?\(?(\d{3})\)?[-. ]?([2-9]\d\d)[-. ]?(\d{4})(?: ?(?:x|ext\.?) ?(.*))?$/i;
const EXTENSION_PATTERN = /^\d{1,8}$/;

const areaCodeValidity = new Map<string, boolean>();

/** Memoized per area code: the library takes 0.1 ms a number, and one search can parse 10,000. */
function isAssignedAreaCode(areaCode: string): boolean {
  let isAssigned = areaCodeValidity.get(areaCode);
  if (isAssigned === undefined) {
    isAssigned = isValidPhoneNumber(`+1${areaCode}5550100`);
    areaCodeValidity.set(areaCode, isAssigned);
  }
  return isAssigned;
}

/** Returns the E.164 number and its extension, or null when `text` is not one complete number. */
export function parsePhone(text: string): Pick<ListingSnapshot, 'phone' | 'phoneExtension'> | null {
  const [, areaCode, exchange, line, extension = ''] = PHONE_PATTERN.exec(text) ?? [];
  if (!areaCode || !isAssignedAreaCode(areaCode)) return null;
  return {
    phone: ['+1', areaCode, exchange, line].join(''),
    phoneExtension: EXTENSION_PATTERN.test(extension) ? extension : null,
  };
}
