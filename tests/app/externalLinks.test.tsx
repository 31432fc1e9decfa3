import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createLifeline, createLine } from '@/domain/lines/__fixtures__/bundle';
import { writeSavedItem } from '@/services/saved/savedItemStorage';
import {
  getAnnouncements,
  getButton,
  launchApp,
  pressButton,
  queryButton,
  setUpApp,
  t,
} from '@/tests/support/app';
import { createSavedListing } from '@/tests/support/builders';
import { device, setScreen, TABLET_SCREEN } from '@/tests/support/device';
import {
  expectWorkingCrisisBar,
  getCrisisBar,
  getFeedbackPanel,
  installLines,
  openCard,
} from '@/tests/support/flows';
import { setUpScriptedProxy } from '@/tests/support/scriptedProxy';

const ADDRESS = '12 A & B St #4, Hilo, HI';
const LINK_ERROR = new Error('No app can open the URL');

setUpApp(setUpScriptedProxy());

async function openLineDetail(overrides) {
  await installLines([createLifeline(), createLine(overrides)]);
  await launchApp('/lines/sample-line');
}

async function openListingDetail(overrides) {
  await writeSavedItem(createSavedListing({ address: ADDRESS, directionsAddress: ADDRESS, ...overrides }));
  await launchApp('/saved');
  await openCard('Sample Center');
}

describe('a call', () => {
  it.each([
    ['resolves', () => Promise.resolve(true)],
    ['rejects', () => Promise.reject(LINK_ERROR)],
    ['never settles', () => new Promise(() => undefined)],
  ])('shows the copyable number and can be repeated when openURL %s', async (_outcome, openUrl) => {
    device.openUrl.mockImplementation(openUrl);
    await launchApp();
    await pressButton('Call 9 8 8', getCrisisBar());
    await pressButton('Copy: 9 8 8', getFeedbackPanel());
    await pressButton('Call 9 8 8', getCrisisBar());

    expect(device.openUrl.mock.calls).toEqual([['tel:988'], ['tel:988']]);
    expect(device.writeClipboard).toHaveBeenCalledWith('988');
    expect(device.canOpenUrl).not.toHaveBeenCalled();
  });

  it('shows a menu key as text and does not dial it', async () => {
    await openLineDetail({ phone: '988', phoneMenuKey: '1' });
    await pressButton('Call 9 8 8, then press 1: sample-line');

    expect(device.openUrl).toHaveBeenCalledWith('tel:988');
    expect(getFeedbackPanel().getByText(/press 1\./)).toBeOnTheScreen();
  });

  it('shows an extension as text and does not dial it', async () => {
    await openListingDetail({ phoneExtension: '204' });
    await pressButton('Call 8 0 8, 5 5 5, 0 1 0 0, then ask for extension 204: Sample Center');

    expect(device.openUrl).toHaveBeenCalledWith('tel:+18085550100');
    expect(getFeedbackPanel().getByText(/extension 204\./)).toBeOnTheScreen();
  });
});

describe('a text message', () => {
  it("has its keyword in the platform's URL format and on screen", async () => {
    await openLineDetail({ sms: '741741', smsKeyword: 'HOME' });
    await pressButton('Text HOME to 7 4 1 7 4 1: sample-line');

    expect(device.openUrl).toHaveBeenCalledWith(
      Platform.select({ ios: 'sms:741741&body=HOME', android: 'sms:741741?body=HOME' }),
    );
    expect(screen.getByText('Text HOME to 741741')).toBeOnTheScreen();
  });

  it('falls back to the unchanged short code when the composer does not open', async () => {
    device.openUrl.mockRejectedValue(LINK_ERROR);
    await openLineDetail({ sms: '838255' });
    await pressButton('Text 8 3 8 2 5 5: sample-line');

    expect(device.openUrl).toHaveBeenCalledWith('sms:838255');
    expect(getFeedbackPanel().getByText('838255')).toBeOnTheScreen();
  });
});

it('shows the copyable address of a chat page that does not open', async () => {
  device.openBrowser.mockRejectedValue(LINK_ERROR);
  await launchApp();
  await pressButton('Chat with 9 8 8');
  await pressButton(/^Copy: /, getFeedbackPanel());

  expect(device.writeClipboard).toHaveBeenCalledWith('https://chat.988lifeline.org/');
  await expectWorkingCrisisBar();
});

describe('the listing detail', () => {
  it('opens directions to one encoded address', async () => {
    await openListingDetail();
    await pressButton('Directions: Sample Center');

    const prefix = Platform.select({ ios: 'https://maps.apple.com/?daddr=', android: 'geo:0,0?q=' });
    expect(device.openUrl).toHaveBeenCalledWith(`${prefix}12%20A%20%26%20B%20St%20%234%2C%20Hilo%2C%20HI`);
  });

  it('falls back to the copyable address when no maps app opens', async () => {
    device.openUrl.mockRejectedValue(LINK_ERROR);
    await openListingDetail();
    await pressButton('Directions: Sample Center');

    expect(getFeedbackPanel().getByText(ADDRESS)).toBeOnTheScreen();
  });

  it('has no Directions for a mobile-only team', async () => {
    await openListingDetail({ kind: 'mobileCrisis', directionsAddress: null });

    expect(screen.getByText(t('listing.notes.mobileOnly'))).toBeOnTheScreen();
    expect(queryButton(/^Directions/)).toBeNull();
  });

  it('copies the address and confirms it on screen and to the screen reader', async () => {
    await openListingDetail();
    await pressButton('Copy address');

    expect(device.writeClipboard).toHaveBeenCalledWith(ADDRESS);
    expect(getButton('Copied')).toBeOnTheScreen();
    expect(getAnnouncements()).toContain('Copied');
  });

  it('reports a failed copy', async () => {
    device.writeClipboard.mockResolvedValue(false);
    await openListingDetail();
    await pressButton('Copy address');

    expect(getFeedbackPanel().getByText(t('common.copyFailed'))).toBeOnTheScreen();
    expect(queryButton('Copied')).toBeNull();
  });

  it('shares the name, address and number only', async () => {
    await openListingDetail();
    await pressButton('Share');

    expect(device.share).toHaveBeenCalledWith({ message: `Sample Center\n${ADDRESS}\nCall (808) 555-0100` });
  });
});

describe('on a tablet', () => {
  beforeEach(() => setScreen(TABLET_SCREEN));

  it('the crisis bar adds the copyable number and keeps its buttons', async () => {
    await launchApp();
    await pressButton('Copy: 9 8 8', getCrisisBar());

    expect(device.writeClipboard).toHaveBeenCalledWith('988');
    await expectWorkingCrisisBar();
  });

  it('line and listing cards add their copyable numbers', async () => {
    await writeSavedItem(createSavedListing());
    await launchApp('/saved');
    expect(getButton('Copy: 8 0 8, 5 5 5, 0 1 0 0')).toBeOnTheScreen();

    await installLines([createLifeline(), createLine()]);
    await launchApp('/lines');
    expect(getButton('Copy: 1, 8 0 0, 5 5 5, 0 1 0 0')).toBeOnTheScreen();
  });
});
