import { createRegisterStub } from './registerStub';
import { startSourceStub } from './sourceStub';

let stub;
beforeAll(async () => {
  stub = await startSourceStub(createRegisterStub());
});
afterAll(() => stub.close());

async function queryStub(overrides) {
  const params = new URLSearchParams({
    taxonomy_description: 'Counselor',
    postal_code: '10001',
    limit: '200',
    ...overrides,
  });
  const response = await fetch(`${stub.url}?${params}`);
  return { status: response.status, ...(await response.json()) };
}

it('orders results by name', async () => {
  const names = (await queryStub({ postal_code: '96813' })).results.map(
    ({ basic }) => basic.last_name ?? basic.organization_name,
  );
  expect(names).toEqual([...names].sort());
});

it('clamps limit to 200 and skip to 1000 without an error', async () => {
  const clampedPage = await queryStub({ limit: '500', skip: '5000' });
  expect(clampedPage.result_count).toBe(200);
  expect(clampedPage).toEqual(await queryStub({ skip: '1000' }));
});

it.each(['59*', '595*'])('matches the ZIP prefix %s', async (postalCode) => {
  const { results } = await queryStub({ postal_code: postalCode });
  const zips = new Set(results.map(({ addresses }) => addresses[0].postal_code.slice(0, 5)));
  expect(zips.size).toBeGreaterThan(1);
  expect([...zips].filter((zip) => !zip.startsWith(postalCode.slice(0, -1)))).toEqual([]);
});

it('reports a taxonomy code as error 14 with HTTP 200', async () => {
  expect(await queryStub({ taxonomy_description: '101YM0800X' })).toMatchObject({
    status: 200,
    Errors: [{ number: '14' }],
  });
});

it('returns neurologists for Psychiatry', async () => {
  const { results } = await queryStub({ taxonomy_description: 'Psychiatry' });
  expect(results.map(({ taxonomies }) => taxonomies[0].code)).toContain('2084N0400X');
});

it('puts the mailing address first in only some records', async () => {
  const { results } = await queryStub({});
  expect(new Set(results.map(({ addresses }) => addresses[0].address_purpose))).toEqual(
    new Set(['MAILING', 'LOCATION']),
  );
});
