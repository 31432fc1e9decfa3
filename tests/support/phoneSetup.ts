import { format } from 'node:util';
import './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Each test file has its own globals, so these deletions affect neither Jest nor the stub server's process.
const APIS_MISSING_IN_HERMES = [
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter']],
  [globalThis, ['crypto']],
];
for (const [owner, names] of APIS_MISSING_IN_HERMES) {
  for (const name of names) delete owner[name];
}

// The Node build of axios would otherwise send loopback requests to the machine's HTTP proxy.
process.env.no_proxy = '127.0.0.1';

// A log line can leak a search, so any console output fails the test that caused it.
const consoleLines = [];
for (const level of ['debug', 'error', 'info', 'log', 'trace', 'warn']) {
  console[level] = (...values) => consoleLines.push(`console.${level}: ${format(...values)}`);
}

afterEach(() => {
  expect(consoleLines.splice(0)).toEqual([]);
});
