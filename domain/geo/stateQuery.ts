import { splitWords } from './nameKey';
import { STATE_NAMES } from './states';

/** Other names and traditional abbreviations. One that is a prefix of the name ("calif") needs no entry. */
const STATE_ALIASES: Record<string, string[]> = {
  FL: ['fla'],
  MP: ['cnmi', 'commonwealth of the northern mariana islands'],
  NC: ['n carolina', 'carolina del norte'],
  ND: ['n dakota'],
  NJ: ['nueva jersey'],
  NM: ['n mexico', 'nuevo mexico'],
  NY: ['new york state', 'nueva york'],
  SC: ['s carolina', 'carolina del sur'],
  SD: ['s dakota'],
  VI: ['usvi', 'virgin islands', 'united states virgin islands'],
  WA: ['washington state'],
  WV: ['w va', 'w virginia'],
};

export const MAX_STATE_WORD_COUNT = 4;

let cachedSpellings: { key: string; stateCode: string }[] | undefined;

function getSpellings() {
  cachedSpellings ??= Object.entries(STATE_NAMES).flatMap(([stateCode, name]) =>
    [stateCode, name, ...(STATE_ALIASES[stateCode] ?? [])].map((spelling) => ({
      key: splitWords(spelling).join(''),
      stateCode,
    })),
  );
  return cachedSpellings;
}

/** Returns the state whose whole code or name the words spell: ["tx"], ["d", "c"], ["new", "york"]. */
export function findStateCode(words: string[]): string | undefined {
  const queryKey = words.join('');
  return getSpellings().find(({ key }) => key === queryKey)?.stateCode;
}

/** Returns the states whose code or name starts with the words. */
export function findStateCodesByPrefix(words: string[]): string[] {
  const prefix = words.join('');
  const matches = getSpellings().filter(({ key }) => key.startsWith(prefix));
  return [...new Set(matches.map(({ stateCode }) => stateCode))];
}
