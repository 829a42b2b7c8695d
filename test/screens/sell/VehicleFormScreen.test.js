import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toFormValues } from '../../../app/domain/listingForm';
import { VehicleFormScreen } from '../../../app/screens/sell/VehicleFormScreen';
import { createPrivateStorage } from '../../../app/services/privateStorage';
import { pressButton, pressText } from '../../support/actions';
import { createFakePhotos, createOwnListing, PRICE_GUIDE } from '../../support/myListings';
import { renderScreen } from '../../support/renderScreen';
import { createErrorBody, createUser, getRequestBodies, server } from '../../support/server';

const LISTING_URL = '/me/listings/listing-1';
const DRAFT = { status: 'draft', asking_price: null, published_at: null };

beforeEach(() => {
  server.onGet('/price-reference').reply(200, PRICE_GUIDE);
  server.onGet('/plate-availability').reply(200, { is_available: true, own_listing_id: null });
  server.onPut(LISTING_URL).reply(200, createOwnListing());
  server.onPost('/photos').reply(201, { id: 'photo-2', thumbnail_url: 'https://api.test/2.webp' });
});

function renderForm(params, photoOptions) {
  const adapters = { photos: createFakePhotos(photoOptions) };
  return renderScreen(VehicleFormScreen, { user: createUser(), params, adapters });
}

function renderSavedListing(step, fields, photoOptions) {
  server.onGet(LISTING_URL).reply(200, createOwnListing(fields));
  return renderForm({ listingId: 'listing-1', step }, photoOptions);
}

async function renderUnfinishedAtPriceStep() {
  await createPrivateStorage().setItem('unfinished-listing', toFormValues(createOwnListing(DRAFT)));
  const rendered = await renderForm();
  await continueToPriceStep();
  return rendered;
}

async function continueToPriceStep() {
  for (const stepNumber of [2, 3, 4, 5]) {
    await pressText('Continuar');
    await screen.findByLabelText(`Paso ${stepNumber} de 5`);
  }
}

async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function waitForSavedBody() {
  await waitFor(() => expect(getRequestBodies('put', LISTING_URL)).toHaveLength(1));
  return getRequestBodies('put', LISTING_URL)[0];
}

describe('plate', () => {
  test('a motorcycle plate is recognised and checked', async () => {
    await renderForm();

    await typeInto('Placa', 'abc-12d');

    expect(await screen.findByText('Moto · placa disponible')).toBeOnTheScreen();
  });

  test('a taken plate can be claimed', async () => {
    server.onGet('/plate-availability').reply(200, { is_available: false, own_listing_id: null });
    const { navigate } = await renderForm();
    await typeInto('Placa', 'abc123');

    await pressText('Es mi vehículo');

    expect(navigate).toHaveBeenCalledWith('ClaimPlate', { plate: 'ABC123' });
  });
});

describe('photos', () => {
  test.each([
    ['camera', 'Cámara'],
    ['gallery', 'Galería'],
  ])('a denied %s is replaced by the settings link', async (source, label) => {
    const { device } = await renderSavedListing('photos', {}, { deniedSources: [source] });
    await pressText(label);

    await pressText('Abrir ajustes');

    expect(screen.queryByText(label)).toBeNull();
    expect(device.photos.openSettings).toHaveBeenCalled();
  });

  test('a camera shot is uploaded', async () => {
    await renderSavedListing('photos');
    await pressText('Cámara');

    fireEvent.press(await screen.findByRole('button', { name: 'Tomar foto', disabled: false }));
    await pressText('Listo');

    expect(await screen.findByLabelText('Foto 2: Lista')).toBeOnTheScreen();
  });

  test('a failed upload can be retried', async () => {
    server.onPost('/photos').networkError();
    await renderSavedListing('photos');
    await pressText('Galería');
    await screen.findByLabelText('Foto 2: No se subió');
    server.onPost('/photos').reply(201, { id: 'photo-2' });

    await pressText('Reintentar');

    expect(await screen.findByLabelText('Foto 2: Lista')).toBeOnTheScreen();
  });

  async function continueToPriceStepWhileUploading() {
    let answerUpload;
    server.onPost('/photos').reply(() => new Promise((resolve) => (answerUpload = resolve)));
    await renderSavedListing('photos', DRAFT);
    await pressText('Galería');
    await waitFor(() => expect(answerUpload).toBeDefined());
    await pressText('Continuar');
    await screen.findByLabelText('Paso 4 de 5');
    await pressText('Continuar');
    await screen.findByText('Equilibrado');
    return answerUpload;
  }

  test('publishing waits for a photo that is still uploading', async () => {
    await continueToPriceStepWhileUploading();

    expect(screen.getByRole('button', { name: 'Subiendo foto 2 de 2…' })).toBeDisabled();
  });

  test('an upload that fails behind a later step leads back to the photos', async () => {
    const answerUpload = await continueToPriceStepWhileUploading();
    answerUpload([503, createErrorBody('service_unavailable')]);

    await pressText('Revisa las fotos sin subir');

    expect(await screen.findByLabelText('Foto 2: No se subió')).toBeOnTheScreen();
  });

  test('the chosen cover is saved first', async () => {
    await renderSavedListing('photos');
    await pressText('Galería');
    fireEvent.press(await screen.findByLabelText('Foto 2: Lista'));

    await pressText('Usar como portada');
    await pressText('Guardar cambios');

    expect((await waitForSavedBody()).photo_ids).toEqual(['photo-2', 'photo-1']);
  });
});

