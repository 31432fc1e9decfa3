import { EMERGENCY_NUMBER, LIFELINE } from '@/constants/hotlines';
import type { Locale, Situation } from '@/domain/enums';
import { loadLocaleModule } from '@/locales';
import { spellOutNumbers } from '@/utils/text';
import { createInstance, type ParseKeys, type TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';

const LIST_SCROLL_ATTEMPTS = 5;

type Role = 'button' | 'checkbox' | 'radio' | 'link';
type Placeholders = Record<string, string | number>;

/** Drives the browser preview by translation key, so that one script works in every language. */
export class PreviewApp {
  private readonly t: TFunction;

  constructor(
    readonly page: Page,
    locale: Locale,
  ) {
    const i18n = createInstance();
    void i18n.init({
      lng: locale,
      initAsync: false,
      resources: { [locale]: { translation: loadLocaleModule(locale).translation } },
      interpolation: {
        escapeValue: false,
        defaultVariables: { lifeline: LIFELINE.number, emergency: EMERGENCY_NUMBER },
      },
    });
    this.t = i18n.t;
  }

  translate(key: ParseKeys, placeholders: Placeholders = {}): string {
    return this.t(key, placeholders);
  }

  /** Finds the first control whose accessible name starts with `label`. */
  getControl(label: string, role: Role = 'button'): Locator {
    const escapedName = spellOutNumbers(label).replace(
      /[^\p{L}\p{N}\p{M} ]/gu,
      (character) => `\\u{${character.charCodeAt(0).toString(16)}}`,
    );
    return this.page.getByRole(role, { name: new RegExp(`^${escapedName}`, 'u') }).first();
  }

  getText(key: ParseKeys, placeholders?: Placeholders): Locator {
    return this.page.getByText(this.translate(key, placeholders)).filter({ visible: true }).first();
  }

  get listingCards(): Locator {
    return this.page.getByTestId('listing-card').filter({ visible: true });
  }

  get locationField(): Locator {
    return this.page.getByRole('textbox', { name: this.translate('location.label'), exact: true });
  }

  async press(key: ParseKeys, placeholders?: Placeholders): Promise<void> {
    await this.getControl(this.translate(key, placeholders)).click();
  }

  async toggle(key: ParseKeys, role: Role = 'checkbox'): Promise<void> {
    await this.getControl(this.translate(key), role).click();
  }

  async scrollToTop(element: Locator): Promise<void> {
    await element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
  }

  /** Scrolls until the control named by `key` is in view. A virtualized list grows while it scrolls. */
  async scrollToEnd(key: ParseKeys): Promise<void> {
    const control = this.getControl(this.translate(key));
    for (let attempt = 0; attempt < LIST_SCROLL_ATTEMPTS; attempt += 1) {
      await this.scrollToTop(control);
      await this.waitForLayout();
    }
  }

  /** Waits two frames, after which the list has measured and placed its cells. */
  async waitForLayout(): Promise<void> {
    await this.page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  }

  async setFontScale(fontScale: number): Promise<void> {
    await this.page.evaluate(
      (percentage) => {
        document.documentElement.style.fontSize = percentage;
        window.dispatchEvent(new Event('resize'));
      },
      `${fontScale * 100}%`,
    );
    await this.waitForLayout();
  }

  async openUrgentResults(situation: Situation): Promise<void> {
    await this.press('home.urgentTitle');
    await this.press(`situation.${situation}.title`);
    await this.press('common.next');
  }

  async openCarePreferences(concernKey: ParseKeys, locationQuery: string): Promise<void> {
    await this.press('home.careTitle');
    await this.toggle(concernKey);
    await this.press('common.next');
    await this.locationField.fill(locationQuery);
  }

  async openFirstListing(): Promise<void> {
    await this.listingCards.first().getByRole('button').first().click();
    await this.getText('listing.copyAddress').waitFor();
  }

  async goBack(screenCount = 1): Promise<void> {
    for (let index = 0; index < screenCount; index += 1) {
      const currentUrl = this.page.url();
      await this.press('common.back');
      await this.page.waitForURL((url) => url.href !== currentUrl);
    }
  }
}
