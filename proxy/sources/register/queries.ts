/** The register's largest `limit`. A page of this length means that more records can exist. */
export const PAGE_LIMIT = 200;
/** The register clamps `skip` to 1000, so one query yields at most 1,200 records. */
export const LATER_PAGE_SKIPS = [200, 400, 600, 800, 1000];
export const ZIP_LENGTH = 5;

export const CLINIC_TERM = 'Mental Health';
/** Every area is fetched with all of these `taxonomy_description` values, in this order. */
export const TERMS = [
  'Psychiatry',
  'Psych/Mental Health',
  'Psychologist',
  'Counselor',
  'Social Worker',
  'Marriage & Family Therapist',
  CLINIC_TERM,
];

/** One request to the register. It has no field that could carry search criteria. */
export interface RegisterQuery {
  term: string;
  /** Three, four or five digits. */
  zipPrefix: string;
  skip: number;
}

export function getQueryKey({ term, zipPrefix, skip }: RegisterQuery): string {
  return `${zipPrefix} ${skip} ${term}`;
}

export function toRequestParams({ term, zipPrefix, skip }: RegisterQuery): Record<string, string | number> {
  return {
    version: '2.1',
    taxonomy_description: term,
    postal_code: zipPrefix.length < ZIP_LENGTH ? `${zipPrefix}*` : zipPrefix,
    address_purpose: 'LOCATION',
    limit: PAGE_LIMIT,
    skip,
    ...(term === CLINIC_TERM && { enumeration_type: 'NPI-2' }),
  };
}
