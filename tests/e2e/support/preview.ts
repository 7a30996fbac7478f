import { expect, type Page, test as baseTest } from '@playwright/test';

import { type TextKey, type Translate, TRANSLATORS } from '@/i18n/translate';

const APP_LOAD_TIMEOUT_MS = 240_000;

/** Drives the app's browser preview. Controls are named by text key, so any language works. */
export class Preview {
  constructor(
    readonly page: Page,
    readonly t: Translate,
  ) {}

  /** Opens the app, signed in as `user` when given, at a deep link such as `shipments/<id>`. */
  async openApp(user?: { token: string }, path = '') {
    const hasNotch = this.page.viewportSize()!.height > 700;
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
    });
    await this.page.goto('/status');
    await this.page.evaluate((token) => {
      localStorage.clear();
      localStorage.setItem('session-token', token);
    }, user?.token ?? '');
    await this.page.goto(`/${path}`);
    await this.page
      .getByRole('button')
      .or(this.page.getByRole('tab'))
      .first()
      .waitFor({ timeout: APP_LOAD_TIMEOUT_MS });
  }

  /** Screens behind the current one stay in the page, so only visible text counts. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async pressControl(key: TextKey, values?: Record<string, string | number>) {
    const name = this.t(key, values);
    await this.page
      .getByRole('button', { name, exact: true })
      .or(this.page.getByRole('tab', { name }))
      .or(this.page.getByRole('radio', { name }))
      .last()
      .click();
  }

  async typeText(labelKey: TextKey, text: string) {
    await this.page
      .getByLabel(this.t(labelKey), { exact: true })
      .filter({ visible: true })
      .last()
      .fill(text);
  }

  /** Types `query` in a place field and chooses the first result that contains it. */
  async pickPlace(labelKey: TextKey, query: string) {
    await this.page.getByRole('button', { name: `${this.t(labelKey)}:` }).click();
    await this.page.getByRole('textbox').fill(query);
    await this.page.getByRole('button', { name: query }).first().click();
  }

  async pickDate(labelKey: TextKey, date: string) {
    await this.page.getByRole('button', { name: `${this.t(labelKey)}:` }).click();
    await this.typeText('common.chooseDate', date);
    await this.pressControl('common.done');
  }

  async chooseGalleryPhoto() {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressControl('common.photos.choose');
    await (await fileChooser).setFiles('tests/support/sofa.jpg');
  }

  /** Writes `screenshots/<project>/<name>.png` once the screen has stopped changing. */
  async captureScreen(name: string, { isLoading = false } = {}) {
    const path = `screenshots/${baseTest.info().project.name}/${name}.png`;
    const takeScreenshot = () =>
      this.page.screenshot({
        path,
        animations: 'disabled',
        style: '#dev-tools, .__expo_fast_refresh { display: none !important }',
      });
    if (isLoading) {
      await takeScreenshot();
      return;
    }
    await expect(
      this.page.getByRole('progressbar', { name: this.t('common.loading') }),
    ).toHaveCount(0);
    await expect(this.page.locator('[aria-busy="true"] > canvas:visible')).toHaveCount(0);
    await this.page.waitForFunction(() => {
      // A lazy image outside the viewport would never complete.
      document.querySelectorAll('img').forEach((image) => (image.loading = 'eager'));
      return [...document.querySelectorAll('[data-expoimage]')]
        .filter((frame) => frame.checkVisibility())
        .every((frame) => frame.querySelector('img')?.complete ?? !navigator.onLine);
    });
    await expect
      .poll(async () => (await takeScreenshot()).equals(await takeScreenshot()))
      .toBe(true);
  }
}

/** Tests cause failed requests on purpose, and the configuration asks for reduced motion. */
const EXPECTED_LOG =
  /^(Failed to load resource|WebSocket connection to|Disconnected from Metro|\[Reanimated\] Reduced motion)/;

/** Provides `app`, and fails the test when the app logs a warning or an error. */
export const test = baseTest.extend<{ app: Preview; consoleProblems: string[] }>({
  consoleProblems: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type()) && !EXPECTED_LOG.test(message.text())) {
        problems.push(message.text());
      }
    });
    await provide(problems);
  },
  app: async ({ page, locale, consoleProblems }, provide) => {
    await provide(new Preview(page, TRANSLATORS[locale?.startsWith('fr') ? 'fr' : 'en']));
    expect(consoleProblems).toEqual([]);
  },
});
