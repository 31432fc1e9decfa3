import { DENY_LIST } from './denyList';
import { formatWrittenHours } from './writtenHours';
import { STATE_NAMES } from '@/domain/geo/states';
import { getPrimaryChannel } from '@/domain/lines/access';
import type { BundleIssue } from '@/domain/lines/bundleRules';
import type { CrisisLine } from '@/domain/lines/crisisLine';

// Each rule returns paths that are relative to the line.

function findDeniedNumbers(line: CrisisLine): BundleIssue[] {
  return (['phone', 'alternatePhones', 'tty', 'sms'] as const).flatMap((field) =>
    [line[field] ?? []].flat().flatMap((number) => {
      const reason = DENY_LIST.get(number);
      return reason ? [{ path: [field], message: `${number} is on the deny list: ${reason}` }] : [];
    }),
  );
}

function findUnknownStates({ states }: CrisisLine): BundleIssue[] {
  return states
    .filter((stateCode) => !(stateCode in STATE_NAMES))
    .map((stateCode) => ({ path: ['states'], message: `"${stateCode}" is not a US state or territory` }));
}

function findHoursMismatch(line: CrisisLine): BundleIssue[] {
  const channel = getPrimaryChannel(line);
  const schedule = line.schedules[channel];
  const expectedHours = schedule === null ? line.hours : formatWrittenHours(schedule);
  const message = `expected "${expectedHours}", to agree with schedules.${channel} (found "${line.hours}")`;
  return line.hours === expectedHours ? [] : [{ path: ['hours'], message }];
}

function findOptionsWithoutNumber(line: CrisisLine): BundleIssue[] {
  const dependencies = [
    ['phoneMenuKey', 'phone'],
    ['smsKeyword', 'sms'],
  ] as const;
  return dependencies
    .filter(([option, field]) => line[field] === null && (line[option] ?? line.spanishAccess?.[option]))
    .map(([option, field]) => ({
      path: [option],
      message: `expected null here and in spanishAccess, because ${field} is null`,
    }));
}

/** A peer or information line may not contact emergency services. */
function findUnsafeOverdoseListing({ category, situations }: CrisisLine): BundleIssue[] {
  const isUnsafe = situations.includes('overdose') && category !== 'crisis' && category !== 'poison';
  return isUnsafe
    ? [{ path: ['situations'], message: 'only a crisis or poison line can list "overdose"' }]
    : [];
}

const LINE_RULES = [
  findDeniedNumbers,
  findUnknownStates,
  findHoursMismatch,
  findOptionsWithoutNumber,
  findUnsafeOverdoseListing,
];

/** Applies the editorial rules, which the app's schema does not enforce, to each line. */
export function findLineIssues(lines: CrisisLine[]): BundleIssue[] {
  return lines.flatMap((line, index) =>
    LINE_RULES.flatMap((findIssues) => findIssues(line)).map(({ path, message }) => ({
      path: ['lines', index, ...path],
      message,
    })),
  );
}
