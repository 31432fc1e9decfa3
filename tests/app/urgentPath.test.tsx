import { screen, within } from '@testing-library/react-native';
import { createLifeline, createLine } from '@/domain/lines/__fixtures__/bundle';
import {
  advanceTime,
  getButton,
  getHeading,
  launchApp,
  pressButton,
  pressElement,
  queryButton,
  setConnected,
  setUpApp,
  t,
} from '@/tests/support/app';
import { device } from '@/tests/support/device';
import {
  enterLocation,
  getCardNames,
  HONOLULU_ZIP,
  installLines,
  openCard,
  openUrgentResults,
} from '@/tests/support/flows';
import { setUpScriptedProxy } from '@/tests/support/scriptedProxy';

const LINES = [
  createLifeline(),
  createLine({ id: 'general' }),
  createLine({ id: 'peer', category: 'peer', eligibilityKey: 'sample.eligibility' }),
  createLine({ id: 'information', category: 'information' }),
  createLine({ id: 'veteran', audiences: ['veteran'] }),
  createLine({ id: 'poison', category: 'poison', situations: ['overdose'] }),
  createLine({ id: 'hawaii', states: ['HI'] }),
];

setUpApp(setUpScriptedProxy());

describe('the urgent results', () => {
  beforeEach(() => installLines(LINES));

  it('show three lines, and the rest under More lines', async () => {
    await openUrgentResults();
    expect(getCardNames('line-card')).toEqual(['988-lifeline', 'general', 'peer']);

    await pressButton('More lines');
    expect(getCardNames('line-card')).toEqual(['988-lifeline', 'general', 'peer', 'information']);
  });

  it("put the line for the user's audience directly after 988", async () => {
    await openUrgentResults({ flags: ['veteran'] });

    expect(getCardNames('line-card')).toEqual(['988-lifeline', 'veteran', 'general']);
  });

  it("show a card's number, category, eligibility, status and source", async () => {
    await openUrgentResults();
    const card = within(screen.getAllByTestId('line-card')[2]);

    for (const text of ['Call 1-800-555-0100', 'Peer support', 'For sample callers.', 'Open 24/7']) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
    expect(card.getByText('Source: public listings · Compiled Jan 11, 2027')).toBeOnTheScreen();
  });

  it('show a state line offline', async () => {
    await openUrgentResults();
    await setConnected(false);
    await enterLocation(HONOLULU_ZIP);

    expect(getCardNames('line-card')).toContain('hawaii');
  });

  it.each([
    ['suicidal', 'injury'],
    ['selfHarm', 'injury'],
    ['cantCope', 'injury'],
    ['panic', 'panic'],
  ])('for %s have a Call 911 row worded for %s', async (situation, reason) => {
    await openUrgentResults({ situation });
    expect(screen.getByText(t(`emergency.${reason}.title`))).toBeOnTheScreen();

    await pressButton('Call 9 1 1');
    expect(device.openUrl).toHaveBeenCalledWith('tel:911');
  });

  it('guide a caregiver and name the source', async () => {
    await openUrgentResults({ forWhom: 'other' });

    expect(screen.getByText(t('caregiver.suicide.ask'))).toBeOnTheScreen();
    expect(screen.getByText(t('caregiver.source'))).toBeOnTheScreen();
  });

  it('explain in line what happens on a call', async () => {
    await openUrgentResults();
    await pressButton('What happens when I call?');

    expect(screen.getByText(t('whatHappens.emergencyServices'))).toBeOnTheScreen();
    expect(screen.queryByText(t('caregiver.title'))).toBeNull();
  });
});

