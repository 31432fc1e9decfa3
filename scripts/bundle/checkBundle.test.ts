import { createContentDirectory } from './__fixtures__/contentDirectory';
import { checkBundle } from './checkBundle';
import { createBundle, createLifeline } from '@/domain/lines/__fixtures__/bundle';

const ENGLISH = createBundle().translations.en;

let directory;

function check(requireVerified = false) {
  return checkBundle(directory.context, { requireVerified });
}

function createSchedules(interval) {
  const intervals = [{ days: ['mon', 'tue', 'wed'], opens: '09:00', closes: '17:30', ...interval }];
  return { call: { timeZone: 'America/Chicago', intervals }, text: null, chat: null };
}

function editDescriptions(englishText, spanishText) {
  const es = spanishText ? { 'sample.description': spanishText } : {};
  directory.editBundle({ translations: { en: { ...ENGLISH, 'sample.description': englishText }, es } });
}

beforeEach(() => {
  directory = createContentDirectory();
});

afterEach(() => directory.remove());

describe('checkBundle faults', () => {
  it('names the file line, the crisis line, the field and the correction', async () => {
    directory.editSampleLine({ phone: '(808) 555-0100' });
    const lineNumber = directory.readText().split('(808)')[0].split('\n').length;

    await expect(check()).rejects.toThrow(
      `directory-bundle.json:${lineNumber}: sample-line, phone: expected +1 and ten digits in double quotes, ` +
        'or "988" or "211" (found "(808) 555-0100"; write "+18085550100")',
    );
  });

  it.each([
    [{ phone: 8085550100 }, /phone: .*write "\+18085550100"/],
    [{ phone: '741741' }, /phone: .*accepts only SMS/],
    [{ phone: '838255' }, /phone: .*accepts only SMS/],
    [{ phone: '+18009312237' }, /phone: \+18009312237 is on the deny list: the NEDA helpline/],
    [{ alternatePhones: ['+18002738255'] }, /alternatePhones: .*deny list: superseded by 988/],
    [{ tty: '+18007994889' }, /tty: .*deny list/],
    [{ sms: '741471' }, /sms: .*deny list: a mistyped number/],
    [{ tty: undefined }, /tty: .*the field is missing/],
    [{ extension: '204' }, /extension: unknown field/],
    [{ states: ['XX'] }, /states: "XX" is not a US state/],
    [{ smsKeyword: 'HOME' }, /smsKeyword: .*because sms is null/],
    [{ category: 'peer', situations: ['overdose'] }, /situations: only a crisis or poison line/],
    [{ schedules: createSchedules() }, /hours: expected "Mon-Wed 9 AM-5:30 PM Central time"/],
    [{ schedules: createSchedules({ opens: '9am' }) }, /schedules.call.intervals.0.opens: .*found "9am"/],
    [{ schedules: createSchedules({ days: ['Monday'] }) }, /schedules.call.intervals.0.days.0: .*"Monday"/],
    [
      { schedules: createSchedules({ closes: '09:00' }) },
      /intervals.0.closes: expected a time other than opens/,
    ],
    [{ verifiedAt: '1/11/2027' }, /verifiedAt: expected a date in YYYY-MM-DD/],
    [{ verificationStatus: 'verified' }, /verificationStatus: .*no person confirmed/],
  ])('rejects a line with %j', async (overrides, expectedFault) => {
    directory.editSampleLine(overrides);

    await expect(check()).rejects.toThrow(new RegExp(`sample-line, .*${expectedFault.source}`));
  });

  it.each([
    ['Call {{phone}}.', 'Llama.', 'es.sample.description: placeholders and numbers (none) differ'],
    ['For ages 18 and up.', 'Desde los 21.', 'es.sample.description: placeholders and numbers (21) differ'],
    ['Call 211.', null, 'en.sample.description: contains a phone number'],
    ['Call 2-1-1.', null, 'en.sample.description: contains a phone number'],
    ['Help.', 'Llama al ٩٨٨.', 'es.sample.description: contains a phone number'],
    ['Help.', 'Envía AYUDA.', 'es.sample.description: contains a phone number or SMS keyword'],
    ['Call {phone}.', null, 'en.sample.description: contains an unmatched brace'],
    ['<b>Help.</b>', null, 'en.sample.description: contains HTML, Markdown'],
    ['**Help.**', null, 'en.sample.description: contains HTML, Markdown'],
    ['Help.', 'Ayuda\nlocal.', 'es.sample.description: contains HTML, Markdown, a line break'],
    ['Call {{fax}}.', null, 'has no value for placeholder {{fax}}'],
  ])('rejects English text %j with Spanish text %j', async (englishText, spanishText, expectedFault) => {
    editDescriptions(englishText, spanishText);

    await expect(check()).rejects.toThrow(expectedFault);
  });

  it('rejects a misspelled locale', async () => {
    directory.editBundle({ translations: { en: ENGLISH, 'zh-hans': {} } });

    await expect(check()).rejects.toThrow('translations.zh-hans: unknown field');
  });

  it('rejects a version that differs from the manifest', async () => {
    directory.editBundle({ version: 5 });

    await expect(check()).rejects.toThrow('version: differs from version 1 in manifest.json');
  });

  it('rejects a file over 1 MB', async () => {
    directory.writeText(directory.readText().padEnd(1_000_001));

    await expect(check()).rejects.toThrow('the file has 1000001 bytes');
  });

  it('rejects a bundle without the referral line', async () => {
    directory.editBundle({ lines: [createLifeline()] });

    await expect(check()).rejects.toThrow('expected a line with id "samhsa-national-helpline"');
  });
});

describe('checkBundle warnings', () => {
  it('lists unverified lines and passes', async () => {
    await check();

    expect(directory.getOutput()).toMatch(/Not verified by a person \(3\):[^]*sample-line[^]*no faults/);
  });

  it('fails on unverified lines when requireVerified is set', async () => {
    await expect(check(true)).rejects.toThrow('Not ready for release: Not verified by a person');
  });

  it('lists the locales that lack a translation', async () => {
    editDescriptions('Help.', 'Ayuda.');

    await check();

    expect(directory.getOutput()).toContain('sample.description: zh-Hans, zh-Hant, ru, vi, fil, ko, ar, ht');
  });

  it('lists a key that no line uses', async () => {
    directory.editBundle({ translations: { en: ENGLISH, es: { 'sample.descripcion': 'Ayuda.' } } });

    await check();

    expect(directory.getOutput()).toContain('Text that no line uses (1):\n  sample.descripcion');
  });

  it('does not report reordered keys as an edit', async () => {
    directory.editBundle({ translations: { en: Object.fromEntries(Object.entries(ENGLISH).reverse()) } });

    await check();

    expect(directory.getOutput()).not.toContain('Unpublished changes');
  });

  it('reports an edit that was not published', async () => {
    directory.editSampleLine({ phone: '+18005550111' });

    await check();

    expect(directory.getOutput()).toContain('The bundle changed after version 1. Run bundle:publish.');
  });
});
