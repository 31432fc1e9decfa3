import type { Scenario } from './scenario';

export const URGENT_SCENARIOS: Scenario[] = [
  {
    name: 'urgent',
    async run({ app, captureState }) {
      await captureState('home');
      await app.press('home.urgentTitle');
      await captureState('situation');
      await app.press('situation.suicidal.title');
      await app.toggle('who.veteran');
      await captureState('who');
      await app.press('common.next');
      await captureState('results');
      await app.press('urgent.nearbyTitle');
      await captureState('nearby');
      await app.locationField.fill('Springfield');
      await captureState('suggestions');
      await app.locationField.fill('96813');
      await app.listingCards.first().waitFor();
      await captureState('state-line');
      await app.scrollToTop(app.listingCards.first());
      await captureState('listings');
      await app.openFirstListing();
      await captureState('listing-detail');
      await app.goBack();
      await app.getControl('Veterans Crisis Line').click();
      await captureState('line-detail');
      await app.press('contact.callAndPress', { number: '988', key: '1' });
      await captureState('call-fallback');
    },
  },
  {
    name: 'nearby',
    async run({ app, server, captureState }) {
      await app.openUrgentResults('panic');
      await captureState('panic');
      await app.press('urgent.nearbyTitle');
      await app.press('location.useDevice');
      await app.getText('location.errors.denied').waitFor();
      await captureState('location-denied');
      await app.page.context().grantPermissions(['geolocation']);
      await app.page.context().setGeolocation({ latitude: 39.739, longitude: -104.99 });
      await app.press('location.useDevice');
      await app.listingCards.first().waitFor();
      await captureState('device-location');
      await app.locationField.fill('00000');
      await captureState('unknown-zip');
      await app.locationField.fill('59501');
      await app.getText('urgent.emergencyRoom').waitFor();
      await captureState('empty');
      server.setMode('stopped');
      await app.locationField.fill('78701');
      await app.getText('search.unreachable').waitFor();
      await captureState('error');
      server.setMode('slow');
      await app.press('common.retry');
      await app.press('urgent.nearbyTitle');
      await captureState('loading');
      await app.page.context().setOffline(true);
      await app.locationField.fill('96813');
      await app.getText('search.offline').waitFor();
      await captureState('offline');
    },
  },
  {
    name: 'overdose',
    async run({ app, captureState }) {
      await app.press('home.urgentTitle');
      await app.press('situation.overdose.title');
      await captureState('who');
      await app.press('common.next');
      await captureState('self');
      await app.goBack();
      await app.press('situation.overdose.title');
      await app.toggle('who.other', 'radio');
      await app.press('common.next');
      await captureState('other');
      await app.locationField.fill('80202');
      await app.listingCards.first().waitFor();
      await captureState('nearby');
    },
  },
  {
    name: 'caregiver',
    async run({ app, captureState }) {
      // 3 a.m. Pacific Standard Time, when several lines are closed.
      await app.page.clock.setFixedTime(new Date().setUTCHours(11, 0));
      await app.press('home.urgentTitle');
      await app.press('situation.suicidal.title');
      await app.toggle('who.other', 'radio');
      await app.toggle('who.youth');
      await app.toggle('who.lgbtq');
      await app.press('common.next');
      await app.scrollToTop(app.page.getByTestId('line-card').nth(1));
      await captureState('lines');
      await app.press('whatHappens.title');
      await app.scrollToTop(app.getControl(app.translate('urgent.moreLines')));
      await captureState('guidance');
      await app.press('urgent.moreLines');
      await app.scrollToTop(app.page.getByTestId('line-card').last());
      await captureState('closed-line');
      await app.getControl('Trans Lifeline').click();
      await captureState('closed-line-detail');
    },
  },
];
