import { z } from 'zod';
import { createProvider, type Provider } from '../../search/provider';
import { zipRecordsByZip } from '../../search/zipIndex';
import { formatAddress } from '../address';
import { parsePhone } from '../phone';
import { formatPersonName, formatTitle, sourceTextSchema } from '../text';
import { ZIP_LENGTH } from './queries';
import { classifyTaxonomies } from './taxonomies';
import type { ListingSnapshot } from '@/domain/listing';

/** The register has no payments, languages or restrictions. All records share this array. */
const NO_VALUES: never[] = [];

/** Accepts a practice location only. A mailing address can be a home, so its fields are never read. */
const practiceLocationSchema = z.object({
  address_purpose: z.literal('LOCATION'),
  country_code: z.literal('US').optional(),
  address_1: sourceTextSchema,
  address_2: sourceTextSchema,
  city: sourceTextSchema,
  postal_code: z.string().regex(/^\d{5}/),
  telephone_number: sourceTextSchema.pipe(z.string().min(1)),
});

const addressesSchema = z.array(z.looseObject({ address_purpose: z.string().optional() }));

const recordSchema = z.object({
  number: z.string().regex(/^\d{10}$/),
  enumeration_type: z.enum(['NPI-1', 'NPI-2']),
  basic: z.object({
    first_name: sourceTextSchema,
    last_name: sourceTextSchema,
    credential: sourceTextSchema,
    organization_name: sourceTextSchema,
    status: z.string().optional(),
    last_updated: z.iso.date(),
  }),
  addresses: addressesSchema,
  practiceLocations: addressesSchema.nullish(),
  taxonomies: z.array(z.object({ code: z.string() })),
});

type RegisterRecord = z.infer<typeof recordSchema>;
type PracticeLocation = z.infer<typeof practiceLocationSchema>;

function formatName({ enumeration_type, basic }: RegisterRecord): string {
  if (enumeration_type === 'NPI-2') return formatTitle(basic.organization_name);
  const fullName = formatPersonName(`${basic.first_name} ${basic.last_name}`.trim());
  const credential = basic.credential
    .replace(/\.|,$/g, '')
    .replace(/\bPHD\b/, 'PhD')
    .replace(/\bPSYD\b/, 'PsyD');
  return fullName && credential ? [fullName, credential].join(', ') : fullName;
}

function getPracticeLocations(record: RegisterRecord): PracticeLocation[] {
  return [...record.addresses, ...(record.practiceLocations ?? [])]
    .filter((address) => address.address_purpose === 'LOCATION')
    .flatMap((address) => practiceLocationSchema.safeParse(address).data ?? []);
}

function toProvider(record: RegisterRecord, name: string, location: PracticeLocation): Provider | null {
  const codes = record.taxonomies.map(({ code }) => code);
  const classification = classifyTaxonomies(codes, record.enumeration_type === 'NPI-2');
  const zipRecord = zipRecordsByZip.get(location.postal_code.slice(0, ZIP_LENGTH));
  const phone = parsePhone(location.telephone_number);
  const isActive = (record.basic.status ?? 'A') === 'A';
  if (!classification || !zipRecord || !phone || !isActive) return null;

  const { zip, stateCode, lat, lon } = zipRecord;
  const streetLines = [location.address_1, location.address_2];
  const { address, directionsAddress } = formatAddress({ streetLines, city: location.city, stateCode, zip });
  const snapshot: ListingSnapshot = {
    id: ['npi', record.number, zip].join('-'),
    source: 'register',
    name,
    kind: classification.kind,
    address,
    directionsAddress,
    stateCode,
    lat,
    lon,
    phone: phone.phone,
    phoneExtension: phone.phoneExtension,
    services: classification.services,
    payments: NO_VALUES,
    languages: NO_VALUES,
    restrictions: NO_VALUES,
    dataDate: record.basic.last_updated,
  };
  return createProvider(snapshot, zipRecord, classification);
}

/**
 * Returns a provider for each practice location of a record whose ZIP starts with `zipPrefix`.
 * Returns null when the record is invalid: it lacks a required field, a name or a practice location.
 */
export function parseRecord(result: unknown, zipPrefix: string): Provider[] | null {
  const record = recordSchema.safeParse(result).data;
  if (!record) return null;
  const name = formatName(record);
  const locations = getPracticeLocations(record);
  if (name === '' || locations.length === 0) return null;
  return locations
    .filter((location) => location.postal_code.startsWith(zipPrefix))
    .flatMap((location) => toProvider(record, name, location) ?? []);
}
