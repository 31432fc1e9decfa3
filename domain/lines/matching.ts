import type { AudienceFlag, Concern, Situation } from '../enums';
import { CHANNELS, type CrisisLine } from './crisisLine';
import { getOpenStatus } from './hours';
import { LIFELINE } from '@/constants/hotlines';

interface UrgentLineCriteria {
  situation: Situation;
  flags: readonly AudienceFlag[];
  /** Null when the user's state is unknown. */
  stateCode: string | null;
}

interface UrgentLines {
  nationalLines: CrisisLine[];
  stateLines: CrisisLine[];
}

const CATEGORY_RANKS = { poison: 0, crisis: 0, peer: 1, information: 2 };

function isNational(line: CrisisLine): boolean {
  return line.states.length === 0;
}

function isForAnyFlag(line: CrisisLine, flags: readonly AudienceFlag[]): boolean {
  return flags.some((flag) => line.audiences.includes(flag));
}

function isMatch(line: CrisisLine, { situation, flags }: UrgentLineCriteria): boolean {
  const isForAudience = line.audiences.includes('all') || isForAnyFlag(line, flags);
  return line.id === LIFELINE.lineId || (line.situations.includes(situation) && isForAudience);
}

function getPinnedRank(line: CrisisLine, situation: Situation): number {
  if (situation === 'overdose' && line.category === 'poison') {
    return 0;
  }
  return line.id === LIFELINE.lineId ? 1 : 2;
}

/** Ranks a line with an open channel first, then one with unknown hours, then a closed one. */
function getAvailabilityRank(line: CrisisLine, now: Date): number {
  const kinds = CHANNELS.map((channel) => getOpenStatus(line.schedules[channel], now).kind);
  if (kinds.includes('always') || kinds.includes('open')) {
    return 0;
  }
  return kinds.includes('closed') ? 2 : 1;
}

/** Sorts by the first rank that differs, lowest first, and then by position in `lines`. */
function sortByRanks(lines: CrisisLine[], getRanks: (line: CrisisLine) => number[]): CrisisLine[] {
  return lines
    .map((line, index) => ({ line, ranks: [...getRanks(line), index] }))
    .sort((first, second) => {
      const differences = first.ranks.map((rank, index) => rank - (second.ranks[index] ?? 0));
      return differences.find((difference) => difference !== 0) ?? 0;
    })
    .map(({ line }) => line);
}

function sortByFit(lines: CrisisLine[], { situation, flags }: UrgentLineCriteria, now: Date): CrisisLine[] {
  const getFitRanks = (line: CrisisLine) => [
    getPinnedRank(line, situation),
    getAvailabilityRank(line, now),
    isForAnyFlag(line, flags) ? 0 : 1,
    CATEGORY_RANKS[line.category],
  ];
  const sortedLines = sortByRanks(lines, getFitRanks);
  // Among equal fits, each flag's best line comes first, so that one audience cannot fill the top positions.
  const bestLines = flags.map((flag) => sortedLines.find((line) => line.audiences.includes(flag)));
  return sortByRanks(sortedLines, (line) => [...getFitRanks(line), bestLines.includes(line) ? 0 : 1]);
}

/** Returns the lines for the urgent path, best fit first. `nationalLines` always includes 988. */
export function matchUrgentLines(
  lines: readonly CrisisLine[],
  criteria: UrgentLineCriteria,
  now: Date,
): UrgentLines {
  const matchingLines = lines.filter((line) => isMatch(line, criteria));
  const isInState = (line: CrisisLine) => line.states.some((stateCode) => stateCode === criteria.stateCode);
  return {
    nationalLines: sortByFit(matchingLines.filter(isNational), criteria, now),
    stateLines: sortByFit(matchingLines.filter(isInState), criteria, now),
  };
}

/** Returns the national lines that cover any of `concerns`, in bundle order. */
export function findConcernLines(lines: readonly CrisisLine[], concerns: readonly Concern[]): CrisisLine[] {
  return lines.filter(
    (line) => isNational(line) && concerns.some((concern) => line.concerns.includes(concern)),
  );
}
