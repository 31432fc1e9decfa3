import * as fc from 'fast-check';
import { LOCALES } from './enums';
import { selectLocale } from './locale';

const PROPERTY_OPTIONS = { seed: 988 };

describe('selectLocale', () => {
  it.each([
    [['zh-Hans-HK'], 'zh-Hans'],
    [['zh-CN'], 'zh-Hans'],
    [['zh'], 'zh-Hans'],
    [['zh-Hant-US'], 'zh-Hant'],
    [['zh-TW'], 'zh-Hant'],
    [['zh_HK'], 'zh-Hant'],
    [['yue-HK'], 'zh-Hant'],
    [['tl-PH'], 'fil'],
    [['fil-PH'], 'fil'],
    [['fi-FI'], 'en'],
    [['es-419'], 'es'],
    [['fr-FR', 'ht-HT'], 'ht'],
    [[], 'en'],
  ])('maps %j to %s', (languageTags, expected) => {
    expect(selectLocale(languageTags)).toBe(expected);
  });

  it('returns a supported locale for any tags', () => {
    const property = fc.property(fc.array(fc.string()), (languageTags) => {
      expect(LOCALES).toContain(selectLocale(languageTags));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns the first supported locale, whatever its region and the later tags', () => {
    const property = fc.property(
      fc.subarray(['fr-FR', 'de', 'ja-JP', 'pt-BR']),
      fc.constantFrom(...LOCALES),
      fc.constantFrom('', '-US', '-CN', '-TW'),
      fc.shuffledSubarray([...LOCALES]),
      (unsupportedTags, locale, region, laterTags) => {
        expect(selectLocale([...unsupportedTags, locale + region, ...laterTags])).toBe(locale);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
