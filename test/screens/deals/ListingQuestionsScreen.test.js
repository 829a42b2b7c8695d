import { fireEvent, screen } from '@testing-library/react-native';

import { QuestionsSection } from '../../../app/components/questions/QuestionsSection';
import { ListingQuestionsScreen } from '../../../app/screens/deals/ListingQuestionsScreen';
import { pressButton } from '../../support/actions';
import { createVehicleSummary } from '../../support/deals';
import { renderScreen } from '../../support/renderScreen';
import {
  createErrorBody,
  createPage,
  createUser,
  getRequestBodies,
  server,
} from '../../support/server';

const PATH = '/listings/listing-1/questions';

function createQuestion(id) {
  const created_at = '2026-06-05T12:00:00Z';
  return { id, text: `Pregunta ${id}`, answer: '', created_at, answered_at: null, is_own: false };
}

function renderQuestions({ user = createUser(), questions = [], listingFields } = {}) {
  server.onGet('/listings/listing-1').reply(200, createVehicleSummary(listingFields));
  server.onGet(PATH).reply(200, createPage(questions));
  return renderScreen(ListingQuestionsScreen, { user, params: { listingId: 'listing-1' } });
}

async function typeQuestion(text) {
  await pressButton('Hacer una pregunta');
  fireEvent.changeText(screen.getByLabelText('Tu pregunta'), text);
}

test('a guest is asked to sign in before asking', async () => {
  server.onGet('/config').reply(200, { sign_in_channels: ['email'] });
  await renderQuestions({ user: null });

  await pressButton('Hacer una pregunta');

  expect(await screen.findByRole('button', { name: 'Enviar código' })).toBeOnTheScreen();
});

test('a question is sent trimmed', async () => {
  server.onPost(PATH).reply(201, {});
  await renderQuestions();

  await typeQuestion(' ¿Tiene dos llaves? ');
  await pressButton('Enviar pregunta');

  await screen.findByText(/^Enviamos tu pregunta/);
  expect(getRequestBodies('post', PATH)).toEqual([{ text: '¿Tiene dos llaves?' }]);
});

test('a refused question keeps its text and names the cause', async () => {
  server.onPost(PATH).reply(400, createErrorBody('contains_phone', 'text'));
  await renderQuestions();

  await typeQuestion('Llámame al 310 555 1234');
  await pressButton('Enviar pregunta');

  expect(await screen.findByText(/^Quita el teléfono/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tu pregunta')).toHaveDisplayValue('Llámame al 310 555 1234');
});

test('closing the sheet keeps the typed text', async () => {
  await renderQuestions();
  await typeQuestion('¿Tiene');

  await pressButton('Cerrar');
  await pressButton('Hacer una pregunta');

  expect(screen.getByLabelText('Tu pregunta')).toHaveDisplayValue('¿Tiene');
});

test('a sent question does not return as a draft', async () => {
  server.onPost(PATH).reply(201, {});
  await renderQuestions();
  await typeQuestion('¿Tiene dos llaves?');
  await pressButton('Cerrar');
  await pressButton('Hacer una pregunta');
  await pressButton('Enviar pregunta');
  await screen.findByText(/^Enviamos tu pregunta/);

  await pressButton('Hacer una pregunta');

  expect(screen.getByLabelText('Tu pregunta')).toHaveDisplayValue('');
});

test('the seller publishes an answer', async () => {
  server.onPut('/questions/1/answer').reply(200, {});
  await renderQuestions({ questions: [createQuestion('1')], listingFields: { is_owner: true } });

  await pressButton('Responder');
  fireEvent.changeText(screen.getByLabelText('Tu respuesta'), 'Sí, las dos.');
  await pressButton('Publicar respuesta');

  await screen.findByText('Publicamos tu respuesta.');
  expect(getRequestBodies('put', '/questions/1/answer')).toEqual([{ answer: 'Sí, las dos.' }]);
});

test('a sold listing offers no question button', async () => {
  await renderQuestions({ listingFields: { status: 'sold' } });

  await screen.findByText('Esta publicación no recibe preguntas.');

  expect(screen.queryByText('Hacer una pregunta')).not.toBeOnTheScreen();
});

test('the section links to the full list beyond three questions', async () => {
  server.onGet(PATH).reply(200, createPage(['1', '2', '3', '4'].map(createQuestion)));
  const { navigate } = await renderScreen(() => (
    <QuestionsSection listing={createVehicleSummary()} />
  ));

  await pressButton('Ver todas las preguntas');

  expect(navigate).toHaveBeenCalledWith('ListingQuestions', { listingId: 'listing-1' });
});
