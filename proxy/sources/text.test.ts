import { formatPersonName, formatTitle, normalizeText } from './text';

it.each([
  ['  Sample \n Center ', 'Sample Center'],
  ['Sample\u202eCenter', 'Sample Center'],
  ['--', ''],
  ['- - -', ''],
])('normalizes %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it.each([
  ['MARY-JO MCSAMPLE', 'Mary-Jo McSample'],
  ["JOSÉ O'SAMPLE", "José O'Sample"],
  ['VA IN', 'Va In'],
  ['Ana deSample', 'Ana deSample'],
])('formats the name %j', (name, expected) => {
  expect(formatPersonName(name)).toBe(expected);
});

it.each([
  ["THE CHILDREN'S CENTER OF OAHU, LLC", "The Children's Center of Oahu, LLC"],
  ['12 NW 42ND ST STE 4B', '12 NW 42nd St Ste 4B'],
  ['WellSample CSU', 'WellSample CSU'],
])('formats the title %j', (text, expected) => {
  expect(formatTitle(text)).toBe(expected);
});