describe('publishing', () => {
  test('a draft is published at the chosen band', async () => {
    await renderSavedListing('price', DRAFT);
    await pressText('Sin afán');

    await pressText('Publicar por $ 82.300.000');

    expect(await waitForSavedBody()).toMatchObject({
      asking_price: 82_300_000,
      price_band: 'patient',
    });
  });

  test('a price that the formula takes to zero has its own message', async () => {
    server.onGet('/price-reference').reply(200, { ...PRICE_GUIDE, prices: null });

    await renderSavedListing('price', DRAFT);

    expect(await screen.findByText('No podemos sugerir un precio')).toBeOnTheScreen();
  });

  test("a price under the server's threshold is warned about", async () => {
    await renderSavedListing('price', DRAFT);
    await pressText('Poner mi propio precio');

    await typeInto('Tu precio', '54.319.999');

    expect(await screen.findByText(/alerta de posible fraude/)).toBeOnTheScreen();
  });

  test('a refused description opens its step with the reason', async () => {
    server.onPut(LISTING_URL).reply(400, createErrorBody('contains_phone', 'description'));
    await renderSavedListing('price', DRAFT);

    await pressText('Publicar por $ 77.600.000');

    expect(await screen.findByText(/Quita el teléfono/)).toBeOnTheScreen();
  });

  test('publishing offline says so and keeps the form', async () => {
    server.onPut(LISTING_URL).networkError();
    await renderSavedListing('price', DRAFT);

    await pressText('Publicar por $ 77.600.000');

    expect(await screen.findByText(/Sin conexión/)).toBeOnTheScreen();
    expect(screen.getByText('Publicar por $ 77.600.000')).toBeOnTheScreen();
  });

  test('publishing deletes the unfinished form from the device', async () => {
    server.onPost('/listings').reply(201, createOwnListing());
    await renderUnfinishedAtPriceStep();

    await pressText('Publicar por $ 77.600.000');
    await screen.findByText(/ya está publicado/);
    screen.unmount();

    expect(await createPrivateStorage().getItem('unfinished-listing')).toBeNull();
  });

  test('a repeated publication leads to the existing listing', async () => {
    server.onPost('/listings').reply(409, createErrorBody('listing_exists'));
    const { navigate } = await renderUnfinishedAtPriceStep();
    server.onGet('/plate-availability').reply(200, { own_listing_id: 'listing-9' });

    await pressText('Publicar por $ 77.600.000');

    await waitFor(() =>
      expect(navigate).toHaveBeenCalledWith('ManageListing', { listingId: 'listing-9' }),
    );
  });

  test('a later step shows no error while a date is being typed', async () => {
    await renderSavedListing('photos', DRAFT);
    await pressText('Continuar');

    await typeInto('Vencimiento del SOAT', '14');

    await screen.findByDisplayValue('14');
    expect(screen.queryByText(/Escribe la fecha/)).toBeNull();
  });
});

