import { parseConfig } from './config';

it('defaults to loopback, the federal endpoints and no trusted proxy', () => {
  expect(parseConfig({})).toEqual({
    HOST: '127.0.0.1',
    PORT: 8080,
    LOCATOR_URL: 'https://findtreatment.gov/locator/exportsAsJson/v2',
    REGISTER_URL: 'https://npiregistry.cms.hhs.gov/api/',
    RATE_LIMIT_PER_MINUTE: 300,
    TRUST_PROXY: [],
  });
});

it('splits TRUST_PROXY into addresses and ranges', () => {
  expect(parseConfig({ TRUST_PROXY: '10.0.0.0/8, ::1' }).TRUST_PROXY).toEqual(['10.0.0.0/8', '::1']);
});

it.each([
  ['PORT', ''],
  ['PORT', '65536'],
  ['LOCATOR_URL', 'findtreatment.gov'],
  ['REGISTER_URL', 'file:///register'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUST_PROXY', 'true'],
])('rejects %s=%j by name', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(name);
});
