import { expect, test } from '@playwright/test';

import { createSession } from './support/api';
import { getButton, openApp } from './support/app';
import { openExploreCold } from './support/explore';

test('a guest sees the first card after one request', async ({ page }) => {
  const requestedPaths = await openExploreCold(page);

  expect(requestedPaths).toEqual(['/listings']);
});

test('a signed-in user sees the first card after at most three requests', async ({ page }) => {
  const requestedPaths = await openExploreCold(page, await createSession());

  expect(requestedPaths).toContain('/listings');
  expect(requestedPaths.length).toBeLessThanOrEqual(3);
});

test('the listings are requested while the fonts load', async ({ page }) => {
  await page.route('**/*.ttf', () => {});
  const listingsRequest = page.waitForRequest('**/listings');

  await openApp(page);

  expect((await listingsRequest).method()).toBe('GET');
});

test('a font that fails to load does not stop the app', async ({ page }) => {
  await page.route('**/*.ttf', (route) => route.abort());

  await openApp(page);

  await expect(getButton(page, 'Filtros')).toBeVisible();
});
