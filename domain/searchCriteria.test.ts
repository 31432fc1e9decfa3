import { buildCareQuery, createInitialCareCriteria } from './searchCriteria';

describe('createInitialCareCriteria', () => {
  it.each([
    ['en', ''],
    ['es', 'es'],
    ['ko', ''],
  ])('for locale %s sets the language of service to "%s"', (locale, expectedLanguage) => {
    expect(createInitialCareCriteria(locale).language).toBe(expectedLanguage);
  });
});

describe('buildCareQuery', () => {
  const criteria = {
    ...createInitialCareCriteria('en'),
    concerns: ['grief'],
    location: { label: 'Austin, TX 78701', stateCode: 'TX', lat: 30.271, lon: -97.743 },
  };

  it("omits the location's label", () => {
    expect(JSON.stringify(buildCareQuery(criteria))).not.toMatch(/Austin|78701/);
  });

  it.each([{ concerns: [] }, { providerTypes: [] }, { location: null }])('returns null for %j', (changes) => {
    expect(buildCareQuery({ ...criteria, ...changes })).toBeNull();
  });
});
