const STRING_PATTERN = /"(?:[^"\\\n]|\\.)*"/g;
const LITERAL_PATTERN = /\b(?:null|true|false|\d+)\b/g;

/** Matched against masked text, in which each string and literal is a run of zeros. The earliest match wins. */
const SYNTAX_FAULTS: [pattern: RegExp, cause: string][] = [
  [/[“”„‘’'].*|".*[“”]/, 'curly or single quote; use straight double quotes (") around names and values'],
  [/".*/, 'opening or closing double quote is missing'],
  [/,\s*[\]}]/, 'comma after the last item; delete it'],
  [/\/[/*]|#/, 'comment; JSON allows none, so delete it'],
  [/[^\S \t\r\n]|\p{Cf}/u, 'invisible character, such as a no-break space; delete it'],
  [/[^\s0,:[\]{}]/, 'text without double quotes; only null, true, false and version take none'],
  [/[0\]}]\s*\n\s*[0[{]/, 'comma is missing at the end of this line'],
  [/[:,[]\s*,|:\s*[\]}]/, 'value is missing; write null when there is none'],
];

interface SyntaxFault {
  /** The character offset of the fault. */
  offset: number;
  cause: string;
}

/** Explains why `JSON.parse` rejected `text`. Its own `errorMessage` often has no position or no usable cause. */
export function describeSyntaxFault(text: string, errorMessage: string): SyntaxFault {
  const mask = (token: string) => '0'.repeat(token.length);
  const maskedText = text.replace(STRING_PATTERN, mask).replace(LITERAL_PATTERN, mask);
  const [firstFault] = SYNTAX_FAULTS.map(([pattern, cause]) => ({
    offset: maskedText.search(pattern),
    cause,
  }))
    .filter(({ offset }) => offset >= 0)
    .sort((first, second) => first.offset - second.offset);
  const parserOffset = /position (\d+)/.exec(errorMessage)?.[1];
  return firstFault ?? { offset: Number(parserOffset ?? text.length), cause: errorMessage };
}
