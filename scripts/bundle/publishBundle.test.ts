import { createContentDirectory } from './__fixtures__/contentDirectory';
import { checkBundle } from './checkBundle';
import { publishBundle } from './publishBundle';
import { verifyBundle } from './verifyBundle';

let directory;

function confirmAllLines() {
  return verifyBundle(directory.context, { lineIds: [], readInput: async () => 'y' });
}

beforeEach(() => {
  directory = createContentDirectory();
});

afterEach(() => directory.remove());

describe('publishBundle', () => {
  it('raises the version and sets publishedAt', async () => {
    await publishBundle(directory.context);

    expect(directory.readBundle()).toMatchObject({ version: 2, publishedAt: '2027-06-01' });
  });

  it('writes the new version to the manifest', async () => {
    await publishBundle(directory.context);

    expect(JSON.parse(directory.readText('manifest.json'))).toEqual({ version: 2 });
  });

  it('raises the version above the manifest after an earlier bundle file is restored', async () => {
    directory.writeText('{"version":7}', 'manifest.json');

    await publishBundle(directory.context);

    expect(directory.readBundle().version).toBe(8);
  });

  it('writes nothing when the bundle has a fault', async () => {
    directory.editSampleLine({ phone: '+18009312237' });
    const expectedText = directory.readText();

    await expect(publishBundle(directory.context)).rejects.toThrow('deny list');
    expect(directory.readText()).toBe(expectedText);
    expect(directory.readText('manifest.json')).toBe('{"version":1}');
  });

  it('publishes text without translations and records its keys', async () => {
    await publishBundle(directory.context);

    expect(JSON.parse(directory.readText('curation-state.json')).untranslatedKeys).toEqual([
      'sample.description',
    ]);
  });

  it('removes a byte order mark and CRLF line endings', async () => {
    directory.writeText(`\uFEFF${directory.readText().replaceAll('\n', '\r\n')}`);

    await publishBundle(directory.context);

    expect(directory.readText()).not.toMatch(/[\uFEFF\r]/);
  });

  it.each([
    { phone: '+18005550111' },
    { phoneMenuKey: '1' },
    { alternatePhones: ['211'] },
    { sms: '55501' },
    { chatUrl: 'https://example.org/chat' },
    { verifiedSourceUrl: 'https://example.com/' },
  ])('marks a verified line as unverified after the edit %j', async (overrides) => {
    await confirmAllLines();
    directory.editSampleLine(overrides);

    await publishBundle(directory.context);

    expect(directory.readSampleLine()).toMatchObject({ ...overrides, verificationStatus: 'unverified' });
  });

  it('keeps a line verified after an edit to its situations', async () => {
    await confirmAllLines();
    directory.editSampleLine({ situations: ['panic'] });

    await publishBundle(directory.context);

    expect(directory.readSampleLine().verificationStatus).toBe('verified');
  });
});

describe('the release gate after each line is verified on 2027-06-01', () => {
  function checkRelease(now) {
    return checkBundle({ ...directory.context, now }, { requireVerified: true });
  }

  beforeEach(confirmAllLines);

  it('fails before publishing', async () => {
    await expect(checkRelease(directory.context.now)).rejects.toThrow('Unpublished changes');
  });

  it('passes 180 days later', async () => {
    await publishBundle(directory.context);

    await expect(checkRelease(new Date(2027, 10, 28))).resolves.toBeUndefined();
  });

  it('fails 181 days later', async () => {
    await publishBundle(directory.context);

    await expect(checkRelease(new Date(2027, 10, 29))).rejects.toThrow('Verified more than 180 days ago');
  });

  it('fails when a number is edited', async () => {
    await publishBundle(directory.context);
    directory.editSampleLine({ phone: '+18005550111' });

    await expect(checkRelease(directory.context.now)).rejects.toThrow('sample-line, verificationStatus');
  });
});
