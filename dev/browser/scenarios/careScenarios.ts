import type { Scenario } from './scenario';

export const CARE_SCENARIOS: Scenario[] = [
  {
    name: 'care',
    async run({ app, captureState }) {
      await app.press('home.careTitle');
      await app.press('common.next');
      await captureState('concern-required');
      await app.toggle('concerns.depression');
      await app.toggle('concerns.ptsd');
      await captureState('concern');
      await app.press('concern.nextWithCount', { total: 2 });
      await app.press('preferences.submit');
      await captureState('location-required');
      await app.locationField.fill('78701');
      await app.toggle('payments.medicaid');
      await captureState('preferences');
      await app.press('preferences.language');
      await captureState('language-options');
      await app.toggle('languages.es', 'radio');
      await app.scrollToTop(app.getText('preferences.providerType'));
      await captureState('provider-types');
      await app.press('preferences.submit');
      await app.listingCards.first().waitFor();
      await captureState('results');
      await app.openFirstListing();
      await captureState('listing-detail');
      await app.scrollToTop(app.getText('listing.questions.title'));
      await captureState('listing-questions');
      await app.goBack();
      await app.press('care.changeSearch');
      await captureState('change-search');
    },
  },
  {
    name: 'clinicians',
    async run({ app, server, captureState }) {
      await app.openCarePreferences('concerns.anxiety', '10001');
      await app.toggle('kinds.therapist');
      await app.toggle('kinds.clinic');
      await app.press('preferences.submit');
      await app.listingCards.first().waitFor();
      await captureState('results');
      await app.scrollToEnd('search.showMore');
      await captureState('show-more');
      server.setMode('stopped');
      await app.press('search.showMore');
      await app.scrollToEnd('common.retry');
      await captureState('next-page-error');
    },
  },
  {
    name: 'care-states',
    async run({ app, server, captureState }) {
      await app.openCarePreferences('concerns.eatingDisorders', '79843');
      await app.getControl(app.translate('listing.miles', { miles: 5 }), 'radio').click();
      await app.press('preferences.submit');
      await app.getText('care.emptyTitle').waitFor();
      await captureState('empty');
      server.setMode('slow');
      await app.press('care.expandRadius', { miles: 50 });
      await captureState('loading');

      async function searchAgain(locationQuery: string): Promise<void> {
        await app.press('care.changeSearch');
        await app.locationField.fill(locationQuery);
        await app.press('preferences.submit');
      }

      server.setMode('partial');
      await searchAgain('80202');
      await app.listingCards.first().waitFor();
      await captureState('partial');
      server.setMode('normal');
      await searchAgain('96799');
      await app.getText('care.emptyAtMaxDescription').waitFor();
      await captureState('empty-at-50-miles');
      server.setMode('stopped');
      await searchAgain('78701');
      await app.getText('search.unreachable').waitFor();
      await captureState('error');
      await app.page.context().setOffline(true);
      await app.getText('search.offline').waitFor();
      await captureState('offline');
    },
  },
];
