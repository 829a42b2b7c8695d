import { createSeededSession, createSession } from '../support/api';
import { getButton, getText, openApp } from '../support/app';
import { expect, failRequests, stallRequests, test } from '../support/screenshots';

test('account', async ({ page, capture }) => {
  await openApp(page, { path: '/account' });
  await expect(getButton(page, 'Iniciar sesión')).toBeVisible();
  await capture('account-home-signed-out');

  await openApp(page, { path: '/notifications' });
  await expect(getButton(page, 'Iniciar sesión')).toBeVisible();
  await capture('account-private-screen-signed-out');

  const session = await createSession({
    full_name: 'María Fernanda de los Ángeles Rodríguez Echeverri',
    role: 'dealer',
    partner_name: 'Autos del Valle',
  });
  await openApp(page, { path: '/account', session });
  await expect(getText(page, 'Mis ofertas')).toBeVisible();
  await capture('account-home-six-tabs');

  await getText(page, 'Idioma').click();
  await capture('account-language');
  await page.getByRole('radio', { name: 'English' }).click();
  await getButton(page, 'Sign out').click();
  await capture('account-sign-out-english');
});

test('contacts, legal texts and deletion', async ({ page, capture }) => {
  await openApp(page, { path: '/contacts', session: await createSession() });
  await expect(getButton(page, 'Vincular celular')).toBeVisible();
  await capture('account-contacts');
  await getButton(page, 'Vincular celular').click();
  await capture('account-contacts-link');

  for (const path of ['privacy', 'terms']) {
    await page.goto(`/${path}`);
    await expect(getText(page, /NIT 900/)).toBeVisible();
    await capture(`account-${path}`);
  }

  await page.goto('/delete-account');
  await expect(getText(page, 'Antes de irte')).toBeVisible();
  await capture('account-deletion');
  await getButton(page, 'Eliminar mi cuenta').click();
  await capture('account-deletion-confirm');
});

test('notifications', async ({ page, capture }) => {
  await openApp(page, { path: '/notifications', session: await createSeededSession('seller') });
  await expect(getText(page, /^Hace/).first()).toBeVisible();
  await capture('notifications-inbox');
  await page.context().setOffline(true);
  await capture('notifications-inbox-offline');
  await page.context().setOffline(false);

  await getButton(page, 'Ajustes de notificaciones').click();
  await expect(getText(page, 'Permitir avisos')).toBeVisible();
  await capture('notifications-settings');

  await openApp(page, { path: '/notifications', session: await createSession() });
  await expect(getText(page, 'Estás al día')).toBeVisible();
  await capture('notifications-inbox-empty');

  await failRequests(page, '**/me/notifications');
  await openApp(page, { path: '/notifications', session: await createSession() });
  await expect(getButton(page, 'Reintentar')).toBeVisible();
  await capture('notifications-inbox-error');

  await stallRequests(page, '**/me/notifications');
  await getButton(page, 'Reintentar').click();
  await capture('notifications-inbox-loading');
});
