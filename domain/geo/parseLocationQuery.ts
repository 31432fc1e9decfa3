import { normalizeText, splitWords } from './nameKey';

export interface ParsedLocationQuery {
  /** The comma-separated parts of the query without its trailing number, each as words. */
  segments: string[][];
  /** The number that ends the query, without a ZIP's "+4"; "" when there is none or it is a unit number. */
  zipDigits: string;
}

/** Longer than any address. An address ends with its city and ZIP, so the start is dropped. */
const MAX_QUERY_LENGTH = 200;

const SEGMENT_SEPARATOR = /[,;\n\u060c\u3001]/;
const TRAILING_COUNTRY = /\b(u\W*s(\W*a)?|united\s+states(\s+of\s+america)?|estados\s+unidos|ee\W*uu)\W*$/;
/** Five digits with an optional, possibly unfinished "+4"; or else any last number. */
const TRAILING_NUMBER = /(^|\D)(?:(\d{5})(?:\W*\d{1,4})?|(\d+))\W*$/;
/** Dictation can put a space between digits. */
const SPACED_ZIP = /^\s*(\d\s*){1,5}$/;
const TRAILING_UNIT_LABEL = /(\b(apt|box|ste|suite|unit)\W*|\w\W*#\s*)$/;

function splitSegments(text: string): string[][] {
  return text
    .split(SEGMENT_SEPARATOR)
    .map(splitWords)
    .filter((words) => words.length > 0);
}

export function parseLocationQuery(locationQuery: string): ParsedLocationQuery {
  const text = normalizeText(locationQuery.trim().slice(-MAX_QUERY_LENGTH)).replace(TRAILING_COUNTRY, '');
  if (SPACED_ZIP.test(text)) return { segments: [], zipDigits: text.replace(/\s/g, '') };

  const match = TRAILING_NUMBER.exec(text);
  if (!match) return { segments: splitSegments(text), zipDigits: '' };

  const [, precedingCharacter = '', zip, otherNumber = ''] = match;
  const precedingText = text.slice(0, match.index) + precedingCharacter;
  return {
    segments: splitSegments(precedingText),
    zipDigits: TRAILING_UNIT_LABEL.test(precedingText) ? '' : (zip ?? otherNumber),
  };
}
