import * as fc from 'fast-check';
import { searchByBruteForce } from './support/bruteForce';
import { buildCareRequest, buildUrgentRequest, getCoordinates } from './support/builders';
import { closeTestProxies, startTestProxy } from './support/testProxy';
import { MAX_PAGE, PAGE_SIZE } from '@/constants/search';
import { CONCERNS, PAYMENTS, PROVIDER_TYPES } from '@/domain/enums';

const SEED = 20270111;
const PAGES_PER_SEARCH = 6;
const AREAS = [
  { name: 'a dense area (Chicago)', zip: '60601', radii: [5] },
  { name: 'a suburban area (Aurora)', zip: '80015', radii: [5, 10, 25] },
  { name: 'a rural area (Havre)', zip: '59501', radii: [5, 25, 50] },
  { name: 'an area across a state line (Kansas City)', zip: '64112', radii: [5, 10] },
  { name: 'an area where four states meet', zip: '86514', radii: [25, 50] },
  { name: 'a territory (San Juan)', zip: '00901', radii: [5, 10] },
];

let proxy;
beforeAll(async () => {
  proxy = await startTestProxy();
});
afterAll(closeTestProxies);

function generateOrigins(zip) {
  const { lat, lon } = getCoordinates(zip);
  const offset = fc.integer({ min: -20, max: 20 }).map((thousandths) => thousandths / 1000);
  return fc.record({
    lat: offset.map((degrees) => lat + degrees),
    lon: offset.map((degrees) => lon + degrees),
  });
}

function generateCriteria(radii) {
  return fc.record({
    concerns: fc.subarray([...CONCERNS], { minLength: 1, maxLength: 2 }),
    providerTypes: fc.oneof(
      fc.constant([...PROVIDER_TYPES]),
      fc.subarray([...PROVIDER_TYPES], { minLength: 1 }),
    ),
    payments: fc.subarray([...PAYMENTS], { maxLength: 2 }),
    language: fc.constantFrom('', 'en', 'es', 'ko', 'asl'),
    flags: fc.subarray(['minor']),
    radiusMi: fc.constantFrom(...radii),
  });
}

async function expectPagesToEqualBruteForce(request, pageCount = PAGES_PER_SEARCH) {
  const expectedListings = searchByBruteForce(request);
  const lastPage = Math.min(pageCount, Math.floor(expectedListings.length / PAGE_SIZE) + 1);
  for (let page = 1; page <= lastPage; page += 1) {
    expect(await proxy.search({ ...request, page })).toMatchObject({
      status: 200,
      listings: expectedListings.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
      hasMore: expectedListings.length > page * PAGE_SIZE && page < MAX_PAGE,
      partial: false,
    });
  }
}

describe.each(AREAS)('in $name', ({ zip, radii }) => {
  it('returns urgent pages that equal a brute-force filter and sort', async () => {
    await fc.assert(
      fc.asyncProperty(generateOrigins(zip), (origin) =>
        expectPagesToEqualBruteForce(buildUrgentRequest(origin)),
      ),
      { seed: SEED, numRuns: 4, endOnFailure: true },
    );
  });

  it('returns care pages that equal a brute-force filter and sort', async () => {
    await fc.assert(
      fc.asyncProperty(generateOrigins(zip), generateCriteria(radii), (origin, criteria) =>
        expectPagesToEqualBruteForce(buildCareRequest({ ...origin, ...criteria })),
      ),
      { seed: SEED, numRuns: 10, endOnFailure: true },
    );
  });
});

it('has no repeat or gap up to the last allowed page, in a ZIP that exceeds the 1,200-record limit', async () => {
  await expectPagesToEqualBruteForce(buildCareRequest({ ...getCoordinates('10001'), radiusMi: 5 }), MAX_PAGE);

  const skips = proxy.registerStub.requests
    .filter(({ params }) => params.postal_code === '10001')
    .map(({ params }) => Number(params.skip));
  expect(Math.max(...skips)).toBe(1000);
});
