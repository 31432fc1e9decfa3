import { findLayoutFaults } from './layoutFaults';
import { startPreviewSession, VIEWPORTS } from '@/dev/browser/previewSession';
import { visitAllStates } from '@/dev/browser/scenarios';
import { LOCALES } from '@/domain/enums';

const ALL_STATES_TIMEOUT_MS = 600_000;

let session;
beforeAll(async () => {
  session = await startPreviewSession();
});
afterEach(() => session.closeApps());
afterAll(() => session.close());

/** Inspects each state at 200% and 100% font scale, switching while the app runs. */
async function collectFaults(options) {
  const faults = [];
  await visitAllStates(session, options, async (app, stateName) => {
    for (const fontScale of [2, 1]) {
      await app.setFontScale(fontScale);
      const stateFaults = await findLayoutFaults(app);
      faults.push(...stateFaults.map((fault) => `${stateName}, fontScale=${fontScale}: ${fault}`));
    }
  });
  return faults;
}

it.each(LOCALES)(
  'lays out every screen and state at 320x568 in %s',
  async (locale) => {
    expect(await collectFaults({ locale, viewport: VIEWPORTS.smallPhone })).toEqual([]);
  },
  ALL_STATES_TIMEOUT_MS,
);

it.each(['en', 'ar'])(
  'lays out every screen and state on a tablet in %s',
  async (locale) => {
    expect(await collectFaults({ locale, viewport: VIEWPORTS.tablet })).toEqual([]);
  },
  ALL_STATES_TIMEOUT_MS,
);

it('reports text that overflows its card', async () => {
  const app = await session.launchApp({ viewport: VIEWPORTS.smallPhone });
  await app.page.addStyleTag({ content: '[dir="auto"] { white-space: nowrap !important; }' });

  expect(await findLayoutFaults(app)).toContain('Overflow: Therapists, psychiatrists and clinics near you');
});
