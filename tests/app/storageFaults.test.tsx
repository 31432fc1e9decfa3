import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import storageV1 from './__fixtures__/storageV1.json';
import { loadLocaleModule } from '@/locales';
import { writeSavedItem } from '@/services/saved/savedItemStorage';
import { readSetting } from '@/services/settingsStorage';
import {
  advanceTime,
  emitDeviceEvent,
  enterText,
  getHeading,
  launchApp,
  pressButton,
  pressOption,
  setUpApp,
  t,
} from '@/tests/support/app';
import { createSavedListing } from '@/tests/support/builders';
import { device } from '@/tests/support/device';
import { getCardNames, getFeedbackPanel } from '@/tests/support/flows';
import { setUpScriptedProxy } from '@/tests/support/scriptedProxy';
import {
  failStorage,
  hangStorage,
  READ_METHODS,
  readStorage,
  readStoredItems,
  restoreStorage,
  WRITE_METHODS,
} from '@/tests/support/storage';

const NOTE_LABEL = 'Private note: Sample Center';
const ITEM = createSavedListing({}, { note: 'call Monday' });

setUpApp(setUpScriptedProxy());

describe('when a write fails', () => {
  beforeEach(async () => {
    await writeSavedItem(ITEM);
    await launchApp('/saved');
  });

  it.each([
    ['Retry', () => pressButton('Retry')],
    ['backgrounding', () => emitDeviceEvent('appStateChange', 'background')],
  ])(
    'a note keeps its text across Back, shows an error and is stored on %s',
    async (_trigger, retryWrite) => {
      failStorage(WRITE_METHODS);
      await enterText(NOTE_LABEL, 'call Friday');
      await pressButton('Back');
      await pressButton('Saved');
      expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('call Friday');
      expect(screen.getByText(t('saved.noteWriteFailed'))).toBeOnTheScreen();

      restoreStorage();
      await retryWrite();
      expect(await readStoredItems()).toMatchObject([{ note: 'call Friday' }]);
      expect(screen.queryByText(t('saved.noteWriteFailed'))).toBeNull();
    },
  );

  it('Remove shows an error and keeps the item', async () => {
    failStorage(WRITE_METHODS);
    await pressButton('Remove: Sample Center');

    expect(getFeedbackPanel().getByText(t('saved.writeFailed'))).toBeOnTheScreen();
    expect(getCardNames('listing-card')).toEqual(['Sample Center']);
  });

  it('Undo can be retried, so the note is not lost', async () => {
    await pressButton('Remove: Sample Center');
    failStorage(WRITE_METHODS);
    await pressButton('Undo');
    restoreStorage();
    await pressButton('Retry', getFeedbackPanel());

    expect(await readStoredItems()).toEqual([ITEM]);
  });
});

it('applies a language that cannot be stored, and says so', async () => {
  await launchApp('/language');
  failStorage(WRITE_METHODS);
  await pressOption('radio', /^Español/);

  expect(screen.getByText(loadLocaleModule('es').translation.language.writeFailed)).toBeOnTheScreen();
});

describe('when a read fails', () => {
  beforeEach(() => writeSavedItem(ITEM));

  it('an unreadable item neither hides the others nor is erased', async () => {
    await AsyncStorage.setItem('saved/truncated', '{"formatVersion":1,"it');
    await launchApp('/saved');
    await enterText(NOTE_LABEL, 'call Friday');

    expect(screen.getByText(t('saved.someUnreadable'))).toBeOnTheScreen();
    expect(await readStorage()).toHaveProperty(['saved/truncated'], '{"formatVersion":1,"it');
  });

  it.each([
    ['rejects', failStorage],
    ['hangs', hangStorage],
  ])('Saved shows an error with a working Retry when storage %s', async (_fault, breakStorage) => {
    breakStorage(['getAllKeys']);
    await launchApp('/saved');
    await advanceTime(5000);
    expect(screen.getByText(t('saved.readFailed'))).toBeOnTheScreen();

    restoreStorage();
    await pressButton('Retry');
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('call Monday');
  });

  it('Save shows an error and writes nothing', async () => {
    failStorage(READ_METHODS);
    await launchApp('/lines/988-lifeline');
    await pressButton('Save');

    expect(getFeedbackPanel().getByText(t('saved.writeFailed'))).toBeOnTheScreen();
    expect(await readStoredItems()).toEqual([ITEM]);
  });
});

// Installed apps hold this data. Every later release must open it, so never edit the fixture.
it('opens the settings and saved items of stored format version 1', async () => {
  await AsyncStorage.multiSet(Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]));
  await launchApp('/saved');
  await pressButton(/8 0 8, 5 5 5, 0 1 0 0.*204/);

  expect(getHeading(loadLocaleModule('es').translation.saved.title)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Llamar el lunes 💛')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Oprimir 2')).toBeOnTheScreen();
  expect(getCardNames('line-card')).toHaveLength(1);
  expect(device.openUrl).toHaveBeenCalledWith('tel:+18085550100');
  expect(await readSetting('bundleVersion')).toBe(2);
});
