import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getAnnouncements,
  getButton,
  pressButton,
  runAction,
  setUpApp,
  t,
  waitUntil,
} from '@/tests/support/app';
import { device, HONOLULU_COORDINATES } from '@/tests/support/device';
import {
  enterLocation,
  getCardNames,
  getLocationField,
  openCarePreferences,
  openUrgentResults,
  submitCareSearch,
  waitForListings,
} from '@/tests/support/flows';
import { setUpScriptedProxy } from '@/tests/support/scriptedProxy';

const proxy = setUpScriptedProxy();
setUpApp(proxy);

function expectLocationError(error) {
  expect(screen.getByText(t(`location.errors.${error}`))).toBeOnTheScreen();
  expect(getAnnouncements()).toContain(t(`location.errors.${error}`));
  expect(proxy.searches).toEqual([]);
}

/** Makes the position request stay pending, and returns a function that resolves it. */
function deferPosition() {
  let resolvePosition;
  device.getPosition.mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
  return () => runAction(() => resolvePosition({ coords: HONOLULU_COORDINATES }));
}

describe("the device's location", () => {
  it('is requested only on a tap, and is sent rounded to 3 decimals', async () => {
    await openUrgentResults();
    expect(device.requestLocationPermission).not.toHaveBeenCalled();

    await pressButton('Use my location');
    await waitForListings();
    expect(proxy.searches[0].body).toEqual({
      path: 'urgent',
      situations: ['suicidal'],
      forWhom: 'self',
      flags: [],
      lat: 21.307,
      lon: -157.858,
      radiusMi: 50,
      page: 1,
    });
  });

  it('works with an approximate, one-time permission', async () => {
    device.requestLocationPermission.mockResolvedValue({
      granted: true,
      android: { accuracy: 'coarse' },
      ios: { accuracy: 'reduced' },
    });
    await openCarePreferences();
    await pressButton('Use my location');
    await pressButton('Find care');
    await waitForListings();

    expect(screen.getByText('Care near you')).toBeOnTheScreen();
    expect(device.requestLocationPermission).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['denied', 'location services are off', () => device.hasLocationServices.mockResolvedValue(false)],
    ['unavailable', 'the request rejects', () => device.getPosition.mockRejectedValue(new Error('No fix'))],
  ])('shows the %s message when %s', async (error, _condition, arrangeDevice) => {
    arrangeDevice();
    await openCarePreferences();
    await pressButton('Use my location');

    expectLocationError(error);
  });

  it('keeps the national lines for a position outside the US', async () => {
    device.getPosition.mockResolvedValue({ coords: { latitude: 48.857, longitude: 2.352 } });
    await openUrgentResults();
    const lineNames = getCardNames('line-card');
    await pressButton('Use my location');

    expectLocationError('outsideCoverage');
    expect(getCardNames('line-card')).toEqual(lineNames);
  });

  it('times out after 8 s', async () => {
    deferPosition();
    await openCarePreferences();
    await pressButton('Use my location');
    await advanceTime(7900);
    expect(getButton(t('location.locating'))).toBeOnTheScreen();

    await advanceTime(100);
    expectLocationError('unavailable');
  });

  it('does not replace typed input when it arrives late', async () => {
    const resolvePosition = deferPosition();
    await openCarePreferences();
    await pressButton('Use my location');
    await enterLocation('78701');
    await resolvePosition();
    await pressButton('Find care');
    await waitForListings();

    expect(screen.getByText(/^Care near Austin, TX/)).toBeOnTheScreen();
  });

  it('is discarded when it arrives after the user left the step', async () => {
    const resolvePosition = deferPosition();
    await openCarePreferences();
    await pressButton('Use my location');
    await pressButton('Back');
    await resolvePosition();
    await pressButton(/^Next/);

    expect(getButton('Use my location')).toBeOnTheScreen();
  });
});

describe('a typed location', () => {
  it.each([
    ['00000', 'unknownZip'],
    ['zzzz', 'unknownCity'],
    ['', 'missing'],
    ['Springfield', 'ambiguous'],
    ['Austin TX 96813', 'ambiguous'],
  ])('"%s" stays in the field with the %s message', async (locationQuery, error) => {
    await openCarePreferences();
    await submitCareSearch(locationQuery);

    expectLocationError(error);
    expect(getLocationField()).toHaveDisplayValue(locationQuery);
  });

  it('is searched once the user chooses a suggestion', async () => {
    await openUrgentResults();
    await enterLocation('Springfield');
    expect(getAnnouncements()).toContain('Suggestions: 5');

    await pressButton('Springfield, IL');
    await waitUntil(() => proxy.searches.length > 0);
    expect(proxy.searches.map(({ body }) => Math.round(body.lon))).toEqual([-90]);
  });

  it("takes the only suggestion on the keyboard's search key", async () => {
    await openCarePreferences();
    await enterLocation('hilo hi');
    await runAction(() => fireEvent(getLocationField(), 'submitEditing'));

    expect(getLocationField()).toHaveDisplayValue('Hilo, HI');
  });

  it('removes its listings when it is cleared', async () => {
    await openUrgentResults();
    await enterLocation('٩٦٨١٣');
    await waitForListings();
    await pressButton('Clear ZIP code or city');

    expect(getCardNames('listing-card')).toEqual([]);
    expect(getButton('Use my location')).toBeOnTheScreen();
  });
});
