import { fireEvent, screen } from '@testing-library/react-native';

import { OperatorReportScreen } from '../../../app/screens/operator/OperatorReportScreen';
import { ClaimPlateScreen } from '../../../app/screens/reports/ClaimPlateScreen';
import { ReportListingScreen } from '../../../app/screens/reports/ReportListingScreen';
import { pressButton } from '../../support/actions';
import { createReport } from '../../support/moderation';
import { renderScreen } from '../../support/renderScreen';
import { createErrorBody, createUser, getRequestBodies, server } from '../../support/server';

describe('reporting a listing', () => {
  const path = '/listings/listing-1/reports';

  async function chooseCategory(title) {
    const params = { listingId: 'listing-1' };
    await renderScreen(ReportListingScreen, { user: createUser(), params });
    fireEvent.press(await screen.findByText(title));
  }

  test('sends the chosen category', async () => {
    server.onPost(path).reply(204);
    await chooseCategory('Parece una estafa');

    await pressButton('Enviar reporte');

    await screen.findByText('Recibimos tu reporte');
    expect(getRequestBodies('post', path)).toEqual([{ category: 'fraud', details: '' }]);
  });

  test('requires details for the category "other"', async () => {
    await chooseCategory('Otro motivo');

    await pressButton('Enviar reporte');

    expect(await screen.findByText('Completa este dato.')).toBeOnTheScreen();
  });

  test('keeps the details when the rate limit refuses it', async () => {
    server.onPost(path).reply(429, createErrorBody('throttled'));
    await chooseCategory('Otro motivo');
    fireEvent.changeText(screen.getByLabelText('Detalles'), 'Está repetida.');

    await pressButton('Enviar reporte');

    await screen.findByText(/Demasiados intentos/);
    expect(screen.getByLabelText('Detalles')).toHaveDisplayValue('Está repetida.');
  });
});

test('a plate claim sends the plate of the route', async () => {
  server.onPost('/plate-claims').reply(204);
  await renderScreen(ClaimPlateScreen, { user: createUser(), params: { plate: 'DRY208' } });
  fireEvent.changeText(await screen.findByLabelText('Cuéntanos tu caso'), 'Es mía.');

  await pressButton('Enviar reclamo');

  await screen.findByText('Recibimos tu reclamo');
  expect(getRequestBodies('post', '/plate-claims')).toEqual([
    { plate: 'DRY208', details: 'Es mía.' },
  ]);
});

test.each([
  ['report', ReportListingScreen, 'Detalles (opcional)'],
  ['plate claim', ClaimPlateScreen, 'Cuéntanos tu caso'],
])('leaving a typed %s asks first', async (_, Screen, fieldLabel) => {
  const params = { listingId: 'listing-1', plate: 'DRY208' };
  await renderScreen(Screen, { user: createUser(), params, isPushed: true });
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), 'Es mía.');

  await pressButton('Atrás');

  expect(await screen.findByRole('button', { name: 'Seguir editando' })).toBeOnTheScreen();
});

describe('deciding a report', () => {
  const path = '/operator/reports/report-1';

  function renderReport(fields) {
    server.onGet(path).reply(200, createReport(fields));
    const user = createUser({ role: 'operator' });
    return renderScreen(OperatorReportScreen, { user, params: { reportId: 'report-1' } });
  }

  test.each([
    ['Descartar', 'Descartar reporte', 'dismiss', 'Descartaste el reporte.'],
    ['Retirar', 'Retirar publicación', 'take-down', 'Retiraste la publicación.'],
    ['Suspender a quien vende', 'Suspender cuenta', 'suspend-seller', 'Suspendiste la cuenta.'],
  ])('"%s" sends the reason', async (actionLabel, confirmLabel, actionPath, toastText) => {
    server.onPost(`${path}/${actionPath}`).reply(200);
    await renderReport();
    await pressButton(actionLabel);
    fireEvent.changeText(await screen.findByLabelText('Motivo'), 'Revisado.');

    await pressButton(confirmLabel);

    await screen.findByText(toastText);
    expect(getRequestBodies('post', `${path}/${actionPath}`)).toEqual([{ reason: 'Revisado.' }]);
  });

  test('a takedown warns of an open introduction', async () => {
    await renderReport({ listing: { status: 'offerAccepted', has_open_introduction: true } });

    await pressButton('Retirar');

    expect(await screen.findByText(/Hay un trato en curso/)).toBeOnTheScreen();
  });

  test('a sold listing has no takedown', async () => {
    await renderReport({ listing: { status: 'sold' } });

    await screen.findByText('Descartar');

    expect(screen.queryByText('Retirar')).not.toBeOnTheScreen();
  });

  test('a resolved report shows its reason instead of the actions', async () => {
    const decision = { decision_reason: 'Fotos copiadas.', decided_at: '2026-01-09T15:00:00Z' };
    await renderReport({ status: 'takenDown', ...decision });

    expect(await screen.findByText('Fotos copiadas.')).toBeOnTheScreen();
    expect(screen.queryByText('Descartar')).not.toBeOnTheScreen();
  });
});
