import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import type { AudienceFlag, ServiceLanguage } from './enums';
import { URGENT_KINDS, type Listing, type ListingSnapshot, type Restriction } from './listing';

const OUTDATED_RECORD_AGE_YEARS = 5;
const CONFIRMABLE_CONCERNS = ['ptsd', 'eatingDisorders', 'substanceUse'] as const;

export type ListingNote =
  | (typeof CONFIRMABLE_CONCERNS)[number]
  | 'hoursUnknown'
  | 'mobileOnly'
  | 'generalProvider'
  | 'askForInterpreter'
  | 'otherState'
  | 'sharedPhone'
  | 'outdatedRecord'
  | 'staleSnapshot';

/** The parts of the user's search that a result card compares its listing with. */
export interface SearchContext {
  stateCode: string | null;
  language: ServiceLanguage | '';
}

export function isUrgentListing({ kind }: ListingSnapshot): boolean {
  return URGENT_KINDS.some((urgentKind) => urgentKind === kind);
}

/** Returns the notes that hold for a listing whatever the search was. */
export function getSnapshotNotes(listing: ListingSnapshot, now: Date): ListingNote[] {
  const notes: ListingNote[] = [];
  if (isUrgentListing(listing)) notes.push(listing.kind === 'mobileCrisis' ? 'mobileOnly' : 'hoursUnknown');
  if (addYears(parseISO(listing.dataDate), OUTDATED_RECORD_AGE_YEARS) < now) notes.push('outdatedRecord');
  return notes;
}

export function getResultNotes(
  listing: Listing,
  { stateCode, language }: SearchContext,
  now: Date,
): ListingNote[] {
  const notes: ListingNote[] = CONFIRMABLE_CONCERNS.filter((concern) =>
    listing.matchedConcerns.includes(concern),
  );
  if (notes.length === 0 && !isUrgentListing(listing)) notes.push('generalProvider');
  notes.push(...getSnapshotNotes(listing, now));
  if (listing.stateCode !== stateCode) notes.push('otherState');
  if (language !== '' && language !== 'en' && !listing.languages.includes(language))
    notes.push('askForInterpreter');
  if (listing.sharedPhoneCount > 0) notes.push('sharedPhone');
  return notes;
}

function isRestrictionMet(restriction: Restriction, flags: AudienceFlag[]): boolean {
  if (restriction === 'veteransOnly') return flags.includes('veteran');
  if (restriction === 'youthOnly') return flags.includes('youth');
  // Someone under 25 may be a minor.
  if (restriction === 'adultsOnly') return !flags.includes('youth');
  return false;
}

/** Returns true when at least one listing has no restriction that `flags` leaves unmet. */
export function hasEligibleListing(listings: ListingSnapshot[], flags: AudienceFlag[]): boolean {
  return listings.some(({ restrictions }) =>
    restrictions.every((restriction) => isRestrictionMet(restriction, flags)),
  );
}
