import { createEmail, fetchMessages } from '../support/api';
import { getButton, getInput, getText, pickOption } from '../support/app';
import { expect, test } from '../support/screenshots';

test('sign-in and profile completion', async ({ page, capture }) => {
  const email = createEmail();
  await page.goto('/');
  await expect(getButton(page, 'Iniciar sesión')).toBeVisible();
  await capture('account-welcome');

  await getButton(page, 'Iniciar sesión').click();
  await page.getByRole('radio', { name: 'Correo' }).click();
  await capture('account-sign-in');

  await getInput(page, 'Correo electrónico').fill(email);
  await getButton(page, 'Enviar código').click();
  await getInput(page, 'Código de 6 dígitos').fill('12');
  await getButton(page, 'Confirmar código').click();
  await capture('account-code-error');

  const [message] = await fetchMessages(email);
  await getInput(page, 'Código de 6 dígitos').fill(message.body.match(/\d{6}/)[0]);
  await getButton(page, 'Guardar').click();
  await capture('account-profile-errors');

  await page.getByRole('button', { name: 'Ciudad:' }).click();
  await capture('account-city-picker');
  await getButton(page, 'Cerrar').click();

  await getInput(page, 'Nombre completo').fill('María José Muñoz');
  await getInput(page, 'Número de documento').fill('1.020.304.050');
  await pickOption(page, 'Ciudad', 'Medellín');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Guardar').click();
  await expect(getText(page, 'Guardamos tu perfil.')).toBeVisible();
  await capture('account-profile-saved');
});
