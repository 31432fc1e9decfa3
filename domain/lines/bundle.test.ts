import * as fc from 'fast-check';
import { LOCALES } from '../enums';
import { createBundle, createLifeline, createLine } from './__fixtures__/bundle';
import { directoryBundleSchema, getLineText } from './bundle';
import { matchUrgentLines } from './matching';

const ENGLISH = createBundle().translations.en;

function findIssuePaths(bundle) {
  return directoryBundleSchema.safeParse(bundle).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('directoryBundleSchema', () => {
  it.each([
    ['phone', '(800) 555-0100'],
    ['phone', '+1800555010'],
    ['phone', '+442071838750'],
    ['phone', '+18005550100,1'],
    ['phone', '741741'],
    ['phone', '911'],
    ['phone', null],
    ['sms', '911'],
    ['tty', '988'],
    ['smsKeyword', 'HOME&body=x'],
    ['phoneMenuKey', 'press 1'],
    ['chatUrl', 'http://example.org/'],
    ['chatUrl', 'javascript:alert(1)'],
    ['chatUrl', 'https://example.org@example.com/'],
    ['verifiedAt', '2027-02-30'],
    ['nameKey', 'missing.name'],
    ['id', '988-lifeline'],
  ])('rejects a line whose %s is %s', (field, value) => {
    const line = createLine({ schedules: { call: null, text: null, chat: null }, [field]: value });

    expect(findIssuePaths(createBundle({ lines: [createLifeline(), line] }))).toEqual([`lines.1.${field}`]);
  });

  it('rejects a schedule for a channel that the line lacks', () => {
    const line = createLine({ schedules: { call: '24/7', text: '24/7', chat: null } });

    expect(findIssuePaths(createBundle({ lines: [createLifeline(), line] }))).toEqual([
      'lines.1.schedules.text',
    ]);
  });

  it.each([
    ['phone', '+18005550100'],
    ['sms', '55501'],
    ['tty', '+18005550100'],
    ['phoneMenuKey', '3'],
    ['smsKeyword', 'HELP'],
    ['alternatePhones', ['+18005550100']],
    ['states', ['HI']],
    ['chatUrl', 'https://988lifeline.org.example.org/'],
    ['chatUrl', null],
  ])('rejects a 988 entry whose %s is %j', (field, value) => {
    const bundle = createBundle({ lines: [createLifeline({ [field]: value })] });

    expect(findIssuePaths(bundle)).toEqual([`lines.0.${field}`]);
  });

  it('rejects a 988 entry without Spanish access', () => {
    const bundle = createBundle({ lines: [createLifeline({ spanishAccess: null })] });

    expect(findIssuePaths(bundle)).toContain('lines.0.spanishAccess.smsKeyword');
  });

  it('rejects a placeholder that the line has no value for', () => {
    const translations = { en: ENGLISH, es: { 'sample.description': 'Llama al {{alternatePhone}}.' } };

    expect(findIssuePaths(createBundle({ translations }))).toContain('translations.es.sample.description');
  });

  it('drops unknown fields and locales', () => {
    const bundle = {
      ...createBundle(),
      signature: 'abc',
      lines: [createLifeline(), createLine({ videoUrl: 'https://example.org/' })],
      translations: { en: ENGLISH, fr: { 'sample.name': 'Ligne' } },
    };

    expect(directoryBundleSchema.parse(bundle)).toEqual(createBundle());
  });
});

describe('directoryBundleSchema fuzzing', () => {
  const schedule = {
    timeZone: 'America/Chicago',
    intervals: [{ days: ['mon'], opens: '09:00', closes: '17:00' }],
  };
  const line = createLine({ schedules: { call: schedule, text: null, chat: null } });
  const validJson = JSON.stringify(createBundle({ lines: [createLifeline(), line] }));

  function listPaths(value) {
    const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
    return entries.flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
  }

  it('rejects arbitrary JSON without throwing', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        expect(directoryBundleSchema.safeParse(value).success).toBe(false);
      }),
      { seed: 988, numRuns: 500 },
    );
  });

  it('accepts a mutated bundle only when it still offers 988 and has text for each line', () => {
    const path = fc.constantFrom(...listPaths(JSON.parse(validJson)));
    const replacement = fc.oneof(
      fc.jsonValue(),
      fc.constantFrom(
        undefined,
        null,
        [],
        {},
        '',
        ' ',
        '988',
        '{{phone}}',
        '{{x}}',
        'constructor',
        '__proto__',
      ),
    );
    const criteria = { situation: 'suicidal', flags: [], stateCode: null };
    let acceptedCount = 0;

    fc.assert(
      fc.property(path, replacement, fc.constantFrom(...LOCALES), (keys, value, locale) => {
        const input = JSON.parse(validJson);
        keys.slice(0, -1).reduce((parent, key) => parent[key], input)[keys.at(-1)] = value;
        const { data: bundle } = directoryBundleSchema.safeParse(input);
        if (bundle) {
          acceptedCount += 1;
          const { nationalLines } = matchUrgentLines(bundle.lines, criteria, new Date(0));
          expect(nationalLines[0]).toMatchObject({ phone: '988', sms: '988' });
          for (const matchedLine of nationalLines) {
            expect(getLineText(bundle, matchedLine, locale).name).toMatch(/\S/);
          }
        }
      }),
      { seed: 988, numRuns: 5000 },
    );

    expect(acceptedCount).toBeGreaterThan(50);
  });
});

describe('getLineText', () => {
  const line = createLine({ eligibilityKey: 'sample.eligibility', alternatePhones: ['+18085550100'] });
  const bundle = createBundle({
    translations: {
      en: { ...ENGLISH, 'sample.eligibility': 'For a child, call {{alternatePhone}}.' },
      es: { 'sample.description': 'Apoyo de muestra.' },
    },
  });

  it('returns the translation for the locale', () => {
    expect(getLineText(bundle, line, 'es').description).toBe('Apoyo de muestra.');
  });

  it.each(['es', 'ko'])('falls back to English when locale %s lacks the key', (locale) => {
    expect(getLineText(bundle, line, locale).name).toBe('Sample Line');
  });

  it('returns null eligibility when eligibilityKey is null', () => {
    expect(getLineText(bundle, createLine(), 'en').eligibility).toBeNull();
  });

  it('fills a placeholder with the formatted number of the line', () => {
    expect(getLineText(bundle, line, 'en').eligibility).toBe('For a child, call (808) 555-0100.');
  });

  it('isolates a placeholder value in Arabic', () => {
    expect(getLineText(bundle, line, 'ar').eligibility).toContain('\u2066(808) 555-0100\u2069');
  });
});