describe('an overdose', () => {
  beforeEach(() => installLines(LINES));

  it('offers Call 911 on the who step', async () => {
    await launchApp('/urgent');
    await pressButton('Possible overdose');
    await pressButton('Call 9 1 1');

    expect(device.openUrl).toHaveBeenCalledWith('tel:911');
  });

  it('opens with 911, then Poison Help, then 988, and warns about nearby listings', async () => {
    await openUrgentResults({ situation: 'overdose' });

    expect(screen.getAllByRole('button')[1]).toBe(getButton('Call 9 1 1'));
    expect(screen.getByText(t('overdose.self.getCompany'))).toBeOnTheScreen();
    expect(getCardNames('line-card')).toEqual(['poison', '988-lifeline']);
    expect(screen.getByText('These places may not treat an overdose.')).toBeOnTheScreen();
    expect(queryButton('Nearby today')).toBeNull();
  });

  it("gives a caregiver the bystander's steps", async () => {
    await openUrgentResults({ situation: 'overdose', forWhom: 'other' });

    expect(screen.getByText(t('overdose.other.position'))).toBeOnTheScreen();
    expect(screen.queryByText(t('overdose.self.getCompany'))).toBeNull();
  });
});

describe('a line with opening hours', () => {
  // Wednesday, 9:00 to 10:00 in Honolulu.
  const OPENING_TIME = new Date('2027-01-13T19:00:00Z');
  const call = {
    timeZone: 'Pacific/Honolulu',
    intervals: [{ days: ['wed'], opens: '09:00', closes: '10:00' }],
  };

  function installScheduledLine(timeZone = call.timeZone) {
    const schedules = { call: { ...call, timeZone }, text: null, chat: null };
    return installLines([createLifeline(), createLine({ schedules })]);
  }

  it("shows the next opening in the device's time, and opens without a reload", async () => {
    const localTime = OPENING_TIME.toLocaleTimeString('en-US', { timeStyle: 'short' }).replace(/\s/, ' ');
    jest.setSystemTime(OPENING_TIME.getTime() - 10_000);
    await installScheduledLine();
    await launchApp('/lines/sample-line');
    expect(
      screen.getByText(new RegExp(`^Closed · opens (today|tomorrow) at ${localTime}$`)),
    ).toBeOnTheScreen();

    await advanceTime(30_000);
    expect(screen.getByText('Open now')).toBeOnTheScreen();
  });

  it('keeps its written hours and Call button when the time zone calculation throws', async () => {
    await installScheduledLine('America/Anchorage');
    const createFormatter = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('Unsupported time zone');
    });
    await launchApp('/lines');
    createFormatter.mockRestore();

    expect(screen.getByText('Call: Wed 9:00 AM–10:00 AM (Alaska Time)')).toBeOnTheScreen();
    expect(getButton('Call 1, 8 0 0, 5 5 5, 0 1 0 0: sample-line')).toBeOnTheScreen();
  });
});

describe('All crisis lines', () => {
  it("lists every national line offline, and a state's lines by state", async () => {
    const nationalIds = LINES.filter(({ states }) => states.length === 0).map(({ id }) => id);
    device.isConnected = false;
    await installLines(LINES);
    await launchApp();
    await pressButton('All crisis lines');
    expect(getCardNames('line-card')).toEqual(nationalIds);

    await pressButton('By state');
    await pressButton('Hawaii');
    expect(getCardNames('line-card')).toEqual(['hawaii', ...nationalIds]);
  });
});

describe('the crisis line detail', () => {
  it('says that no person has confirmed an unverified line, and links its official page', async () => {
    await installLines(LINES);
    await openUrgentResults();
    await openCard('peer');
    await pressElement(screen.getByRole('link', { name: 'Official website' }));

    expect(getHeading('peer')).toBeOnTheScreen();
    expect(screen.getByText(/Not yet confirmed by a person/)).toBeOnTheScreen();
    expect(device.openBrowser).toHaveBeenCalledWith('https://example.org/');
  });

  it('shows the domain and date of a verified line', async () => {
    await installLines([createLifeline({ verificationStatus: 'verified' })]);
    await launchApp('/lines/988-lifeline');

    expect(screen.getByText('Source: example.org · Last verified Jan 11, 2027')).toBeOnTheScreen();
  });
});
