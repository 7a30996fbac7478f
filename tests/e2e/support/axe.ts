import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function listAxeViolations(page: Page) {
  // No page has a frame, so axe needs no second page to merge the frames' results in.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
