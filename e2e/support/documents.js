import { randomUUID } from 'node:crypto';

import { DOCUMENT_KINDS } from '../../app/pdf/templates';
import { DOCUMENT_SET } from '../../test/fixtures/documents';
import { callApi } from './api';
import { getButton, getInput, pickOption } from './app';

async function fillInputs(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await getInput(page, label).fill(text);
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name }).click();
}

/** Fills each step of the form as a Colombian types it, without leaving the step. */
export const STEP_FILLERS = {
  plate: (page) => fillInputs(page, { Placa: 'jkl-427' }),

  async seller(page) {
    await getButton(page, 'Yo soy quien vende').click();
    await page.getByRole('checkbox').click();
    await fillInputs(page, { Dirección: 'Cra. 7 # 45-10', Teléfono: '300 123 4567' });
  },

  async buyer(page) {
    await getButton(page, 'Segundo apellido: No aplica').click();
    await fillInputs(page, {
      'Número de documento': '79.456.123',
      Nombres: 'Andrés Felipe',
      'Primer apellido': 'Muñoz',
      Dirección: 'Calle 10 # 43-20',
      Ciudad: 'Medellín',
      Teléfono: '+57 3109876543',
    });
  },

  async vehicle(page) {
    await pickOption(page, 'Clase de vehículo', 'Camioneta');
    await chooseOption(page, 'Gasolina');
    await getButton(page, 'Número de serie: No aplica').click();
    await fillInputs(page, {
      'Ciudad de matrícula': 'Bogotá',
      'Número de chasis': '3N8CP5HD1ML123456',
      VIN: '3N8CP5HD1ML123456',
      'Número de motor': 'hr16-123456t',
      Capacidad: '5',
      'Tipo de carrocería': 'Wagon',
      Color: 'Naranja',
      Cilindrada: '1.598',
      Año: '2021',
      Línea: 'Kicks',
      Marca: 'Nissan',
    });
  },

  async terms(page) {
    await getButton(page, 'Transferencia').click();
    await chooseOption(page, 'No tiene');
    await fillInputs(page, {
      'Ciudad de la firma': 'Bogotá',
      'Kilometraje al entregar': '67.000 km',
      'Precio de venta': '$ 71.200.000',
    });
  },

  agent: (page) => chooseOption(page, /^Quien compra/),
};

export async function completeForm(page) {
  for (const fillStep of Object.values(STEP_FILLERS)) {
    await fillStep(page);
    await getButton(page, 'Continuar').click();
  }
}

/** Stores a set in the account, as another phone would. Each file holds its kind's name. */
export function storeDocumentSet(session, details = DOCUMENT_SET.details) {
  const body = new FormData();
  body.append('id', randomUUID());
  body.append('generated_at', new Date().toISOString());
  body.append('details', JSON.stringify(details));
  DOCUMENT_KINDS.forEach((kind) => body.append(kind, new Blob([`%PDF-${kind}%%EOF`]), 'a.pdf'));
  return callApi('POST', '/documents', { session, body });
}
