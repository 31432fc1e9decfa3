import { formatTitle } from './text';
import type { ListingSnapshot } from '@/domain/listing';

const PO_BOX_PATTERN = /\b(p\.? ?o\.? ?(box|drawer)|post office box|pob \d)|^(box|drawer) \d/i;
const NUMBERED_STREET_PATTERN = /^\d+(-\d+)?[a-z]? \S/i;

interface AddressParts {
  /** Normalized. An empty line is skipped. */
  streetLines: string[];
  city: string;
  stateCode: string;
  zip: string;
}

/** Returns the first line, unless it names a building or a box and the second is a numbered street. */
function findStreet([firstLine = '', secondLine = '']: string[]): string {
  return !NUMBERED_STREET_PATTERN.test(firstLine) && NUMBERED_STREET_PATTERN.test(secondLine)
    ? secondLine
    : firstLine;
}

export function formatAddress({
  streetLines,
  city,
  stateCode,
  zip,
}: AddressParts): Pick<ListingSnapshot, 'address' | 'directionsAddress'> {
  const lines = streetLines.filter(Boolean).map(formatTitle);
  const locality = [formatTitle(city), `${stateCode} ${zip}`].filter(Boolean);
  const address = [...lines, ...locality].join(', ');

  const street = findStreet(streetLines);
  if (street === '' || PO_BOX_PATTERN.test(street)) return { address, directionsAddress: null };
  return {
    address,
    directionsAddress: lines.length === 1 ? address : [formatTitle(street), ...locality].join(', '),
  };
}
