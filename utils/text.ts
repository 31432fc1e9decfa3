const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Matches formatted phone numbers, three-digit service codes, SMS short codes and ZIP codes. */
const DIALABLE_NUMBER_PATTERN = /\(\d{3}\) \d{3}-\d{4}|\b1-\d{3}-\d{3}-\d{4}|\b(?:988|\d11|\d{5,6})\b/g;

/** Keeps left-to-right `text` in order inside right-to-left text. For display only. */
export function isolateLtr(text: string): string {
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

export function isolatePhoneNumbers(text: string): string {
  return text.replace(DIALABLE_NUMBER_PATTERN, isolateLtr);
}

/** Rewrites each dialable number so that a screen reader speaks it digit by digit: "988" becomes "9 8 8". */
export function spellOutNumbers(text: string): string {
  return text.replace(DIALABLE_NUMBER_PATTERN, (dialableNumber) =>
    dialableNumber
      .split(/\D+/)
      .filter(Boolean)
      .map((digitGroup) => digitGroup.split('').join(' '))
      .join(', '),
  );
}

/** Joins the non-empty `parts` with a separator that reads the same in every locale. */
export function joinParts(parts: (string | null | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
