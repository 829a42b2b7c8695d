import { expect, test } from '@playwright/test';

import { createEmail, createPlate, fetchMessages } from './support/api';
import { getButton, getInput, getSheet, getText, openApp, pickOption } from './support/app';
import { chooseRadio, getPhotoPath } from './support/sell';

const SLOW_CONNECTION = {
  offline: false,
  latency: 600,
  downloadThroughput: 100_000,
  uploadThroughput: 50_000,
};

test.use({ viewport: { width: 360, height: 640 } });

/** Opens the app in English as a guest. A phone has the app installed, so it loads unthrottled. */
async function openAppOnSlowConnection(page) {
  await openApp(page, { language: 'en' });
  await expect(getText(page, 'Newly listed')).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', SLOW_CONNECTION);
}

async function signUp(page, { email, fullName, idNumber }) {
  await getSheet(page).getByRole('radio', { name: 'Email' }).click();
  await getInput(page, 'Email address').fill(email);
  await getButton(page, 'Send code').click();
  await getInput(page, '6-digit code').waitFor();
  const [message] = await fetchMessages(email);
  await getInput(page, '6-digit code').fill(message.body.match(/\d{6}/)[0]);

  await getInput(page, 'Full name').fill(fullName);
  await getInput(page, 'ID number').fill(idNumber);
  await pickOption(page, 'City', 'Yopal');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Save').click();
}

async function fillVehicleForm(page) {
  await getInput(page, 'Plate').fill(createPlate().toLowerCase());
  await pickOption(page, 'Make', 'Nissan');
  await pickOption(page, 'Model', 'Kicks');
  await pickOption(page, 'Year', '2020');
  await getButton(page, 'Continue').click();

  await getInput(page, 'Mileage').fill('53.117 km');
  await chooseRadio(page, 'Transmission', 'Automatic');
  await getButton(page, 'Continue').click();

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Gallery').click();
  await (await fileChooser).setFiles(['toyota-hilux_1', 'toyota-hilux_2'].map(getPhotoPath));
  await expect(getButton(page, 'Photo 2: Uploading')).toBeVisible();
  await getButton(page, 'Continue').click();

  await chooseRadio(page, 'Does it have a lien?', 'No');
  await getButton(page, 'Continue').click();
}

test('a new seller and a new buyer reach a deal, in English on a slow connection', async ({
  browser,
  page: sellerPage,
}) => {
  test.slow();
  const seller = { email: createEmail(), fullName: 'Marcela Quintero', idNumber: '52.480.113' };
  const buyer = { email: createEmail(), fullName: 'Julián Restrepo', idNumber: '1.037.654.210' };
  const buyerPage = await browser.newPage();

  await test.step('the seller signs up and publishes at a suggested price', async () => {
    await openAppOnSlowConnection(sellerPage);
    await sellerPage.getByRole('tab', { name: 'Sell' }).click();
    await getButton(sellerPage, 'Publish my vehicle').click();
    await signUp(sellerPage, seller);
    await fillVehicleForm(sellerPage);
    await chooseRadio(sellerPage, 'Price guide', 'Fast');
    await sellerPage.getByRole('button', { name: 'Publish for' }).click();
    await expect(getText(sellerPage, 'Active')).toBeVisible();
  });

  await test.step('a guest finds the listing, signs up and bids', async () => {
    await openAppOnSlowConnection(buyerPage);
    await getInput(buyerPage, 'Search').fill('kicks yopal');
    await getText(buyerPage, /^53\.117\skm/)
      .first()
      .click();
    await getButton(buyerPage, 'Bid').click();
    await signUp(buyerPage, buyer);
    await getButton(buyerPage, 'Review bid').click();
    await getButton(buyerPage, 'Send bid').click();
    await expect(getButton(buyerPage, 'Withdraw')).toBeVisible();
  });

  await test.step("the seller accepts and sees the buyer's contact", async () => {
    await getText(sellerPage, /^1 bid$/).click();
    await getButton(sellerPage, 'Accept').click();
    await getButton(sellerPage, 'Accept bid').click();
    await expect(getText(sellerPage, buyer.email)).toBeVisible();
  });

  await test.step("the buyer sees the seller's contact", async () => {
    await getButton(buyerPage, 'Open the introduction').click();
    await expect(getText(buyerPage, seller.email)).toBeVisible();
  });

  await buyerPage.close();
});
