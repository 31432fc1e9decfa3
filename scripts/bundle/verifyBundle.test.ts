import { createContentDirectory } from './__fixtures__/contentDirectory';
import { verifyBundle } from './verifyBundle';

/** The sample line has three questions: its official page, phone number and hours. */
const CONFIRMATIONS = ['y', 'y', 'y'];

let directory;

/** Types `inputs` in order, then ends the input. Returns the questions that were asked. */
async function verify(inputs, { lineIds = ['sample-line'], now = directory.context.now } = {}) {
  const questions = [];
  const readInput = async (question) =>
    inputs[questions.push(question.replace(/\[.*/, '').trim()) - 1] ?? null;
  await verifyBundle({ ...directory.context, now }, { lineIds, readInput });
  return questions;
}

beforeEach(() => {
  directory = createContentDirectory();
});

afterEach(() => directory.remove());

describe('verifyBundle', () => {
  it('asks about the official page and each number, keyword and schedule', async () => {
    directory.editSampleLine({
      phoneMenuKey: '1',
      alternatePhones: ['+18085550101', '211'],
      tty: '711',
      sms: '55501',
      smsKeyword: 'HOME',
      chatUrl: 'https://example.org/chat',
      spanishAccess: { phoneMenuKey: '2', smsKeyword: 'HOLA', chatUrl: 'https://example.org/es' },
    });

    expect(await verify(Array(20).fill('y'))).toEqual([
      'Official page: https://example.org/',
      'Phone number: 1-800-555-0100',
      'Phone menu key: 1',
      'Other phone number: (808) 555-0101',
      'Other phone number: 211',
      'TTY number: 711',
      'Text number: 55501',
      'Text keyword: HOME',
      'Chat page: https://example.org/chat',
      'Spanish phone menu key: 2',
      'Spanish text keyword: HOLA',
      'Spanish chat page: https://example.org/es',
      'Hours for call: 24/7',
    ]);
  });

  it.each([[CONFIRMATIONS], [['YES', ' Y ', 'yes']]])('stamps a line after the inputs %j', async (inputs) => {
    await verify(inputs);

    expect(directory.readSampleLine()).toMatchObject({
      verificationStatus: 'verified',
      verifiedAt: '2027-06-01',
    });
  });

  it.each([[['y', 'n']], [['y', 's']], [['y', 'q']], [['y', 'y']], [['', '', '']], [['y', 'y', 'maybe']]])(
    'changes nothing after the inputs %j',
    async (inputs) => {
      const expectedText = directory.readText();

      await verify(inputs);

      expect(directory.readText()).toBe(expectedText);
    },
  );

  it('keeps the lines that were confirmed before quitting', async () => {
    await verify(['s', ...CONFIRMATIONS, 'q'], { lineIds: [] });

    const statuses = directory.readBundle().lines.map((line) => line.verificationStatus);
    expect(statuses).toEqual(['unverified', 'verified', 'unverified']);
  });

  it('marks a verified line as unverified when a detail no longer matches', async () => {
    await verify(CONFIRMATIONS);

    await verify(['y', 'n']);

    expect(directory.readSampleLine().verificationStatus).toBe('unverified');
  });

  it.each([
    ['skips a recently verified line', new Date(2027, 6, 1), 2],
    ['includes a line whose verification expired', new Date(2028, 0, 1), 3],
  ])('%s', async (_name, now, expectedLineCount) => {
    await verify(CONFIRMATIONS);

    expect(await verify(['s', 's', 's'], { lineIds: [], now })).toHaveLength(expectedLineCount);
  });

  it('includes a verified line whose number was edited', async () => {
    await verify(CONFIRMATIONS);
    directory.editSampleLine({ phone: '+18005550111' });

    expect(await verify(['s', 's', 'y'], { lineIds: [] })).toContain('Phone number: 1-800-555-0111');
  });

  it('keeps a number that was edited during the session, and leaves it unverified', async () => {
    const readInput = async () => {
      directory.editSampleLine({ phone: '+18005550111' });
      return 'y';
    };

    await verifyBundle(directory.context, { lineIds: ['sample-line'], readInput });

    expect(directory.readSampleLine()).toMatchObject({
      phone: '+18005550111',
      verificationStatus: 'unverified',
    });
  });

  it('rejects an unknown id', async () => {
    await expect(verify([], { lineIds: ['sample'] })).rejects.toThrow('no line has id "sample"');
  });
});
