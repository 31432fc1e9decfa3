import { z } from 'zod';

const MAX_TEXT_LENGTH = 200;
const UPPERCASE_WORDS = new Set(
  `II III IV NE NW SE SW PO US USA VA LLC LLP PLLC PC PLC DBA MD LCSW LICSW LMFT LMHC LPC MSW
   ABA ADHD CBT CMHC CSU DBT LGBTQ NYC OCD PTSD UCLA UCSF YMCA YWCA`.split(/\s+/),
);
const LOWERCASE_WORDS = new Set(['AND', 'AT', 'FOR', 'IN', 'OF', 'THE']);

/** Collapses whitespace and control characters. Returns '' for placeholders such as `--` and `- - -`. */
export function normalizeText(text: string): string {
  const normalized = text.replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ').trim();
  return /^[- ]*$/.test(normalized) ? '' : normalized;
}

/** A source's optional text field, normalized. A missing value becomes ''. */
export const sourceTextSchema = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .nullish()
  .transform((text) => normalizeText(text ?? ''));

/** Takes an upper-case word. Keeps the second capital of names such as McCoy and O'Neil. */
function capitalizeWord(word: string): string {
  if (/^MC./.test(word)) return `Mc${word.charAt(2)}${word.slice(3).toLowerCase()}`;
  const capitalLength = /^[OD]['’]/.test(word) ? 3 : 1;
  return word.slice(0, capitalLength) + word.slice(capitalLength).toLowerCase();
}

/** Converts a person's upper-case name to title case. Text with a lower-case letter is returned unchanged. */
export function formatPersonName(name: string): string {
  return /\p{Ll}/u.test(name) ? name : name.replace(/[\p{L}'’]+/gu, capitalizeWord);
}

/** Like `formatPersonName`, for organizations and addresses, which have abbreviations and ordinals. */
export function formatTitle(text: string): string {
  if (/\p{Ll}/u.test(text)) return text;
  return text.replace(/[\p{L}\d'’]+/gu, (word, offset: number) => {
    if (/^\d+(ST|ND|RD|TH)$/.test(word)) return word.toLowerCase();
    if (UPPERCASE_WORDS.has(word) || /\d/.test(word)) return word;
    return offset > 0 && LOWERCASE_WORDS.has(word) ? word.toLowerCase() : capitalizeWord(word);
  });
}
