import { accents, colors, getAccentTint, textColors } from './colors';

const ACCENT_NAMES = Object.keys(accents);
const TEXT_RATIO = 4.5;
const BODY_TEXT_RATIO = 7;

/** Parses `#RRGGBB`, `#RRGGBBAA` or `rgba(r,g,b,a)` into channels from 0 to 255 and an alpha from 0 to 1. */
function parseColor(color) {
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g).map(Number);
  const [red, green, blue, alpha = 255] = color.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  return [red, green, blue, alpha / 255];
}

/** Paints `layers` from first to last and returns the resulting channels. */
function compositeLayers(layers) {
  return layers
    .map(parseColor)
    .reduce(
      (below, above) => below.map((channel, index) => channel + (above[index] - channel) * above[3]),
      [0, 0, 0],
    );
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of `textColor` over `layers`. */
function calculateContrast(textColor, layers) {
  const values = [layers, [...layers, textColor]].map(
    (stack) => calculateLuminance(compositeLayers(stack)) + 0.05,
  );
  return Math.max(...values) / Math.min(...values);
}

/** Returns the layers of each surface that holds text, over the background decoration, where it is lightest. */
function getSurfaces(accent) {
  const screen = [colors.background, getAccentTint(accent, 'decoration')];
  const card = [...screen, colors.cardSurface];
  return {
    screen,
    card,
    cardOverlay: [...card, getAccentTint(accent, 'overlay')],
    emergencyCard: [...screen, colors.emergencySurface, getAccentTint('emergency', 'overlay')],
    notice: [...screen, colors.noticeSurface],
    checkedOption: [...screen, getAccentTint(accent, 'decoration')],
    tag: [...card, colors.neutralSurface],
    accentTag: [...card, getAccentTint(accent, 'surface')],
    field: [colors.backgroundInset],
    feedbackPanel: [colors.feedbackSurface],
  };
}

it('calculates the reference ratios of WCAG', () => {
  expect(calculateContrast('#FFFFFF', ['#000000'])).toBeCloseTo(21);
  expect(calculateContrast('rgba(0,0,0,0.5)', ['#FFFFFF'])).toBeCloseTo(3.98, 1);
});

describe.each(ACCENT_NAMES)('with the %s accent', (accent) => {
  it.each([
    ['heading', textColors.heading, BODY_TEXT_RATIO],
    ['body', textColors.body, BODY_TEXT_RATIO],
    ['secondary', textColors.secondary, TEXT_RATIO],
    ['link', textColors.link, TEXT_RATIO],
    ['accent', accents[accent], TEXT_RATIO],
    ['warning', accents.urgent, TEXT_RATIO],
  ])('%s text (%s) has a contrast of %d on every surface', (_name, textColor, minRatio) => {
    const failingSurfaces = Object.entries(getSurfaces(accent))
      .map(([surface, layers]) => ({ surface, ratio: calculateContrast(textColor, layers) }))
      .filter(({ ratio }) => !(ratio >= minRatio));

    expect(failingSurfaces).toEqual([]);
  });

  it('the labels of filled and outlined buttons have the contrast of body text', () => {
    const outlinedButton = [...getSurfaces(accent).notice, colors.controlSurface];

    expect(calculateContrast(textColors.onAccent, [accents[accent]])).toBeGreaterThanOrEqual(BODY_TEXT_RATIO);
    expect(calculateContrast(textColors.heading, outlinedButton)).toBeGreaterThanOrEqual(BODY_TEXT_RATIO);
  });
});
