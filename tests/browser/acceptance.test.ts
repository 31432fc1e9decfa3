import directoryBundle from '@/content/directory-bundle.json';
import { startPreviewSession, VIEWPORTS } from '@/dev/browser/previewSession';
import { translation as arabicTranslation } from '@/locales/ar';

const HAWAII_LINE_NAME = 'Hawaiʻi CARES 988';

let session;
beforeAll(async () => {
  session = await startPreviewSession();
});
afterEach(() => session.closeApps());
afterAll(() => session.close());

async function expectVisible(locator) {
  await locator.waitFor();
  expect(await locator.isVisible()).toBe(true);
}

async function searchCare(app, locationQuery) {
  await app.openCarePreferences('concerns.depression', locationQuery);
  await app.press('preferences.submit');
}

async function relaunchApp(app) {
  await app.page.goto(session.server.url);
}

it('Acceptance check 01: shows crisis lines and the offline notice with no connection', async () => {
  const app = await session.launchApp({ offline: true });
  await app.openUrgentResults('overdose');

  await expectVisible(app.getControl('Poison Help'));
  await expectVisible(app.page.getByText('Nearby search needs a connection.'));
});

it('Acceptance check 02: opens an SMS to 988 from the preferences step', async () => {
  const app = await session.launchApp();
  await app.openCarePreferences('concerns.anxiety', '');
  await app.press('contact.textNumber', { number: '988' });

  expect(await app.page.getByTestId('external-target').textContent()).toBe('sms:988');
});

it.each([
  ['96813', 1],
  ['78701', 0],
])('Acceptance check 03: for ZIP %s lists the Hawaii line %d times', async (zip, expectedCount) => {
  const app = await session.launchApp();
  await app.openUrgentResults('suicidal');
  await app.locationField.fill(zip);
  await app.listingCards.first().waitFor();

  expect(await app.page.getByText(HAWAII_LINE_NAME).count()).toBe(expectedCount);
});

it('Acceptance check 04: sends the criteria in a POST body and in no URL', async () => {
  const app = await session.launchApp();
  const requestPromise = app.page.waitForRequest((request) => request.method() === 'POST');
  await searchCare(app, '78701');
  const request = await requestPromise;

  expect(request.postDataJSON().concerns).toEqual(['depression']);
  expect(request.url()).toBe(`${session.server.url}/search`);
  expect(app.page.url()).toBe(`${session.server.url}/care/results`);
});

it('Acceptance check 05: offers the manual field when location is denied', async () => {
  const app = await session.launchApp();
  await app.openUrgentResults('panic');
  await app.press('location.useDevice');

  await expectVisible(app.page.getByText('Location off — enter a ZIP or city.'));
  await expectVisible(app.locationField);
});

it('Acceptance check 06: reruns an empty search at 50 miles', async () => {
  const app = await session.launchApp();
  await app.openCarePreferences('concerns.eatingDisorders', '79843');
  await app.getControl('5 mi', 'radio').click();
  await app.press('preferences.submit');
  await app.page.getByText('No matches in this radius').waitFor();
  await app.getControl('Widen to 50 miles').click();

  await expectVisible(app.listingCards.first());
  expect(session.server.requests.at(-1).body.radiusMi).toBe(50);
});

it('Acceptance check 07: shows a source and a date on every card', async () => {
  const app = await session.launchApp({ viewport: { ...VIEWPORTS.phone, height: 9000 } });
  await searchCare(app, '78701');
  await app.listingCards.nth(19).waitFor();

  const sourcePattern = /Source: (FindTreatment\.gov · Retrieved|NPI Registry · Updated) \w{3} \d+, \d{4}/;
  expect(await app.listingCards.allTextContents()).toEqual(
    Array(20).fill(expect.stringMatching(sourcePattern)),
  );
});

it('Acceptance check 08: saves, annotates, edits and removes a listing', async () => {
  const app = await session.launchApp();
  await searchCare(app, '78701');
  await app.openFirstListing();
  await app.press('saved.save');
  await app.goBack(3);
  await app.press('saved.title');
  const noteField = app.page.getByRole('textbox');
  await noteField.fill('call Monday');
  await noteField.fill('call Tuesday');
  await relaunchApp(app);
  await app.press('saved.title');
  expect(await noteField.inputValue()).toBe('call Tuesday');

  await app.press('saved.remove');
  await expectVisible(app.page.getByText('Nothing saved yet.'));
});

it('Acceptance check 09: moves Back to the top right in Arabic', async () => {
  const app = await session.launchApp();
  await app.press('language.title');
  await app.getControl('العربية', 'radio').click();
  const backButton = app.getControl(arabicTranslation.common.back);
  const { x, y } = await backButton.boundingBox();

  expect(x).toBeGreaterThan(VIEWPORTS.phone.width * 0.7);
  expect(y).toBeLessThan(VIEWPORTS.phone.height * 0.1);
});

it('Acceptance check 10: prefills nothing after a relaunch', async () => {
  const app = await session.launchApp();
  await searchCare(app, '78701');
  await app.listingCards.first().waitFor();
  await app.page.reload();
  await app.getText('concern.title').waitFor();
  expect(await app.page.getByRole('checkbox', { checked: true }).count()).toBe(0);

  await app.toggle('concerns.grief');
  await app.press('common.next');
  expect(await app.locationField.inputValue()).toBe('');
});

it.each(['stopped', 'slow'])(
  'Acceptance check 11: shows the error and Retry when the proxy is %s',
  async (mode) => {
    const app = await session.launchApp();
    session.server.setMode(mode);
    await searchCare(app, '78701');

    await expectVisible(app.page.getByText("Couldn't reach the directory. Try again."));
    await expectVisible(app.getControl('Retry'));
  },
);

it('Acceptance check 12: keeps the previous bundle when the download is malformed', async () => {
  const previousVersion = new RegExp(`Crisis lines version ${directoryBundle.version + 1} `);
  session.server.setMode('newerBundle');
  const app = await session.launchApp({ route: '/about' });
  await app.page.getByText(previousVersion).waitFor();

  session.server.setMode('malformedBundle');
  const downloadPromise = app.page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('directory-bundle.json'),
  );
  await app.page.reload();
  await downloadPromise;
  await expectVisible(app.page.getByText(previousVersion));

  await app.goBack();
  await app.press('line.allTitle');
  await expectVisible(app.getControl('988 Suicide & Crisis Lifeline'));
});
