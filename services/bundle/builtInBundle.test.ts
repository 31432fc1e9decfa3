import { getBuiltInBundle } from './builtInBundle';
import curationState from '@/content/curation-state.json';
import manifest from '@/content/manifest.json';
import { LOCALES } from '@/domain/enums';
import { directoryBundleSchema } from '@/domain/lines/bundle';

describe('getBuiltInBundle', () => {
  it('returns a bundle that schema validation leaves unchanged', () => {
    expect(directoryBundleSchema.parse(getBuiltInBundle())).toEqual(getBuiltInBundle());
  });

  it('has the version of the manifest', () => {
    expect(getBuiltInBundle().version).toBe(manifest.version);
  });

  it('returns the same object on each call', () => {
    expect(getBuiltInBundle()).toBe(getBuiltInBundle());
  });

  // `untranslatedKeys` is empty unless a curator published an urgent correction before its translations.
  it.each(LOCALES)('has every description and eligibility text in %s', (locale) => {
    const { lines, translations } = getBuiltInBundle();
    const missingKeys = lines
      .flatMap((line) => [line.descriptionKey, line.eligibilityKey ?? []].flat())
      .filter((key) => !translations[locale]?.[key] && !curationState.untranslatedKeys.includes(key));

    expect(missingKeys).toEqual([]);
  });
});
