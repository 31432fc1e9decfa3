import { screen } from '@testing-library/react-native';
import { I18nManager, StyleSheet } from 'react-native';
import { INTERPRETER_PHRASES } from '@/constants/languages';
import { loadLocaleModule } from '@/locales';
import { writeSavedItem } from '@/services/saved/savedItemStorage';
import { writeSetting } from '@/services/settingsStorage';
import {
  getButton,
  launchApp,
  pressButton,
  pressElement,
  pressOption,
  setUpApp,
  t,
} from '@/tests/support/app';
import { createSavedListing } from '@/tests/support/builders';
import { device } from '@/tests/support/device';
import { getCrisisBar, openCard, openUrgentResults } from '@/tests/support/flows';
import { getLayoutDirection } from '@/tests/support/layout';
import { setUpScriptedProxy } from '@/tests/support/scriptedProxy';
import { readStorage } from '@/tests/support/storage';

const SPANISH_SMS_PATTERN = /^sms:988[?&]body=AYUDA$/;
const SPANISH_CHAT_URL = 'https://chat.988lifeline.org/?lang=es';

setUpApp(setUpScriptedProxy());

async function launchInLocale(locale, path) {
  await writeSetting('uiLanguage', locale);
  await launchApp(path);
}

function expectHomeIn(locale) {
  expect(getButton(loadLocaleModule(locale).translation.home.urgentTitle)).toBeOnTheScreen();
}

async function expectSpanishAccess([callButton, textButton, chatButton]) {
  expect(callButton).toHaveAccessibleName(/9 8 8.*2/);
  for (const button of [callButton, textButton, chatButton]) await pressElement(button);

  expect(device.openUrl.mock.calls).toEqual([['tel:988'], [expect.stringMatching(SPANISH_SMS_PATTERN)]]);
  expect(device.openBrowser).toHaveBeenCalledWith(SPANISH_CHAT_URL);
}

describe('the locale', () => {
  it("follows the device's language list on the first launch, and is not stored", async () => {
    device.languageTags = ['fr-FR', 'ht-HT'];
    await launchApp();

    expectHomeIn('ht');
    expect(await readStorage()).toEqual({});
  });

  it('applies at once and is kept for the next launch', async () => {
    await launchApp('/language');
    expect(screen.getAllByRole('radio')).toHaveLength(10);
    await pressOption('radio', /^Tiếng Việt/);
    await pressButton(loadLocaleModule('vi').translation.common.back);
    expectHomeIn('vi');

    await launchApp();
    expectHomeIn('vi');
  });

  it('switches from Arabic to left-to-right English on an Arabic phone without a restart', async () => {
    const [allowRtl, forceRtl] = ['allowRTL', 'forceRTL'].map((name) => jest.spyOn(I18nManager, name));
    device.languageTags = ['ar-EG'];
    await launchApp('/language');
    expect(getLayoutDirection(screen.getByTestId('crisis-bar'))).toBe('rtl');

    await pressOption('radio', /^English/);
    expect(getLayoutDirection(getButton('Back'))).toBe('ltr');
    expect(allowRtl).toHaveBeenLastCalledWith(false);
    expect(forceRtl).toHaveBeenLastCalledWith(false);
  });
});

describe('in Arabic', () => {
  it('a number and an address are isolated on screen, and plain in links and the clipboard', async () => {
    const { snapshot } = createSavedListing();
    await writeSavedItem(createSavedListing());
    await launchInLocale('ar', '/saved');
    await openCard(`\u2066${snapshot.name}\u2069`);
    await pressButton(t('listing.copyAddress'));
    await pressButton(/8 0 8, 5 5 5, 0 1 0 0.*Sample Center/);

    expect(screen.getByText(`\u2066${snapshot.address}\u2069`)).toBeOnTheScreen();
    expect(screen.getAllByText('\u2066(808) 555-0100\u2069')).not.toHaveLength(0);
    expect(device.writeClipboard).toHaveBeenCalledWith(snapshot.address);
    expect(device.openUrl).toHaveBeenCalledWith('tel:+18085550100');
  });

  it('text aligns to the start edge and the Back icon is mirrored', async () => {
    await launchInLocale('ar', '/about');
    const transforms = getButton(t('common.back'))
      .findAllByType('View')
      .flatMap(({ props }) => StyleSheet.flatten(props.style)?.transform ?? []);

    expect(screen.getByText(t('common.back'))).toHaveStyle({ textAlign: 'left', writingDirection: 'rtl' });
    expect(transforms).toEqual([{ scaleX: -1 }]);
  });
});

describe('the crisis bar', () => {
  it('in Spanish says to press 2 and uses the Spanish keyword and chat page', async () => {
    await launchInLocale('es');

    expect(
      getCrisisBar().getByText(t('crisisBar.spanishCaption', { key: '2', keyword: 'AYUDA' })),
    ).toBeOnTheScreen();
    await expectSpanishAccess(getCrisisBar().getAllByRole('button'));
  });

  it.each(Object.keys(INTERPRETER_PHRASES))(
    'in %s says that interpreters are by phone only, and language help has the phrase to say',
    async (locale) => {
      await launchInLocale(locale, '/language-help');
      await pressElement(getCrisisBar().getAllByRole('button', { name: /9 8 8/ })[0]);

      const { interpreterCaption } = loadLocaleModule(locale).translation.crisisBar;
      expect(getCrisisBar().getByText(interpreterCaption)).toBeOnTheScreen();
      expect(device.openUrl).toHaveBeenCalledWith('tel:988');
      for (const { phrase, pronunciation } of INTERPRETER_PHRASES[locale]) {
        expect(screen.getByText(phrase, { exact: false })).toBeOnTheScreen();
        expect(screen.getByText(pronunciation, { exact: false })).toBeOnTheScreen();
      }
    },
  );
});

describe('language help', () => {
  beforeEach(() => {
    device.isConnected = false;
  });

  it('has a button for each Spanish channel', async () => {
    await launchApp('/language-help');

    await expectSpanishAccess([/press 2/, /AYUDA/, /^Chat.*Spanish/].map((name) => getButton(name)));
  });

  it("lets a caregiver choose another person's language", async () => {
    await launchApp('/language-help');
    expect(screen.getAllByText(/(Mandarin|Cantonese) interpreter, please/)).toHaveLength(2);

    await pressButton(/^Choose a language/);
    await pressOption('radio', /Korean$/);
    expect(screen.getByText(/Korean interpreter, please/)).toBeOnTheScreen();
  });

  it.each([
    ['Language', () => launchApp('/language')],
    ['the urgent results', () => openUrgentResults()],
    ['the 988 detail', () => launchApp('/lines/988-lifeline')],
  ])('is linked from %s and covers videophone and TTY', async (_screen, openScreen) => {
    await openScreen();
    await pressButton('Call 9 8 8 in your language');

    expect(screen.getByText(/dial 988 on a videophone/)).toBeOnTheScreen();
    expect(screen.getByText('TTY: dial 711, then 988')).toBeOnTheScreen();
  });
});

it('shows videophone and TTY access on the 988 detail', async () => {
  await launchApp('/lines/988-lifeline');

  expect(screen.getByText(/dial 988 on a videophone\.\s+TTY: dial 711, then 988/)).toBeOnTheScreen();
});
