import { expect, test } from '@playwright/test';
import links from '../__tests__/cases/links.json';

test('a link that lost the slash after /r still opens', async ({ page }) => {
  const fragment = links[0]!.text.split('#')[1];
  await page.goto(`/r?from=chat#${fragment}`);
  await expect(page.locator('[data-line="3"] output')).toHaveText(/108/);
});
