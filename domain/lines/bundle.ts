import { z } from 'zod';
import { LOCALES, type Locale } from '../enums';
import { findBundleIssues } from './bundleRules';
import { crisisLineSchema, dateSchema, textSchema, type CrisisLine } from './crisisLine';
import { fillPlaceholders } from './placeholders';

export const MAX_BUNDLE_BYTES = 1_000_000;

const versionSchema = z.int().min(1);
const textsSchema = z.record(z.string(), textSchema);

/** Only English is required. Locales that this release does not support are dropped. */
const translationsSchema = z.object({
  ...(Object.fromEntries(LOCALES.map((locale) => [locale, textsSchema.optional()])) as Record<
    Locale,
    z.ZodOptional<typeof textsSchema>
  >),
  en: textsSchema,
});

export const manifestSchema = z.object({ version: versionSchema });

/** Unknown fields are dropped, so that an installed app still reads the bundles of later releases. */
export const directoryBundleSchema = z
  .object({
    version: versionSchema,
    publishedAt: dateSchema,
    lines: z.array(crisisLineSchema),
    translations: translationsSchema,
  })
  .superRefine((bundle, context) => {
    for (const issue of findBundleIssues(bundle)) {
      context.addIssue({ code: 'custom', ...issue });
    }
  });

export type DirectoryBundle = z.infer<typeof directoryBundleSchema>;

interface LineText {
  name: string;
  description: string;
  eligibility: string | null;
}

/** Returns the text of `line` in `locale`, or in English where a translation is missing. */
export function getLineText(bundle: DirectoryBundle, line: CrisisLine, locale: Locale): LineText {
  const getText = (key: string) =>
    fillPlaceholders(bundle.translations[locale]?.[key] ?? bundle.translations.en[key] ?? '', line, locale);
  return {
    name: getText(line.nameKey),
    description: getText(line.descriptionKey),
    eligibility: line.eligibilityKey === null ? null : getText(line.eligibilityKey),
  };
}
