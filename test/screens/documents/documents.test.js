import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createValuesFromDetails } from '../../../app/domain/documents/formValues';
import { DocumentFormScreen } from '../../../app/screens/documents/DocumentFormScreen';
import { DocumentPreviewScreen } from '../../../app/screens/documents/DocumentPreviewScreen';
import { DocumentSetScreen } from '../../../app/screens/documents/DocumentSetScreen';
import { DocumentsScreen } from '../../../app/screens/documents/DocumentsScreen';
import { createPrivateStorage } from '../../../app/services/privateStorage';
import { DETAILS, DOCUMENT_SET } from '../../fixtures/documents';
import { pressButton } from '../../support/actions';
import { createOwnListing } from '../../support/myListings';
import { renderScreen } from '../../support/renderScreen';
import { createErrorBody, createPage, createUser, server } from '../../support/server';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-set' }));

const SET_PARAMS = { documentSetId: DOCUMENT_SET.id };

let storage;
beforeEach(() => {
  storage = createPrivateStorage();
});

async function renderDocuments(Component, { serverSets = [], ...options } = {}) {
  const documentFiles = {
    printToFile: jest.fn(),
    downloadFile: jest.fn((_, fetchContent) => fetchContent()),
    hasFile: jest.fn(async () => true),
    getUploadPart: async () => 'pdf',
    shareFile: jest.fn(),
    sendToPrinter: jest.fn(),
    deleteDirectory: jest.fn(),
  };
  server.onGet('/documents').reply(200, createPage(serverSets));
  const adapters = { documentFiles, HtmlPreview: ({ html }) => <Text>{html}</Text> };
  const result = await renderScreen(Component, { user: createUser(), adapters, ...options });
  return { ...result, documentFiles };
}

async function renderFormAt(step, options) {
  await storage.setItem('document-draft:new', { step, values: createValuesFromDetails(DETAILS) });
  return renderDocuments(DocumentFormScreen, options);
}

async function renderDeviceSet(Component, options) {
  await storage.setItem('document-sets', [DOCUMENT_SET]);
  return renderDocuments(Component, { params: SET_PARAMS, ...options });
}

describe('form', () => {
  test.each([
    ['seller', 'Dirección', '', 'Completa este dato.'],
    ['seller', 'Número de documento', '10A0304', /Solo un pasaporte puede llevar letras/],
    ['buyer', 'Número de documento', '1.020.304.050', /no pueden tener el mismo documento/],
    ['terms', 'Precio de venta', '0', /Debe estar entre \$\s1 y/],
  ])('at %s, %s "%s" gets a message', async (step, label, text, expectedMessage) => {
    await renderFormAt(step);

    fireEvent.changeText(await screen.findByLabelText(label), text);
    await pressButton('Continuar');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a name split from the profile must be confirmed', async () => {
    await storage.setItem('document-draft:new', {
      step: 'seller',
      values: createValuesFromDetails({ plate: 'JKL427' }),
    });
    await renderDocuments(DocumentFormScreen);

    await pressButton('Yo soy quien vende');
    await pressButton('Continuar');

    expect(await screen.findByText('Revisa el nombre y marca la casilla.')).toBeOnTheScreen();
  });

  test('payment presets are not offered over typed terms', async () => {
    await renderFormAt('terms');

    fireEvent.changeText(
      await screen.findByLabelText('Forma de pago'),
      'Mitad hoy y mitad en marzo',
    );

    expect(screen.queryByText('Transferencia')).not.toBeOnTheScreen();
  });

  test('Back opens the previous step', async () => {
    await renderFormAt('buyer');
    await screen.findByText('¿Quién compra?');

    await pressButton('Atrás');

    expect(await screen.findByText('¿Quién vende?')).toBeOnTheScreen();
  });

  test('a printing failure keeps the form and its draft', async () => {
    const { documentFiles } = await renderFormAt('review');
    documentFiles.printToFile.mockRejectedValue(new Error('No space left.'));

    await pressButton('Generar documentos');

    expect(await screen.findByText(/No pudimos crear los PDF/)).toBeOnTheScreen();
    expect(screen.getByText('Laura Gómez Rincón')).toBeOnTheScreen();
    expect((await storage.getItem('document-draft:new')).values.plate).toBe('JKL427');
  });

  test('generating offline saves the set and sends nothing', async () => {
    await renderFormAt('review', { isOnline: false });

    await pressButton('Generar documentos');
    await screen.findByText('Tus tres documentos están listos.');

    expect(await storage.getItem('document-sets')).toMatchObject([
      { id: 'new-set', details: DETAILS },
    ]);
    expect(server.history.post).toEqual([]);
  });

  test('generating discards the draft', async () => {
    await renderFormAt('review');

    await pressButton('Generar documentos');
    await screen.findByText('Tus tres documentos están listos.');
    screen.unmount();

    expect(await storage.getItem('document-draft:new')).toBeNull();
  });

  test('a failed backup still opens the result', async () => {
    server.onPost('/documents').networkError();
    const { navigate } = await renderFormAt('review');

    await pressButton('Generar documentos');

    await waitFor(() => expect(server.history.post).toHaveLength(1));
    await waitFor(() =>
      expect(navigate).toHaveBeenCalledWith('DocumentSet', { documentSetId: 'new-set' }),
    );
  });
});