describe('an unfinished form', () => {
  // Written out, since it must stay as the first release stored it: flat values and no step.
  const STORED_VALUES = {
    plate: 'JKL427',
    make: { id: 1, name: 'Nissan' },
    model: { id: 11, name: 'Kicks', vehicle_type: 'car' },
    year: { id: 2021, name: '2021' },
    km: 48_300,
    owner_count: 2,
    accident_count: 1,
    fuel: 'diesel',
    transmission: 'automatic',
    city: { id: 2, name: 'Cali', department: 'Valle del Cauca' },
    photos: [{ uri: 'file:///a.jpg', id: 'photo-1', uploadedAt: Date.now() }],
    description: 'Mantenimientos al día.',
    has_lien: true,
    has_unpaid_fines: false,
    has_unpaid_taxes: null,
    soat_expires_on: '2027-03-14',
    roadworthiness_expires_on: '',
    price_band: 'custom',
    asking_price: 70_000_000,
  };

  async function renderStoredForm(fields) {
    await createPrivateStorage().setItem('unfinished-listing', { ...STORED_VALUES, ...fields });
    return renderForm();
  }

  test('is stored with the step where it was closed', async () => {
    const { navigate } = await renderStoredForm({ step: 'photos' });
    await pressText('Continuar');
    await screen.findByLabelText('Paso 4 de 5');

    await pressButton('Guardar y salir');

    expect(navigate).toHaveBeenCalledWith('goBack');
    expect(await createPrivateStorage().getItem('unfinished-listing')).toEqual({
      ...STORED_VALUES,
      step: 'papers',
    });
  });

  test('reopens at its stored step', async () => {
    await renderStoredForm({ step: 'papers' });

    expect(await screen.findByLabelText('Paso 4 de 5')).toBeOnTheScreen();
  });

  test('names its vehicle on a later step', async () => {
    await renderStoredForm({ step: 'papers' });

    expect(await screen.findByText('JKL427 · Nissan Kicks')).toBeOnTheScreen();
  });

  test('reopened at the price step shows the guide', async () => {
    await renderStoredForm({ step: 'price', price_band: 'patient' });

    expect(await screen.findByText('Publicar por $ 82.300.000')).toBeOnTheScreen();
  });

  test.each([undefined, 'colour'])('with the step %p opens at the first', async (step) => {
    await renderStoredForm({ step });

    expect(await screen.findByLabelText('Paso 1 de 5')).toBeOnTheScreen();
  });

  test('stored without a step is published with every value', async () => {
    server.onPost('/listings').reply(201, createOwnListing());
    await renderStoredForm();
    await continueToPriceStep();

    await pressText('Publicar por $ 70.000.000');

    await screen.findByText(/ya está publicado/);
    expect(getRequestBodies('post', '/listings')).toEqual([
      {
        plate: 'JKL427',
        model_id: 11,
        year: 2021,
        km: 48_300,
        owner_count: 2,
        accident_count: 1,
        fuel: 'diesel',
        transmission: 'automatic',
        city_id: 2,
        photo_ids: ['photo-1'],
        description: 'Mantenimientos al día.',
        has_lien: true,
        has_unpaid_fines: false,
        has_unpaid_taxes: null,
        soat_expires_on: '2027-03-14',
        roadworthiness_expires_on: null,
        price_band: 'custom',
        asking_price: 70_000_000,
      },
    ]);
  });

  test('starting over from a later step returns to an empty plate', async () => {
    await renderStoredForm({ step: 'price' });

    await pressButton('Empezar de nuevo');
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Descartar' })));

    expect(screen.getByLabelText('Placa')).toHaveDisplayValue('');
  });
});

describe('editing', () => {
  test('a published price does not follow the guide', async () => {
    await renderSavedListing('price');
    await screen.findByText('Equilibrado');

    await pressText('Guardar cambios');

    expect(await waitForSavedBody()).toMatchObject({
      asking_price: 74_500_000,
      price_band: 'balanced',
    });
  });

  test('an edit that ends bids is confirmed before it is applied', async () => {
    server.onPut(LISTING_URL).reply(409, createErrorBody('edit_ends_offers'));
    await renderSavedListing('details');
    await typeInto('Kilometraje', '67.000 km');
    await pressText('Guardar cambios');

    await pressText('Guardar y rechazar ofertas');

    await waitFor(() =>
      expect(getRequestBodies('put', LISTING_URL)).toMatchObject([
        { km: 67_000, confirms_ending_offers: false },
        { km: 67_000, confirms_ending_offers: true },
      ]),
    );
  });

  test('leaving with unsaved changes asks first', async () => {
    server.onGet(LISTING_URL).reply(200, createOwnListing());
    const { navigate } = await renderScreen(VehicleFormScreen, {
      user: createUser(),
      params: { listingId: 'listing-1', step: 'details' },
      adapters: { photos: createFakePhotos() },
      isPushed: true,
    });
    await typeInto('Kilometraje', '67000');

    fireEvent.press(screen.getByLabelText('Atrás'));

    expect(await screen.findByText('¿Descartar lo que escribiste?')).toBeOnTheScreen();
    expect(navigate).not.toHaveBeenCalled();
  });
});
