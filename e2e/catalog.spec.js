import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';

import { callApi, createSession } from './support/api';
import { getButton, getInput, getSheet, getText, openApp, pickOption } from './support/app';

async function fillAndSave(page, valuesByLabel) {
  const sheet = getSheet(page);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getInput(sheet, label).fill(value);
  }
  await getButton(sheet, 'Guardar').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a guest works out who pays what for a transfer', async ({ page }) => {
  await openApp(page, { path: '/services' });

  await getText(page, 'Costos del traspaso').click();
  await getInput(page, 'Precio de venta').fill('$ 50.000.000');

  await expect(getText(page, '$ 760.300')).toBeVisible();
  await expect(getText(page, '$ 49.369.850')).toBeVisible();
  await expect(getText(page, '$ 50.130.150')).toBeVisible();
});

test("the operator's new make, model and price reach the price guide", async ({ page }) => {
  const session = await createSession({ role: 'operator' });
  const makeName = `Zastava ${randomUUID().slice(0, 6)}`;
  await openApp(page, { path: '/operator/catalog', session });

  await getButton(page, 'Agregar marca').click();
  await fillAndSave(page, { Nombre: makeName });
  await getButton(page, 'Agregar línea').click();
  await fillAndSave(page, { Nombre: 'Topolino', 'Primer año': '1970', 'Último año': '1982' });
  await page.goto('/operator/prices');
  await pickOption(page, 'Marca', makeName);
  await pickOption(page, 'Línea', 'Topolino');
  await getButton(page, 'Agregar precio').click();
  await fillAndSave(page, { Año: '1975', Precio: '18.000.000', Fuente: 'Club de clásicos' });

  await expect(getText(page, '$ 18.000.000')).toBeVisible();
  const query = new URLSearchParams({ make: makeName, model: 'Topolino', year: 1975 });
  const guide = await callApi('GET', `/price-reference?${query}`);
  expect(guide.prices.balanced).toBe(18_000_000);
});

test('the operator schedules a rate and deletes it', async ({ page }) => {
  const session = await createSession({ role: 'operator' });
  const nextYear = new Date().getFullYear() + 1;
  const scheduledRate = page.getByRole('button', { name: /987\.600.*Programado/ });
  await openApp(page, { path: '/operator/rates', session });

  await getButton(page, 'Agregar valor: Traspaso de moto').click();
  await fillAndSave(page, { Valor: '987.600', 'Vigente desde': `15/06/${nextYear}` });
  await scheduledRate.click();
  await getButton(page, 'Eliminar').click();
  await getButton(page.getByRole('dialog', { name: '¿Eliminar este valor?' }), 'Eliminar').click();

  await expect(scheduledRate).toHaveCount(0);
});
