import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '../../app/components/base';
import { MakeSheet } from '../../app/components/catalog/MakeSheet';
import { pressButton } from '../support/actions';
import { renderScreen } from '../support/renderScreen';
import { createUser, server } from '../support/server';

const MAKE = { id: 2, name: 'Volkswagen', aliases: ['VW'] };
const MAKES_BY_BUTTON = {
  Edit: MAKE,
  'Edit with new aliases': { ...MAKE, aliases: ['Volks'] },
  'Edit another': { id: 3, name: 'Lada', aliases: [] },
};

function MakeScreen() {
  const [make, setMake] = useState(null);
  if (make) return <MakeSheet make={make} onClose={() => setMake(null)} />;
  return Object.entries(MAKES_BY_BUTTON).map(([label, buttonMake]) => (
    <Button key={label} label={label} onPress={() => setMake(buttonMake)} />
  ));
}

async function typeName(name) {
  await renderScreen(MakeScreen, { user: createUser({ role: 'operator' }) });
  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('Nombre'), name);
}

async function reopenSheet(buttonLabel = 'Edit') {
  await pressButton('Cerrar');
  await pressButton(buttonLabel);
}

test('a dismissed edit returns, marked as a draft', async () => {
  await typeName('Wagen');

  await reopenSheet();

  expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Wagen');
  expect(screen.getByText('Borrador recuperado')).toBeOnTheScreen();
});

test('an unchanged form leaves no draft', async () => {
  await typeName('Volkswagen');

  await reopenSheet();

  expect(screen.queryByText('Borrador recuperado')).toBeNull();
});

test('a draft belongs to one row', async () => {
  await typeName('Wagen');

  await reopenSheet('Edit another');

  expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Lada');
});

test('a field that was not edited shows its latest saved value', async () => {
  await typeName('Wagen');

  await reopenSheet('Edit with new aliases');

  expect(screen.getByLabelText('Otros nombres (opcional)')).toHaveDisplayValue('Volks');
});

test('a discarded draft does not return', async () => {
  await typeName('Wagen');
  await reopenSheet();

  await pressButton('Descartar');
  await reopenSheet();

  expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Volkswagen');
});

test('a sent edit leaves no draft', async () => {
  server.onPut('/operator/catalog/makes/2').reply(200, MAKE);
  await typeName('Wagen');

  await pressButton('Guardar');
  await pressButton('Edit');

  expect(screen.queryByText('Borrador recuperado')).toBeNull();
});
