import * as fc from 'fast-check';
import {
  buildAddress,
  buildCareRequest,
  buildRecord,
  buildRow,
  buildUrgentRequest,
  serveRecords,
  serveRows,
  WALK_IN,
} from './support/builders';
import { closeTestProxies, startTestProxy } from './support/testProxy';
import { listingSnapshotSchema, searchResponseSchema } from '@/domain/listing';
import { fetchRegion } from '@/proxy/sources/locator/fetchRegion';
import { REGIONS } from '@/proxy/sources/locator/regions';
import { parsePage } from '@/proxy/sources/register/parsePage';
import { SourceError } from '@/proxy/sources/sourceClient';

const FUZZ_OPTIONS = { seed: 20270111, numRuns: 1000 };
const REGISTER_QUERY = { term: 'Counselor', zipPrefix: '968', skip: 0 };

const arbitraryValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.double({ min: -180, max: 180, noNaN: true }),
  fc.constantFrom(
    undefined,
    '',
    '--',
    '0',
    'NaN',
    'Infinity',
    '1e999',
    '__proto__',
    'constructor',
    '575-',
    'A'.repeat(300),
  ),
);

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[key], ...listPaths(value[key]).map((path) => [key, ...path])]);
}

function replaceAtPath(target, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  if (typeof target !== 'object' || target === null) return target;
  return Object.assign(Array.isArray(target) ? [...target] : { ...target }, {
    [key]: replaceAtPath(target[key], rest, replacement),
  });
}

/** Generates copies of `validValue` with up to three of its nested fields replaced. */
function generateMutations(validValue) {
  return fc
    .array(fc.tuple(fc.constantFrom(...listPaths(validValue)), arbitraryValue), {
      minLength: 1,
      maxLength: 3,
    })
    .map((edits) =>
      edits.reduce((value, [path, replacement]) => replaceAtPath(value, path, replacement), validValue),
    );
}

function expectValidProviders(providers) {
  expect(providers.length).toBeGreaterThan(0);
  for (const { snapshot, lat, lon } of providers) {
    expect(listingSnapshotSchema.parse(snapshot)).toEqual(snapshot);
    expect([Math.abs(lat) <= 90, Math.abs(lon) <= 180]).toEqual([true, true]);
  }
}

function fetchBody(body) {
  return fetchRegion({ fetchJson: async () => body }, REGIONS[0]);
}

afterEach(closeTestProxies);

it('answers any request body with a valid page or a client error', async () => {
  const proxy = await startTestProxy({
    locatorHandler: serveRows([buildRow()]),
    registerHandler: serveRecords([buildRecord()]),
  });
  const jsonBody = fc.oneof(
    generateMutations(buildCareRequest()),
    generateMutations(buildUrgentRequest()),
    fc.jsonValue(),
  );
  const payloads = fc.oneof(
    { arbitrary: jsonBody.map((body) => JSON.stringify(body)), weight: 5 },
    fc.string({ unit: 'binary' }),
  );

  await fc.assert(
    fc.asyncProperty(payloads, async (payload) => {
      const response = await proxy.search(payload, { headers: { 'Content-Type': 'application/json' } });
      expect([200, 400, 413]).toContain(response.status);
      expect(searchResponseSchema.safeParse(response).success).toBe(response.status === 200);
    }),
    FUZZ_OPTIONS,
  );
});

it('turns any locator row into a valid listing or skips it', async () => {
  const validRow = buildRow({ name1: 'Valid', labels: { EMS: WALK_IN, PAY: 'Medicaid' } });
  await fc.assert(
    fc.asyncProperty(generateMutations({ ...validRow, name1: 'Mutated' }), async (row) => {
      const facilities = await fetchBody({ page: 1, totalPages: 1, recordCount: 2, rows: [row, validRow] });
      expectValidProviders(facilities.flatMap(({ urgent, care }) => [urgent, care].filter(Boolean)));
    }),
    FUZZ_OPTIONS,
  );
});

it('turns any register record into a valid listing or skips it', () => {
  const validRecord = buildRecord({
    basic: { credential: 'LCSW' },
    practiceLocations: [buildAddress({ address_2: 'STE 1' })],
  });
  fc.assert(
    fc.property(generateMutations(validRecord), (record) => {
      expectValidProviders(parsePage({ results: [record, validRecord] }, REGISTER_QUERY).providers);
    }),
    FUZZ_OPTIONS,
  );
});

it('reports an arbitrary response body from either source as a source failure', async () => {
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (body) => {
      await expect(fetchBody(body)).rejects.toThrow(SourceError);
      expect(() => parsePage(body, REGISTER_QUERY)).toThrow(SourceError);
    }),
    { ...FUZZ_OPTIONS, numRuns: 200 },
  );
});
