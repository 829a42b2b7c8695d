import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getBogotaDate } from '../../../app/domain/dates';
import { RATE_KINDS } from '../../../app/domain/regulatoryRates';
import { OperatorCatalogScreen } from '../../../app/screens/operator/OperatorCatalogScreen';
import { OperatorMakeScreen } from '../../../app/screens/operator/OperatorMakeScreen';
import { OperatorPriceReferencesScreen } from '../../../app/screens/operator/OperatorPriceReferencesScreen';
import { OperatorRatesScreen } from '../../../app/screens/operator/OperatorRatesScreen';
import { renderScreen } from '../../support/renderScreen';
import {
  createErrorBody,
  createPage,
  createUser,
  getRequestBodies,
  server,
} from '../../support/server';

const MAKES = [
  { id: 1, name: 'Citroën', aliases: [] },
  { id: 2, name: 'Volkswagen', aliases: ['VW'] },
];
const MODEL = {
  id: 7,
  name: 'Gol',
  vehicle_type: 'car',
  aliases: [],
  first_year: 1993,
  last_year: 2023,
};
const REFERENCE = {
  id: 'price-1',
  year: 2020,
  source: 'Revista Motor',
  median_price: 42_000_000,
  updated_at: '2026-06-01',
};
const USURY_CAP = {
  id: 3,
  kind: 'usuryCap',
  value: 25.52,
  effective_date: '2020-03-01',
  source: 'Superfinanciera',
};

function renderAsOperator(Component, params, { models = [MODEL], rates = [USURY_CAP] } = {}) {
  server
    .onGet('/catalog/makes')
    .reply(({ params: query }) => [
      200,
      createPage(query.vehicle_type === 'car' ? [MAKES[1]] : []),
    ]);
  server.onGet('/operator/catalog/makes').reply(200, createPage(MAKES));
  server.onGet('/operator/catalog/models').reply(200, createPage(models));
  server.onGet('/operator/price-references').reply(200, createPage([REFERENCE]));
  server.onGet('/operator/regulatory-rates').reply(200, createPage(rates));
  return renderScreen(Component, { user: createUser({ role: 'operator' }), params });
}

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function fill(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function openGolPrices() {
  await renderAsOperator(OperatorPriceReferencesScreen);
  await press('Marca: Elegir');
  await press('Volkswagen', 'radio');
  await press('Línea: Elegir');
  await press('Gol', 'radio');
}

test('the make search finds an alias', async () => {
  await renderAsOperator(OperatorCatalogScreen);
  await screen.findByText('Citroën');

  fill('Buscar una marca', 'vw');

  expect(screen.getByText('Volkswagen')).toBeOnTheScreen();
  expect(screen.queryByText('Citroën')).toBeNull();
});

test('a make with no models is marked', async () => {
  await renderAsOperator(OperatorCatalogScreen);

  await screen.findByText('Sin líneas');

  expect(screen.getByRole('button', { name: /Citroën/ })).toHaveTextContent(/Sin líneas/);
  expect(screen.getByRole('button', { name: /Volkswagen/ })).toHaveTextContent(/Carros · VW/);
});

test('the type filter keeps the makes that have such models', async () => {
  await renderAsOperator(OperatorCatalogScreen);

  await press('Carros', 'radio');

  expect(await screen.findByText('Volkswagen')).toBeOnTheScreen();
  expect(screen.queryByText('Citroën')).toBeNull();
});

test('the make search ignores the type filter', async () => {
  await renderAsOperator(OperatorCatalogScreen);
  await press('Carros', 'radio');

  fill('Buscar una marca', 'citroen');

  expect(await screen.findByText('Citroën')).toBeOnTheScreen();
});

test('models are grouped by vehicle type', async () => {
  const models = ['motorcycle', 'car', 'motorcycle'].map((type, id) => ({
    ...MODEL,
    id,
    vehicle_type: type,
  }));

  await renderAsOperator(OperatorMakeScreen, { makeId: 2 }, { models });

  const headings = await screen.findAllByText(/^(Carros|Motos)$/);
  expect(headings.map(({ props }) => props.children)).toEqual(['Carros', 'Motos']);
});

test('a long list of models can be searched', async () => {
  const models = [...'ABCDEFGH'].map((letter, id) => ({ ...MODEL, id, name: `Serie ${letter}` }));
  await renderAsOperator(OperatorMakeScreen, { makeId: 2 }, { models });
  await screen.findByText('Serie A');

  fill('Buscar una línea', 'serie h');

  expect(screen.getAllByText(/^Serie/)).toHaveLength(1);
});

test('a new make opens its models', async () => {
  server.onPost('/operator/catalog/makes').reply(201, { id: 9, name: 'Lada', aliases: [] });
  const { navigate } = await renderAsOperator(OperatorCatalogScreen);

  await press('Agregar marca');
  fill('Nombre', 'Lada');
  await press('Guardar');

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('OperatorMake', { makeId: 9 }));
});

