import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AdvisorApplicationScreen } from '../../../app/screens/advisor/AdvisorApplicationScreen';
import { AdvisorScreen } from '../../../app/screens/advisor/AdvisorScreen';
import { createApplication, createLenderResponse, LENDERS } from '../../support/credit';
import { renderScreen } from '../../support/renderScreen';
import {
  createErrorBody,
  createPage,
  createUser,
  getRequestBodies,
  server,
} from '../../support/server';

const RESPONSE_URL = '/lender-responses/response-1';
const QUEUE_URL = '/advisor/lender-responses';
const ADVISOR = createUser({ role: 'advisor', partner: LENDERS[0] });
const COLLEAGUE = { id: 'user-2', full_name: 'Esteban Pardo' };

function createAdvisorResponse(fields = {}) {
  return createLenderResponse({
    version: 1,
    advisor: null,
    created_at: '2027-01-08T15:00:00Z',
    application: createApplication({
      full_name: 'Andrés Muñoz',
      id_type: 'CC',
      id_number: '1020304052',
      phone: '+573000000002',
      email: '',
      city: { id: 1, name: 'Cali' },
    }),
    ...fields,
  });
}

async function renderReview() {
  server.onGet(RESPONSE_URL).reply(200, createAdvisorResponse());
  server.onPut(RESPONSE_URL).reply(200, createAdvisorResponse({ version: 2 }));
  const rendered = await renderScreen(AdvisorApplicationScreen, {
    user: ADVISOR,
    params: { responseId: 'response-1' },
  });
  await screen.findByText('Andrés Muñoz');
  return rendered;
}

function selectAnswer(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function sendAnswer() {
  fireEvent.press(screen.getByRole('button', { name: 'Enviar respuesta' }));
}

function expectRequestBody(expectedBody) {
  return waitFor(() => expect(getRequestBodies('put', RESPONSE_URL)).toEqual([expectedBody]));
}

describe('queue', () => {
  test('a filter shows its count and lists that status', async () => {
    server.onGet(`${QUEUE_URL}/counts`).reply(200, { reviewing: 7 });
    server
      .onGet(QUEUE_URL, { params: { status: 'reviewing' } })
      .reply(200, createPage([createAdvisorResponse({ status: 'reviewing', advisor: COLLEAGUE })]));
    await renderScreen(AdvisorScreen, { user: ADVISOR });

    fireEvent.press(await screen.findByRole('radio', { name: 'En estudio · 7' }));

    expect(await screen.findByText('Esteban Pardo')).toBeOnTheScreen();
  });

  test('a search covers every status', async () => {
    server
      .onGet(QUEUE_URL, { params: { search: 'munoz' } })
      .reply(200, createPage([createAdvisorResponse()]));
    await renderScreen(AdvisorScreen, { user: ADVISOR });

    fireEvent.changeText(screen.getByLabelText('Nombre o documento'), ' munoz ');

    expect(await screen.findByText('Andrés Muñoz')).toBeOnTheScreen();
  });
});

describe('review', () => {
  test('shows the debt ratio with the estimated instalment', async () => {
    await renderReview();

    expect(screen.getByText('29 % · Bajo')).toBeOnTheScreen();
  });

  test('taking a new application sets reviewing', async () => {
    await renderReview();

    fireEvent.press(screen.getByRole('button', { name: 'Tomar' }));

    await expectRequestBody({ version: 1, status: 'reviewing', message: '' });
  });

  test('a confirmed approval sends its terms', async () => {
    await renderReview();
    selectAnswer('Aprobar');
    fireEvent.changeText(await screen.findByLabelText('Tasa mensual'), '1,35');
    sendAnswer();

    fireEvent.press(await screen.findByRole('button', { name: 'Aprobar' }));

    await expectRequestBody({
      version: 1,
      status: 'approved',
      message: '',
      approved_amount: 50_000_000,
      approved_monthly_rate: 1.35,
      approved_term_months: 60,
    });
  });

  test('asking for information requires a question', async () => {
    await renderReview();
    selectAnswer('Pedir datos');

    sendAnswer();

    expect(await screen.findByText('Completa este dato.')).toBeOnTheScreen();
  });

  test("an answer begun before a colleague's update keeps the version that was read", async () => {
    const { emitLiveEvent } = await renderReview();
    selectAnswer('Dejar en estudio');
    server
      .onGet(RESPONSE_URL)
      .reply(200, createAdvisorResponse({ version: 2, status: 'reviewing', advisor: COLLEAGUE }));
    emitLiveEvent({ resource: 'credit' });
    await screen.findByText(/cambió mientras escribías/);

    sendAnswer();

    await expectRequestBody({ version: 1, status: 'reviewing', message: '' });
  });

  test('a stale update says so and keeps the message', async () => {
    await renderReview();
    server.onPut(RESPONSE_URL).reply(409, createErrorBody('stale_response'));
    selectAnswer('Dejar en estudio');
    fireEvent.changeText(screen.getByLabelText('Mensaje (opcional)'), 'Hoy te cuento.');

    sendAnswer();

    await screen.findByText(/Alguien actualizó esta solicitud/);
    expect(screen.getByDisplayValue('Hoy te cuento.')).toBeOnTheScreen();
  });
});