describe('history', () => {
  test('lists a set on the phone while the server is unreachable', async () => {
    await storage.setItem('document-sets', [DOCUMENT_SET]);
    server.onGet('/documents').networkError();

    await renderScreen(DocumentsScreen, { user: createUser(), isOnline: false });

    expect(await screen.findByText('Nissan Kicks 2021')).toBeOnTheScreen();
  });

  test('offers a draft that was left at the plate step', async () => {
    const values = createValuesFromDetails(DETAILS);
    await storage.setItem('document-draft:new', { step: 'plate', values });

    await renderDocuments(DocumentsScreen);

    expect(await screen.findByRole('button', { name: 'Descartar' })).toBeOnTheScreen();
  });

  test("includes the account's second page", async () => {
    server.onGet('/documents').reply(200, createPage([], '/documents?cursor=2'));
    server.onGet('/documents?cursor=2').reply(200, createPage([DOCUMENT_SET]));

    await renderScreen(DocumentsScreen, { user: createUser() });

    expect(await screen.findByText('En tu cuenta')).toBeOnTheScreen();
  });
});

describe('set', () => {
  test('prints the chosen document', async () => {
    const { documentFiles } = await renderDeviceSet(DocumentSetScreen);

    await pressButton('Imprimir');
    fireEvent.press(await screen.findByText('Una hoja carta, por ambas caras'));

    await waitFor(() => expect(documentFiles.sendToPrinter).toHaveBeenCalled());
    expect(documentFiles.sendToPrinter.mock.calls[0][0]).toMatch(/\/Traspaso-JKL427\.pdf$/);
  });

  test('says that a file from another phone needs a connection', async () => {
    server.onGet(/files/).networkError();
    const { documentFiles } = await renderDocuments(DocumentSetScreen, {
      params: SET_PARAMS,
      serverSets: [DOCUMENT_SET],
    });
    documentFiles.hasFile.mockResolvedValue(false);

    await pressButton('Compartir Contrato de mandato');

    expect(await screen.findByText(/^Sin conexión/)).toBeOnTheScreen();
  });

  test('a refused backup says why', async () => {
    server.onPost('/documents').reply(409, createErrorBody('document_limit_reached'));
    await renderDeviceSet(DocumentSetScreen);

    fireEvent.press(await screen.findByText('Guardar copia en mi cuenta'));

    expect(await screen.findByText(/ya guarda 200 copias/)).toBeOnTheScreen();
  });

  test('a set with no backup is deleted offline', async () => {
    server.onDelete().networkError();
    const { documentFiles } = await renderDeviceSet(DocumentSetScreen);

    await pressButton('Eliminar documentos');
    await pressButton('Sí, eliminar');
    await screen.findByText('Eliminamos los documentos.');

    expect(await storage.getItem('document-sets')).toEqual([]);
    expect(documentFiles.deleteDirectory).toHaveBeenCalledWith(DOCUMENT_SET.id);
  });

  test('a set stays when its backup cannot be deleted', async () => {
    server.onDelete().networkError();
    await renderDeviceSet(DocumentSetScreen, { serverSets: [DOCUMENT_SET] });
    await screen.findByText('Copia guardada en tu cuenta');

    await pressButton('Eliminar documentos');
    await pressButton('Sí, eliminar');

    expect(await screen.findByText(/^Sin conexión/)).toBeOnTheScreen();
    expect(await storage.getItem('document-sets')).toHaveLength(1);
  });

  test('a deletion waits for the upload in progress', async () => {
    let answerUpload;
    server.onPost('/documents').reply(() => new Promise((resolve) => (answerUpload = resolve)));
    server.onDelete().reply(204);
    await renderDeviceSet(DocumentSetScreen);
    fireEvent.press(await screen.findByText('Guardar copia en mi cuenta'));
    await pressButton('Eliminar documentos');
    await pressButton('Sí, eliminar');
    await waitFor(() => expect(server.history.post).toHaveLength(1));
    const earlyDeletionCount = server.history.delete.length;

    answerUpload([201, DOCUMENT_SET]);

    await screen.findByText('Eliminamos los documentos.');
    expect([earlyDeletionCount, server.history.delete.length]).toEqual([0, 1]);
  });

  test("the preview shows the document's HTML", async () => {
    await renderDeviceSet(DocumentPreviewScreen, {
      params: { ...SET_PARAMS, kind: 'mandate_contract' },
    });

    expect(await screen.findByText(/<title>Contrato de mandato JKL427/)).toBeOnTheScreen();
  });
});

describe('a sold consignment', () => {
  const listing = createOwnListing({ status: 'sold' });
  const params = { listingId: listing.id };

  beforeEach(() => {
    const consignment = { status: 'sold', sale_price: 71_000_000 };
    server.onGet('/listings/listing-1/consignment').reply(200, { listing, consignment });
    server.onGet('/me/listings/listing-1').reply(200, listing);
  });

  test('fills the plate, the vehicle and the sale price', async () => {
    await renderDocuments(DocumentFormScreen, { params });

    await pressButton('Continuar');

    await screen.findByLabelText('Paso 2 de 7');
    expect((await storage.getItem('document-draft:listing-1')).values).toMatchObject({
      plate: 'JKL427',
      price: 71_000_000,
      vehicle: { make: 'Nissan', model: 'Kicks', year: 2021, fuel: 'gasoline' },
      terms: { km: 48_300 },
    });
  });

  test('keeps a price that was typed earlier', async () => {
    const values = createValuesFromDetails({ ...DETAILS, price: 70_500_000 });
    await storage.setItem('document-draft:listing-1', { step: 'terms', values });

    await renderDocuments(DocumentFormScreen, { params });

    expect(await screen.findByLabelText('Precio de venta')).toHaveDisplayValue('$ 70.500.000');
  });

  test('opens an empty form when nothing about it can be loaded', async () => {
    server.reset();
    server.onGet().networkError();

    await renderDocuments(DocumentFormScreen, { params });

    expect(await screen.findByLabelText('Placa')).toHaveDisplayValue('');
  });
});