test('a duplicate make keeps the typed name beside its message', async () => {
  const errorBody = createErrorBody('duplicate_catalog_name', 'name');
  server.onPost('/operator/catalog/makes').reply(400, errorBody);
  await renderAsOperator(OperatorCatalogScreen);

  await press('Agregar marca');
  fill('Nombre', 'Citroen');
  await press('Guardar');

  expect(await screen.findByText('Ese nombre ya está en el catálogo.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Citroen');
});

test('a new model is sent with its aliases as a list and no last year', async () => {
  server.onPost('/operator/catalog/models').reply(201, MODEL);
  await renderAsOperator(OperatorMakeScreen, { makeId: 2 });

  await press('Agregar línea');
  fill('Nombre', 'Taos');
  fill('Primer año', '2021');
  fill('Otros nombres (opcional)', 'Tharu, Tarek,');
  await press('Guardar');

  await screen.findByText('Guardamos el cambio.');
  expect(getRequestBodies('post', '/operator/catalog/models')).toEqual([
    {
      make_id: 2,
      name: 'Taos',
      vehicle_type: 'car',
      aliases: ['Tharu', 'Tarek'],
      first_year: 2021,
      last_year: null,
    },
  ]);
});

test("a price outside the model's years names those years", async () => {
  await openGolPrices();

  await press('Agregar precio');
  fill('Año', '2024');
  await press('Guardar');

  expect(await screen.findByText('Debe estar entre 1993 y 2023.')).toBeOnTheScreen();
});

test('a price is deleted only after the confirmation', async () => {
  server.onDelete('/operator/price-references/price-1').reply(204);
  await openGolPrices();

  await press(/42.000.000/);
  await press('Eliminar');
  expect(server.history.delete).toHaveLength(0);
  await press('Eliminar');

  expect(await screen.findByText('Quedó eliminado.')).toBeOnTheScreen();
});

test('a usury cap of an earlier month is marked as past', async () => {
  await renderAsOperator(OperatorRatesScreen);

  await press('Ver el valor anterior');

  expect(await screen.findByRole('button', { name: /marzo de 2020/ })).toHaveTextContent(
    /Anterior/,
  );
});

function createCurrentRates() {
  return RATE_KINDS.map((kind, id) => ({
    ...USURY_CAP,
    id,
    kind,
    effective_date: getBogotaDate(),
  }));
}

test('the summary says when every rate is in force', async () => {
  await renderAsOperator(OperatorRatesScreen, undefined, { rates: createCurrentRates() });

  expect(await screen.findByText('Todos los valores están al día.')).toBeOnTheScreen();
});

test("the summary counts a lapsed cap and an earlier year's fee", async () => {
  const [, carFee, ...otherRates] = createCurrentRates();
  const rates = [
    { ...USURY_CAP, id: 9 },
    { ...carFee, effective_date: '2020-01-01' },
    ...otherRates,
  ];

  await renderAsOperator(OperatorRatesScreen, undefined, { rates });

  expect(await screen.findByText('2 valores por actualizar')).toBeOnTheScreen();
  expect(screen.getByText('Tasa de usura · Traspaso de carro')).toBeOnTheScreen();
});

test('a new usury cap takes a decimal comma and the previous source', async () => {
  server.onPost('/operator/regulatory-rates').reply(201, USURY_CAP);
  await renderAsOperator(OperatorRatesScreen);

  await press('Agregar valor: Tasa de usura');
  fill('Valor', '24,36');
  fill('Vigente desde', '01/02/2027');
  await press('Guardar');

  await screen.findByText('Guardamos el cambio.');
  expect(getRequestBodies('post', '/operator/regulatory-rates')).toEqual([
    { kind: 'usuryCap', value: 24.36, effective_date: '2027-02-01', source: 'Superfinanciera' },
  ]);
});
