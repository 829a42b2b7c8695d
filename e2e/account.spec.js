import { expect, test } from '@playwright/test';

import { callApi, createEmail, createSession, fetchMessages } from './support/api';
import { getButton, getInput, getText, openApp, pickOption } from './support/app';

async function enterNewestCode(page, contact) {
  const codeInput = getInput(page, 'Código de 6 dígitos');
  await codeInput.waitFor();
  const [message] = await fetchMessages(contact);
  await codeInput.fill(message.body.match(/\d{6}/)[0]);
}

function createPhone() {
  return `310 ${String(Date.now()).slice(-7).replace(/^[01]/, '2')}`;
}

test('a new user signs in by phone, completes the profile and continues', async ({ page }) => {
  const phone = createPhone();
  await openApp(page, { path: '/account' });
  await getButton(page, 'Notificaciones').click();

  await getInput(page, 'Número de celular').fill(phone);
  await getButton(page, 'Enviar código').click();
  await enterNewestCode(page, phone);
  await getInput(page, 'Nombre completo').fill('María José Muñoz');
  await getInput(page, 'Número de documento').fill('1.020.304.050');
  await pickOption(page, 'Ciudad', 'Cali');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Guardar').click();

  await expect(getText(page, 'Estás al día')).toBeVisible();
});

test('a user changes their email with a code', async ({ page }) => {
  const email = createEmail();
  await openApp(page, { path: '/contacts', session: await createSession() });

  await getButton(page, 'Cambiar correo').click();
  await getInput(page, 'Correo electrónico').fill(email.toUpperCase());
  await getButton(page, 'Enviar código').click();
  await enterNewestCode(page, email);

  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('deleting the account returns to Welcome', async ({ page }) => {
  await openApp(page, { path: '/delete-account', session: await createSession() });

  await getButton(page, 'Eliminar mi cuenta').click();
  await getButton(page, 'Sí, eliminar para siempre').click();

  await expect(getButton(page, 'Explorar sin cuenta')).toBeVisible();
});

test('a token revoked elsewhere returns the app to Welcome', async ({ page }) => {
  const session = await createSession();
  await openApp(page, { path: '/account', session });
  await expect(getText(page, 'Mis ofertas')).toBeVisible();

  await callApi('POST', '/auth/sign-out', { session });

  await expect(getButton(page, 'Explorar sin cuenta')).toBeVisible();
});
