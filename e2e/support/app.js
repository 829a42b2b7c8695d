/** Opens the app at a deep-link `path`, signed in as `session` or as a guest. */
export async function openApp(page, { path = '/explore', session, language = 'es' } = {}) {
  const entries = { language, 'private:welcome-seen': 'true' };
  if (session) {
    entries['session-token'] = session.token;
    entries['private:user'] = JSON.stringify(session.user);
  }
  await page.route('**/storage-setup', (route) => route.fulfill({ contentType: 'text/html' }));
  await page.goto('/storage-setup');
  await page.evaluate((items) => {
    localStorage.clear();
    Object.assign(localStorage, items);
  }, entries);
  await page.goto(path);
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function getText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function getInput(scope, name) {
  return scope.getByRole('textbox', { name, exact: true }).filter({ visible: true });
}

/** Returns the topmost sheet. */
export function getSheet(page) {
  return page.getByRole('dialog').last();
}

export async function closeSheet(page) {
  await getButton(getSheet(page), 'Cerrar').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export function selectSection(page, name) {
  return page.getByRole('radio', { name }).click();
}

export async function pickOption(page, fieldLabel, optionName) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  const sheet = page.getByRole('dialog', { name: fieldLabel, exact: true });
  await sheet.getByRole('textbox').fill(optionName);
  await sheet.getByRole('radio').getByText(optionName, { exact: true }).first().click();
  await sheet.waitFor({ state: 'detached' });
}
