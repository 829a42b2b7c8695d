import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toFormValues } from '../../app/domain/listingForm';
import { VehicleFormScreen } from '../../app/screens/sell/VehicleFormScreen';
import { createPrivateStorage } from '../../app/services/privateStorage';
import { pressText } from './actions';
import { createFakePhotos, createOwnListing, PRICE_GUIDE } from './myListings';
import { renderScreen } from './renderScreen';
import { createUser, getRequestBodies, server } from './server';

export const LISTING_URL = '/me/listings/listing-1';
export const DRAFT = { status: 'draft', asking_price: null, published_at: null };

beforeEach(() => {
  server.onGet('/price-reference').reply(200, PRICE_GUIDE);
  server.onGet('/plate-availability').reply(200, { is_available: true, own_listing_id: null });
  server.onPut(LISTING_URL).reply(200, createOwnListing());
  server.onPost('/photos').reply(201, { id: 'photo-2', thumbnail_url: 'https://api.test/2.webp' });
});

export function renderForm(params, photoOptions) {
  const adapters = { photos: createFakePhotos(photoOptions) };
  return renderScreen(VehicleFormScreen, { user: createUser(), params, adapters });
}

export function renderSavedListing(step, fields, photoOptions) {
  server.onGet(LISTING_URL).reply(200, createOwnListing(fields));
  return renderForm({ listingId: 'listing-1', step }, photoOptions);
}

export async function renderUnfinishedAtPriceStep() {
  await createPrivateStorage().setItem('unfinished-listing', toFormValues(createOwnListing(DRAFT)));
  const rendered = await renderForm();
  await continueToPriceStep();
  return rendered;
}

export async function continueToPriceStep() {
  for (const stepNumber of [2, 3, 4, 5]) {
    await pressText('Continuar');
    await screen.findByLabelText(`Paso ${stepNumber} de 5`);
  }
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitForSavedBody() {
  await waitFor(() => expect(getRequestBodies('put', LISTING_URL)).toHaveLength(1));
  return getRequestBodies('put', LISTING_URL)[0];
}
