import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { VehicleFormScreen } from '../../../app/screens/sell/VehicleFormScreen';
import { createPrivateStorage } from '../../../app/services/privateStorage';
import { pressText } from '../../support/actions';
import { createFakePhotos, createOwnListing, PRICE_GUIDE } from '../../support/myListings';
import { renderScreen } from '../../support/renderScreen';
import { createErrorBody, createUser, getRequestBodies, server } from '../../support/server';
import {
  DRAFT,
  LISTING_URL,
  renderForm,
  renderSavedListing,
  renderUnfinishedAtPriceStep,
  typeInto,
  waitForSavedBody,
} from '../../support/vehicleForm';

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
