import { expect, test } from '@playwright/test';

import { createSession } from './support/api';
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
