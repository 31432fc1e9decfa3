import { maxFontScales, typography } from '@/styles/typography';

const TEXT_SELECTOR = '#preview-frame :is([dir="auto"], input, textarea)';
const BAR_TEST_IDS = ['crisis-bar', 'feedback-panel', 'screen-header', 'screen-footer'];

/** Returns the selector of each rule that React Native for Web generated for `textAlign: 'left'`. */
function findLeftAlignedSelectors(): string[] {
  return [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .filter((rule): rule is CSSStyleRule => rule instanceof CSSStyleRule && rule.style.textAlign === 'left')
    .map((rule) => rule.selectorText);
}

/** Imitates what a phone does natively: start-aligned text, and the system font scale with its limits. */
export function buildPreviewCss(fontScale: number): string {
  const buildZoomRule = (selector: string, limit: number) =>
    `${selector} { zoom: ${Math.min(fontScale, limit)}; }`;
  return [
    ...findLeftAlignedSelectors().map((selector) => `#preview-frame ${selector} { text-align: start; }`),
    '[role="heading"]:focus, input, textarea { outline: none; }',
    'textarea { field-sizing: content; }',
    buildZoomRule(TEXT_SELECTOR, Infinity),
    ...(['title', 'section'] as const).map((variant) =>
      buildZoomRule(
        `${TEXT_SELECTOR}[style*="font-size: ${typography[variant].fontSize}px"]`,
        maxFontScales[variant],
      ),
    ),
    ...BAR_TEST_IDS.map((testId) =>
      buildZoomRule(`#preview-frame [data-testid="${testId}"] [dir="auto"]`, maxFontScales.persistentBar),
    ),
  ].join('\n');
}
