import { getResultNotes, hasEligibleListing } from './listingNotes';
import { createListing } from '@/tests/support/builders';

const NOW = new Date(2027, 0, 13, 12);

describe('getResultNotes', () => {
  it.each([
    ['a walk-in center', {}, '', ['hoursUnknown']],
    ['a mobile-only team', { kind: 'mobileCrisis' }, '', ['mobileOnly']],
    ['a clinic without a listed concern', { kind: 'clinic' }, '', ['generalProvider']],
    ['a clinic with a listed concern', { kind: 'clinic', matchedConcerns: ['ptsd'] }, '', ['ptsd']],
    ['a record just under five years old', { dataDate: '2022-01-14' }, '', ['hoursUnknown']],
    ['a record over five years old', { dataDate: '2022-01-12' }, '', ['hoursUnknown', 'outdatedRecord']],
    ['another state', { stateCode: 'CA' }, '', ['hoursUnknown', 'otherState']],
    ['a shared phone number', { sharedPhoneCount: 1 }, '', ['hoursUnknown', 'sharedPhone']],
    ['an unlisted language', {}, 'ko', ['hoursUnknown', 'askForInterpreter']],
    ['a listed language', { languages: ['ko'] }, 'ko', ['hoursUnknown']],
    ['English, although it is unlisted', { languages: [] }, 'en', ['hoursUnknown']],
  ])('returns the notes for %s', (_description, overrides, language, expected) => {
    expect(getResultNotes(createListing(overrides), { stateCode: 'HI', language }, NOW)).toEqual(expected);
  });
});

describe('hasEligibleListing', () => {
  it.each([
    [[], [], true],
    [['veteransOnly'], [], false],
    [['veteransOnly'], ['veteran'], true],
    [['youthOnly'], [], false],
    [['youthOnly'], ['youth'], true],
    [['adultsOnly'], [], true],
    [['adultsOnly'], ['youth'], false],
    [['veteransOnly', 'womenOnly'], ['veteran'], false],
  ])('for restrictions %j and flags %j returns %s', (restrictions, flags, expected) => {
    const listings = [createListing({ restrictions: ['seniorsOnly'] }), createListing({ restrictions })];

    expect(hasEligibleListing(listings, flags)).toBe(expected);
  });
});
