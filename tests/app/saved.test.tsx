import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { createLifeline, createLine } from '@/domain/lines/__fixtures__/bundle';
import { writeSavedItem } from '@/services/saved/savedItemStorage';
import {
  advanceTime,
  enterText,
  getAnnouncements,
  getButton,
  launchApp,
  pressButton,
  queryButton,
  runAction,
  setUpApp,
  t,
} from '@/tests/support/app';
import { createSavedListing, START_TIME } from '@/tests/support/builders';
import { device } from '@/tests/support/device';
import { getCardNames, installLines, openCard } from '@/tests/support/flows';
import { setUpScriptedProxy } from '@/tests/support/scriptedProxy';
import { readStoredItems } from '@/tests/support/storage';

const NOTE_LABEL = 'Private note: Sample Center';
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

setUpApp(setUpScriptedProxy());

async function openSaved(items = [createSavedListing({}, { note: 'call Monday' })]) {
  await Promise.all(items.map(writeSavedItem));
  await launchApp('/saved');
}

describe('a saved line', () => {
  beforeEach(async () => {
    await installLines([createLifeline(), createLine()]);
    await launchApp('/lines/sample-line');
    await pressButton('Save');
  });

  it('is one item after a double tap, and is confirmed', async () => {
    await pressButton('Remove from Saved');

    expect(await readStoredItems()).toMatchObject([{ refType: 'line', snapshot: { id: 'sample-line' } }]);
    expect(screen.getByText('Added to Saved')).toBeOnTheScreen();
    expect(getAnnouncements()).toContain('Added to Saved');
  });

  it('dials the number of the active bundle', async () => {
    await installLines([createLifeline(), createLine({ phone: '+18005550199' })]);
    await launchApp('/saved');
    await pressButton(/^Call .*: sample-line$/);

    expect(device.openUrl).toHaveBeenCalledWith('tel:+18005550199');
  });

  it('offers 988 instead of its number after a bundle removes it', async () => {
    await installLines([createLifeline()]);
    await launchApp('/saved');

    expect(screen.getByText('This line is no longer listed')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Call 9 8 8' })).toHaveLength(2);
    expect(screen.queryByText(/555-0100/)).toBeNull();
    expect(screen.getByLabelText('Private note: sample-line')).toBeOnTheScreen();
  });
});

describe('a saved listing', () => {
  it('opens and dials offline', async () => {
    device.isConnected = false;
    await openSaved();
    await openCard('Sample Center');
    await pressButton(/^Call .*: Sample Center$/);

    expect(device.openUrl).toHaveBeenCalledWith('tel:+18085550100');
  });

  it('says that details may have changed after 90 days', async () => {
    await openSaved(
      [89, 91].map((dayCount) =>
        createSavedListing(
          { id: `loc-${dayCount}` },
          { savedAt: subDays(START_TIME, dayCount).toISOString() },
        ),
      ),
    );

    const [newerCard, olderCard] = screen.getAllByTestId('listing-card');
    expect(newerCard).not.toHaveTextContent(/Details may have changed/);
    expect(olderCard).toHaveTextContent(/Details may have changed/);
  });

  it('is removed from its detail screen, and regains its note when saved again', async () => {
    await openSaved();
    await openCard('Sample Center');
    await pressButton('Remove from Saved');
    expect(await readStoredItems()).toEqual([]);

    await advanceTime(1000);
    await pressButton('Save');
    expect(await readStoredItems()).toMatchObject([{ note: 'call Monday' }]);
  });

  it('is not removed by the second tap of a double tap on the card above it', async () => {
    await openSaved(['First', 'Second'].map((name) => createSavedListing({ id: name, name })));
    await pressButton('Remove: First');
    await pressButton('Remove: Second');

    expect(getCardNames('listing-card')).toEqual(['Second']);
  });

  it('is restored with its latest note by Undo', async () => {
    await openSaved();
    await enterText(NOTE_LABEL, 'call Friday');
    await pressButton('Remove: Sample Center');
    await pressButton('Undo');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('call Friday');
    expect(await readStoredItems()).toMatchObject([{ note: 'call Friday' }]);
  });
});

describe('a note', () => {
  it('survives rapid edits, Back and a force-quit', async () => {
    await openSaved();
    const [field, backButton] = [screen.getByLabelText(NOTE_LABEL), getButton('Back')];
    await runAction(() => {
      for (const note of ['اتصل', 'اتصل 月', 'اتصل 月曜']) fireEvent.changeText(field, note);
      fireEvent.press(backButton);
    });
    await launchApp('/saved');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('اتصل 月曜');
  });

  it('holds 500 characters, counting an emoji as one', async () => {
    await openSaved();
    await enterText(NOTE_LABEL, FAMILY_EMOJI.repeat(500));
    expect(screen.getByText(/^500 of 500/)).toBeOnTheScreen();

    await enterText(NOTE_LABEL, FAMILY_EMOJI.repeat(501));
    expect(screen.getByText(t('saved.noteTooLong', { limit: 500 }))).toBeOnTheScreen();
    expect(await readStoredItems()).toMatchObject([{ note: FAMILY_EMOJI.repeat(500) }]);
  });
});

describe('Clear all', () => {
  beforeEach(async () => {
    await openSaved();
    await pressButton('Clear all');
  });

  it('removes nothing when cancelled', async () => {
    await pressButton('Cancel');

    expect(getCardNames('listing-card')).toEqual(['Sample Center']);
    expect(queryButton(t('saved.clearAllConfirm'))).toBeNull();
  });

  it('removes every item when confirmed', async () => {
    await pressButton(t('saved.clearAllConfirm'));

    expect(screen.getByText('Nothing saved yet.')).toBeOnTheScreen();
    expect(await readStoredItems()).toEqual([]);
  });
});
