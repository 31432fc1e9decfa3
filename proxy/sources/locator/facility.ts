import { createHash } from 'node:crypto';
import { createProvider, type Provider } from '../../search/provider';
import { zipRecordsByZip } from '../../search/zipIndex';
import { formatAddress } from '../address';
import { formatTitle } from '../text';
import { getAttributes, getConcerns } from './attributes';
import type { Site } from './rows';
import { URGENT_KINDS, type ListingSnapshot } from '@/domain/listing';

const ID_HASH_LENGTH = 16;
const UNFINISHED_NAME_PATTERN = /(\b(and|at|for|in|of|the)|[&/,-])$/i;

/** A site as each path lists it. A path that does not list it has null. */
export interface Facility {
  urgent: Provider | null;
  care: Provider | null;
}

/** The second line either continues a long name or names a program. */
function formatName([firstLine, secondLine]: Site['nameLines']): string {
  if (firstLine.toLowerCase().includes(secondLine.toLowerCase())) return formatTitle(firstLine);
  return formatTitle([firstLine, secondLine].join(UNFINISHED_NAME_PATTERN.test(firstLine) ? ' ' : ' - '));
}

/** Returns null for a site that has no usable phone number or position, or that serves only DUI clients. */
export function toFacility(site: Site, dataDate: string): Facility | null {
  const position = site.coordinates ?? zipRecordsByZip.get(site.zip);
  if (!site.phone || !position || site.codes.has('DUIO')) return null;

  const attributes = getAttributes(site.codes, site.nameLines.join(' '));
  const clinicSnapshot: ListingSnapshot = {
    id: `loc-${createHash('sha256').update(site.mergeKey).digest('hex').slice(0, ID_HASH_LENGTH)}`,
    source: 'locator',
    name: formatName(site.nameLines),
    kind: 'clinic',
    ...formatAddress(site),
    stateCode: site.stateCode,
    lat: site.coordinates?.lat ?? null,
    lon: site.coordinates?.lon ?? null,
    ...site.phone,
    ...attributes,
    dataDate,
  };
  const concerns = getConcerns(attributes.services);
  const location = { zip: site.zip, lat: position.lat, lon: position.lon };

  const kind = URGENT_KINDS.find((urgentKind) => attributes.services.includes(urgentKind));
  // A mobile-only team travels to the caller. Its address is an office.
  const directionsAddress = kind === 'mobileCrisis' ? null : clinicSnapshot.directionsAddress;
  return {
    urgent: kind ? createProvider({ ...clinicSnapshot, kind, directionsAddress }, location, concerns) : null,
    care: attributes.services.includes('outpatient')
      ? createProvider(clinicSnapshot, location, concerns)
      : null,
  };
}
