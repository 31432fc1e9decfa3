import { translation } from '@/locales/en';

function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [prefix + name] : listKeys(value, `${prefix}${name}.`),
  );
}

/** Runs in the page, so it refers to nothing outside its own body. */
function inspectPage(translationKeys) {
  const TOLERANCE_PX = 1.5;
  const MIN_TARGET_PX = 48;
  const MAX_CRISIS_BAR_SHARE = 0.4;
  const frame = document.getElementById('preview-frame');
  const findVisible = (selector) =>
    Array.from(frame.querySelectorAll(selector)).filter((element) => element.checkVisibility());
  const faults = [];

  // A text field is excluded because it scrolls its own content.
  for (const element of findVisible('[dir="auto"]:not(input, textarea)')) {
    if (element.scrollWidth > element.clientWidth + TOLERANCE_PX)
      faults.push(`Overflow: ${element.textContent}`);
    const textBox = element.getBoundingClientRect();
    let isInsideScrollView = false;
    for (let parent = element.parentElement; parent !== frame; parent = parent.parentElement) {
      const { overflowY, borderTopWidth } = getComputedStyle(parent);
      isInsideScrollView ||= overflowY === 'auto' || overflowY === 'scroll';
      if (overflowY === 'visible' && borderTopWidth === '0px') continue;
      const box = parent.getBoundingClientRect();
      const overflowsWidth = Math.max(box.left - textBox.left, textBox.right - box.right) > TOLERANCE_PX;
      const overflowsHeight =
        !isInsideScrollView && Math.max(box.top - textBox.top, textBox.bottom - box.bottom) > TOLERANCE_PX;
      if (textBox.width > 0 && (overflowsWidth || overflowsHeight))
        faults.push(`Overflow: ${element.textContent}`);
    }
  }

  const controls = findVisible('[role="button"], [role="link"], [role="checkbox"], [role="radio"]');
  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_PX - TOLERANCE_PX)
      faults.push(`Small target: ${control.ariaLabel}`);
  }

  const allText = [frame.innerText, ...controls.map((control) => control.ariaLabel)].join('\n');
  for (const rawText of ['{{', 'undefined', ...translationKeys]) {
    if (allText.includes(rawText)) faults.push(`Raw text: ${rawText}`);
  }

  const crisisBar = findVisible('[data-testid="crisis-bar"]')[0].getBoundingClientRect();
  if (crisisBar.bottom > window.innerHeight + TOLERANCE_PX) faults.push('Crisis bar is off screen');
  if (crisisBar.height > window.innerHeight * MAX_CRISIS_BAR_SHARE) faults.push('Crisis bar is too tall');
  return faults;
}

/** Returns the overflowing text, small touch targets, raw keys and crisis bar faults on the current screen. */
export async function findLayoutFaults(app) {
  return [...new Set(await app.page.evaluate(inspectPage, listKeys(translation)))];
}
