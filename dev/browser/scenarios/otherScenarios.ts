import { MAX_NOTE_LENGTH } from '@/domain/savedItem';
import { addDays } from 'date-fns/addDays';
import type { Scenario } from './scenario';

export const OTHER_SCENARIOS: Scenario[] = [
  {
    name: 'saved',
    async run({ app, captureState }) {
      await app.press('saved.title');
      await captureState('empty');
      await app.press('line.allTitle');
      await app.getControl('988 Suicide & Crisis Lifeline').click();
      await captureState('lifeline-detail');
      await app.press('saved.save');
      await app.goBack(3);
      await app.openUrgentResults('cantCope');
      await app.locationField.fill('78701');
      await app.openFirstListing();
      await app.press('saved.save');
      await captureState('confirmation');
      await app.goBack(3);
      await app.press('saved.title');
      const noteField = app.page.getByRole('textbox').first();
      await noteField.fill('call Monday');
      await captureState('items');
      await noteField.fill('x'.repeat(MAX_NOTE_LENGTH + 1));
      await captureState('note-too-long');
      await app.goBack();
      await app.page.clock.setFixedTime(addDays(new Date(), 100));
      await app.press('saved.title');
      await captureState('stale');
      await app.press('saved.clearAll');
      await captureState('clear-all');
      await app.press('common.cancel');
      await app.press('saved.remove');
      await captureState('undo');
      await app.page.evaluate(() => localStorage.setItem('saved/unreadable', '{'));
      await app.page.reload();
      await app.getText('saved.someUnreadable').waitFor();
      await captureState('unreadable-item');
    },
  },
  {
    name: 'reference',
    async run({ app, captureState }) {
      await app.press('line.allTitle');
      await captureState('all-lines');
      await app.press('line.byState');
      await app.getControl('Connecticut').click();
      await captureState('lines-by-state');
      await app.goBack();
      await app.press('language.title');
      await captureState('language');
      await app.press('languageHelp.link');
      await captureState('language-help');
      await app.goBack(2);
      await app.press('about.title');
      await captureState('about');
      await app.scrollToTop(app.getText('about.sourcesTitle'));
      await captureState('about-sources');
    },
  },
  { name: 'not-found', route: '/no-such-page', run: ({ captureState }) => captureState('screen') },
  { name: 'removed-line', route: '/lines/no-such-line', run: ({ captureState }) => captureState('screen') },
  { name: 'crash', route: '/crash', run: ({ captureState }) => captureState('screen') },
];
