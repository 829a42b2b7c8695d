import { expect, test } from '@playwright/test';

import { getButton, getSheet, openApp } from './support/app';

const MAX_BOTTOM_GAP = 2;

async function measureBottomGap(page) {
  const { y, height } = await getSheet(page).boundingBox();
  return Math.abs(page.viewportSize().height - y - height);
}

test('a sheet that is scrolled to while opening rests on the bottom edge', async ({ page }) => {
  await openApp(page, { path: '/account' });

  await getButton(page, 'Iniciar sesión').click();
  await getButton(page, 'Enviar código').evaluate((button) => button.scrollIntoView());

  await expect.poll(() => measureBottomGap(page)).toBeLessThan(MAX_BOTTOM_GAP);
  await page.waitForTimeout(1000);
  expect(await measureBottomGap(page)).toBeLessThan(MAX_BOTTOM_GAP);
});

test('an inactive tab is not displayed', async ({ page }) => {
  await openApp(page, { path: '/account' });
  const signInLabel = page.getByText('Iniciar sesión', { exact: true });
  await expect(signInLabel).toBeVisible();

  await page.getByRole('tab', { name: 'Explorar' }).click();

  await expect(signInLabel).toBeHidden();
});

test('a sheet that is closed at once can be opened again', async ({ page }) => {
  await openApp(page, { path: '/account' });
  await getButton(page, 'Iniciar sesión').click();
  await getButton(page, 'Cerrar').dispatchEvent('click');

  await getButton(page, 'Iniciar sesión').dispatchEvent('click');
  await getButton(page, 'Cerrar').last().click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
