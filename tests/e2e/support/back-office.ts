import { expect, type Page } from '@playwright/test';

import { createAgent, DECISION_REASON } from '../../support/support-api';
import { test as previewTest } from './preview';

/** Drives the back office. */
export class BackOffice {
  constructor(readonly page: Page) {}

  /** Opens `path`, such as `tickets/<id>`, signed in as `user` or else as a new agent. */
  async openPage(path: string, user?: { token: string }) {
    const { token } = user ?? (await createAgent());
    await this.page.addInitScript(
      (value) => localStorage.setItem('agent-session-token', value),
      token,
    );
    await this.page.goto(`./${path}`);
  }

  async waitUntilLoaded() {
    await expect(this.page.locator('main')).toBeVisible();
    await expect(this.page.locator('[role=progressbar], [aria-busy=true]')).toHaveCount(0);
  }

  async pressButton(name: string) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async selectTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async typeText(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label }).fill(text);
  }

  /** Opens the dialog of an audited action, gives `reason` and confirms. */
  async runAction(label: string, reason: string) {
    await this.pressButton(label);
    await this.typeText('Reason', reason);
    await this.page.getByRole('dialog').getByRole('button', { name: label }).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Fills in a dispute's decision. `amounts` has the text for each field label. */
  async fillDecision(outcome: string, amounts: Record<string, string>) {
    await this.page.getByRole('radio', { name: outcome }).check();
    for (const [label, text] of Object.entries(amounts)) {
      await this.typeText(label, text);
    }
    await this.typeText('Reason, sent to both', DECISION_REASON);
  }

  async confirmDecision() {
    await this.pressButton('Settle dispute');
    await this.pressButton('Confirm and settle');
    await expect(this.page.getByRole('region', { name: 'Decision' })).toContainText('Earnings to');
  }

  /** Writes `screenshots/<project>/back-office-<name>.png`. */
  async captureScreen(name: string, { isLoading = false } = {}) {
    if (!isLoading) {
      await this.waitUntilLoaded();
    }
    await this.page.waitForFunction(() => [...document.images].every((image) => image.complete));
    const path = `screenshots/${test.info().project.name}/back-office-${name}.png`;
    await this.page.screenshot({ path, animations: 'disabled' });
  }
}

/** Provides `office` on a desktop screen, and fails the test when the page logs a problem. */
export const test = previewTest.extend<{ office: BackOffice }>({
  baseURL: process.env.BACK_OFFICE_URL,
  viewport: { width: 1440, height: 900 },
  isMobile: false,
  hasTouch: false,
  office: async ({ page, consoleProblems }, provide) => {
    await provide(new BackOffice(page));
    expect(consoleProblems).toEqual([]);
  },
});
