import { z } from 'zod';
import { CONCERNS, PAYMENTS, PROVIDER_TYPES, SERVICE_LANGUAGES } from './enums';

/** Ordered by precedence: the first one that a facility offers is its kind on the urgent path. */
export const URGENT_KINDS = ['stabilization', 'walkIn', 'mobileCrisis'] as const;

const LOCATOR_SERVICES = [
  ...URGENT_KINDS,
  'hospital',
  'outpatient',
  'mentalHealth',
  'substanceUse',
  'traumaProgram',
  'eatingDisorderProgram',
  'detox',
  'telehealth',
  'veteransProgram',
  'pregnancyProgram',
  'childrenAndTeens',
] as const;

const REGISTER_SERVICES = [
  'psychiatry',
  'childPsychiatry',
  'geriatricPsychiatry',
  'psychiatricNursePractitioner',
  'psychologist',
  'clinicalPsychologist',
  'counselor',
  'clinicalSocialWorker',
  'familyTherapist',
  'mentalHealthClinic',
  'addictionSpecialty',
  'developmentalSpecialty',
] as const;

export const SERVICES = [...LOCATOR_SERVICES, ...REGISTER_SERVICES] as const;
export type Service = (typeof SERVICES)[number];

const RESTRICTIONS = [
  'veteransOnly',
  'seniorsOnly',
  'adultsOnly',
  'youthOnly',
  'womenOnly',
  'menOnly',
  'opioidOnly',
  'alcoholOnly',
] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

/** Drops unknown values, so that an installed app still reads the responses of a newer proxy. */
function createKnownValuesSchema<Value extends string>(knownValues: readonly Value[]) {
  const isKnownValue = (value: string): value is Value => knownValues.some((known) => known === value);
  return z.array(z.string()).transform((values) => values.filter(isKnownValue));
}

/** The fields that describe the provider. None of them depends on the user's location or criteria. */
export const listingSnapshotSchema = z.object({
  id: z.string().min(1),
  source: z.enum(['locator', 'register']),
  name: z.string().min(1),
  kind: z.enum([...URGENT_KINDS, ...PROVIDER_TYPES]),
  /** Holds only the city, state and ZIP when the source withholds the street. */
  address: z.string(),
  /** Null when the street is withheld or a PO box, and for a mobile-only team. */
  directionsAddress: z.string().nullable(),
  stateCode: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  /** E.164, without the extension. */
  phone: z.string().regex(/^\+1\d{10}$/),
  phoneExtension: z.string().nullable(),
  services: createKnownValuesSchema(SERVICES),
  payments: createKnownValuesSchema(PAYMENTS),
  languages: createKnownValuesSchema(SERVICE_LANGUAGES),
  restrictions: createKnownValuesSchema(RESTRICTIONS),
  dataDate: z.iso.date(),
});

const listingSchema = listingSnapshotSchema.extend({
  distanceMi: z.number().nullable(),
  isDistanceApproximate: z.boolean(),
  /** The requested concerns that the source explicitly lists. */
  matchedConcerns: createKnownValuesSchema(CONCERNS),
  isConfirmedMatch: z.boolean(),
  /** The number of other listings that were collapsed into this one; 0 when there are none. */
  sharedPhoneCount: z.int().min(0),
});

export const searchResponseSchema = z.object({
  listings: z.array(listingSchema),
  page: z.int(),
  hasMore: z.boolean(),
  partial: z.boolean(),
});

export type ListingSnapshot = z.infer<typeof listingSnapshotSchema>;
export type Listing = z.infer<typeof listingSchema>;
export type SearchResponse = z.infer<typeof searchResponseSchema>;
