import { screen } from '@testing-library/react-native';
import { REFERRAL_LINE_ID } from '@/constants/hotlines';
import { createLifeline, createLine } from '@/domain/lines/__fixtures__/bundle';
import {
  getButton,
  getHeading,
  launchApp,
  pressButton,
  pressOption,
  setUpApp,
  t,
  waitForText,
  waitUntil,
} from '@/tests/support/app';
import { createListing } from '@/tests/support/builders';
import {
  getCardNames,
  getLocationField,
  installLines,
  openCard,
  openCarePreferences,
  searchCare,
  submitCareSearch,
  waitForListings,
} from '@/tests/support/flows';
import { respondWithPage, setUpScriptedProxy } from '@/tests/support/scriptedProxy';

const CLINIC = createListing({
  kind: 'clinic',
  services: ['outpatient', 'traumaProgram'],
  payments: ['medicaid', 'slidingFee'],
  languages: ['en', 'es'],
  restrictions: ['adultsOnly'],
  matchedConcerns: ['ptsd'],
  isConfirmedMatch: true,
});
const PRESCRIBER = createListing({
  id: 'npi-sample',
  source: 'register',
  name: 'Sample Prescriber',
  kind: 'psychiatrist',
  services: ['psychiatricNursePractitioner'],
  payments: [],
  distanceMi: 0.2,
  isDistanceApproximate: true,
  dataDate: '2019-03-01',
  sharedPhoneCount: 3,
});

const proxy = setUpScriptedProxy();
setUpApp(proxy);

function expectTexts(container, texts) {
  for (const text of texts) expect(container.getByText(text)).toBeOnTheScreen();
}

describe('the care steps', () => {
  it('require one of the 11 concerns', async () => {
    await launchApp('/care');
    await pressButton('Next');

    expect(screen.getByText('Choose at least one to continue.')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(11);
  });

  it('require a provider type', async () => {
    await openCarePreferences();
    for (const name of [/^Therapist/, /^Psychiatrist/, /^Clinic/]) await pressOption('checkbox', name);
    await submitCareSearch();

    expect(screen.getByText('Choose at least one type of provider.')).toBeOnTheScreen();
    expect(proxy.searches).toEqual([]);
  });

  it('send and summarize each preference', async () => {
    await openCarePreferences('ptsd');
    await pressOption('radio', '10 mi');
    await pressOption('checkbox', 'Medicaid');
    await pressOption('checkbox', /^Psychiatrist/);
    await pressButton(/^Language of service/);
    await pressOption('radio', 'American Sign Language');
    await pressOption('checkbox', 'For someone under 18');
    await submitCareSearch();
    await waitForListings();

    expect(proxy.searches[0].body).toMatchObject({
      path: 'care',
      concerns: ['ptsd'],
      radiusMi: 10,
      payments: ['medicaid'],
      providerTypes: ['therapist', 'clinic'],
      language: 'asl',
      flags: ['minor'],
    });
    expectTexts(screen, [
      'PTSD or trauma · Within 10 miles · Therapist · Clinic · Medicaid · American Sign Language · For someone under 18',
    ]);
  });
});

describe('the care results', () => {
  beforeEach(() => {
    proxy.respond = respondWithPage([CLINIC, PRESCRIBER]);
  });

  it('say what each source confirms and what it does not know', async () => {
    await searchCare('ptsd');
    const [clinicCard, prescriberCard] = await waitForListings();

    expectTexts(clinicCard, ['Clinic', '1.2 mi', 'Lists a trauma program', 'Adults only', 'Sliding fee']);
    expectTexts(screen, [t('care.moreOptions')]);
    expectTexts(prescriberCard, [
      'Psychiatric nurse practitioner',
      'about 1 mi',
      'Payment: ask the office',
      'General mental health provider',
      t('listing.notes.outdatedRecord'),
      'Other listings with this phone number: 3',
      'Source: NPI Registry · Updated Mar 1, 2019',
    ]);
  });

  it('mark a listing without coordinates and one in another state', async () => {
    proxy.respond = respondWithPage([{ ...CLINIC, distanceMi: null, stateCode: 'CA' }]);
    await searchCare();
    const [card] = await waitForListings();

    expectTexts(card, ['distance unknown', t('listing.notes.otherState')]);
  });

  it('open a detail screen with every field, and are kept behind it', async () => {
    await searchCare();
    await waitForListings();
    await openCard(CLINIC.name);
    expectTexts(screen, [
      'Clinic',
      '1.2 mi',
      CLINIC.address,
      '(808) 555-0100',
      /Outpatient care\W+Trauma program/,
      'Medicaid · Sliding fee',
      'English · Spanish',
      'Source: FindTreatment.gov · Retrieved Jan 15, 2025',
      'What to ask when you call',
      t('listing.disclaimer'),
    ]);

    await pressButton('Back');
    expect(getCardNames('listing-card')).toEqual([CLINIC.name, PRESCRIBER.name]);
    expect(proxy.searches).toHaveLength(1);
  });

  it('link the helpline of a concern', async () => {
    await installLines([createLifeline(), createLine({ concerns: ['grief'] })]);
    await searchCare('grief');
    await waitForListings();
    await pressButton(/^sample-line\. Helpline/);

    expect(getHeading('sample-line')).toBeOnTheScreen();
  });

  it('offer fewer filters and the referral line when empty at 50 miles', async () => {
    proxy.respond = respondWithPage([]);
    await installLines([createLifeline(), createLine({ id: REFERRAL_LINE_ID })]);
    await openCarePreferences();
    await pressOption('radio', '50 mi');
    await pressOption('checkbox', 'Medicare');
    await submitCareSearch();
    await waitForText('No matches in this radius');
    expect(getCardNames('line-card')).toEqual([REFERRAL_LINE_ID]);

    await pressButton(t('care.removeFilters'));
    await waitUntil(() => proxy.searches.length === 2);
    expect(proxy.searches[1].body).toMatchObject({ payments: [], radiusMi: 50 });
  });
});

describe('Change my search', () => {
  beforeEach(async () => {
    await searchCare();
    await waitForListings();
    await pressButton('Change my search');
  });

  it('starts from the current criteria, which have the defaults', () => {
    expect(getLocationField()).toHaveDisplayValue('Honolulu, HI 96813');
    expect(getButton(/Anxiety$/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '25 mi' })).toBeChecked();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });

  it('discards its changes on Back', async () => {
    await pressOption('radio', '5 mi');
    await pressButton('Back');

    expectTexts(screen, ['Anxiety · Within 25 miles', 'Sample Center']);
    expect(proxy.searches).toHaveLength(1);
  });

  it('shows the new results in a new list, which starts at the top', async () => {
    const previousTitle = screen.getByText(/^Care near/, { includeHiddenElements: true });
    await pressOption('radio', '5 mi');
    await pressButton('Find care');
    await waitForListings();

    expect(proxy.searches[1].body).toMatchObject({ concerns: ['anxiety'], radiusMi: 5, page: 1 });
    expect(screen.getByText(/^Care near/) === previousTitle).toBe(false);
  });
});
