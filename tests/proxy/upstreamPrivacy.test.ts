import { buildCareRequest, buildUrgentRequest, getCoordinates } from './support/builders';
import { closeTestProxies, startTestProxy } from './support/testProxy';

const ORIGIN = { lat: 21.3117, lon: -157.8463 };
const SPECIFIC_CRITERIA = {
  concerns: ['eatingDisorders', 'substanceUse'],
  providerTypes: ['psychiatrist', 'clinic'],
  payments: ['medicaid'],
  language: 'ko',
  flags: ['minor', 'lgbtq'],
  forWhom: 'other',
};

afterEach(closeTestProxies);

it('sends neither source any criteria, coordinates or client header', async () => {
  const proxy = await startTestProxy();
  const headers = { 'User-Agent': 'ClientAgent', 'X-Forwarded-For': '203.0.113.7', 'Accept-Language': 'ko' };

  await proxy.search(buildUrgentRequest({ ...ORIGIN, situations: ['overdose'], flags: ['veteran'] }), {
    headers,
  });
  await proxy.search(buildCareRequest({ ...ORIGIN, ...SPECIFIC_CRITERIA }), { headers });

  const getParamNames = (stub) =>
    [...new Set(stub.requests.flatMap(({ params }) => Object.keys(params)))].sort();
  expect(getParamNames(proxy.locatorStub)).toEqual([
    'limitType',
    'limitValue',
    'page',
    'pageSize',
    'sAddr',
    'sType',
  ]);
  expect(getParamNames(proxy.registerStub)).toEqual([
    'address_purpose',
    'enumeration_type',
    'limit',
    'postal_code',
    'skip',
    'taxonomy_description',
    'version',
  ]);
  expect(JSON.stringify([proxy.locatorStub.requests, proxy.registerStub.requests])).not.toMatch(
    /overdose|veteran|eating|substance|medicaid|"ko"|minor|lgbtq|21\.31|157\.8[45]|ClientAgent|203\.0\.113/i,
  );
});

it('sends the locator the same request from any point in a state', async () => {
  const [honoluluProxy, hiloProxy] = [await startTestProxy(), await startTestProxy()];

  await honoluluProxy.search(buildUrgentRequest());
  await hiloProxy.search(buildCareRequest({ ...getCoordinates('96720'), ...SPECIFIC_CRITERIA }));

  expect(hiloProxy.locatorStub.requests).toMatchObject([
    { params: honoluluProxy.locatorStub.requests[0].params },
  ]);
});

/** Returns a search's register queries in order. Responses are released in the order of the requests. */
async function recordQuerySequence(criteria) {
  const proxy = await startTestProxy();
  const loadPage = proxy.register.loadPage.bind(proxy.register);
  const queries = [];
  let previousLoad = Promise.resolve();
  jest.spyOn(proxy.register, 'loadPage').mockImplementation((query) => {
    queries.push(query);
    previousLoad = previousLoad.then(() => new Promise(setImmediate)).then(() => loadPage(query));
    return previousLoad;
  });
  await proxy.search(buildCareRequest({ ...getCoordinates('80202'), radiusMi: 5, ...criteria }));
  return queries;
}

it('sends the register one sequence of queries for an area, which rarer criteria only follow further', async () => {
  const commonSequence = await recordQuerySequence({});
  const rareSequence = await recordQuerySequence({
    concerns: ['substanceUse'],
    providerTypes: ['psychiatrist'],
  });

  expect(commonSequence.length).toBeGreaterThan(16);
  expect(rareSequence.slice(0, commonSequence.length)).toEqual(commonSequence);
});

it('sends the register the same queries whatever the payment, language and flags', async () => {
  const { payments, language, flags } = SPECIFIC_CRITERIA;
  expect(await recordQuerySequence({ payments, language, flags })).toEqual(await recordQuerySequence({}));
});

it('never returns a mailing address or its phone number', async () => {
  const proxy = await startTestProxy();
  const listings = [];
  for (let page = 1; page <= 10; page += 1) {
    listings.push(
      ...(await proxy.search(buildCareRequest({ providerTypes: ['therapist', 'psychiatrist'], page })))
        .listings,
    );
  }

  expect(listings).toHaveLength(200);
  // The fixtures use this street and this line for mailing addresses only.
  expect(JSON.stringify(listings)).not.toMatch(/mailbox|5550199/i);
});
