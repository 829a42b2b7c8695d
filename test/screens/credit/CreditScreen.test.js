import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { InstalmentEstimate } from '../../../app/components/credit/InstalmentEstimate';
import { getBogotaDate } from '../../../app/domain/dates';
import { CreditScreen } from '../../../app/screens/credit/CreditScreen';
import {
  createApplication,
  createApproval,
  createLenderResponse,
  LENDERS,
} from '../../support/credit';
import { renderScreen } from '../../support/renderScreen';
import { createPage, createUser, getRequestBodies, server } from '../../support/server';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function renderApplications(responses) {
  server.onGet('/credit/applications').reply(200, createPage([createApplication({ responses })]));
  const rendered = await renderScreen(CreditScreen, {
    user: createUser(),
    params: { section: 'applications' },
  });
  await screen.findByText('Banco Ceiba');
  return rendered;
}

describe('simulator', () => {
  test('works for a guest with no connection', async () => {
    server.onGet().networkError();
    await renderScreen(CreditScreen, { isOnline: false });

    fireEvent.changeText(screen.getByLabelText('Monto'), '$ 8.000.000');
    fireEvent.changeText(screen.getByLabelText('Plazo'), '36');
    fireEvent.changeText(screen.getByLabelText('Tasa mensual'), '2,0');

    expect(await screen.findByText('$ 313.863')).toBeOnTheScreen();
  });

  test('the term slider ends at 84 months', async () => {
    await renderScreen(CreditScreen);

    fireEvent(screen.getByLabelText('Ajustar: Plazo'), 'valueChange', 13);

    expect(await screen.findByDisplayValue('84')).toBeOnTheScreen();
  });

  test("a slider's move renders its own field only", async () => {
    await renderScreen(CreditScreen);
    const termSliderProps = screen.getByLabelText('Ajustar: Plazo').props;

    fireEvent(screen.getByLabelText('Ajustar: Monto'), 'valueChange', 1);

    await screen.findByDisplayValue('$ 1.000.000');
    expect(screen.getByLabelText('Ajustar: Plazo').props).toBe(termSliderProps);
  });

  test('the annual rate follows the monthly rate', async () => {
    await renderScreen(CreditScreen);

    fireEvent.changeText(screen.getByLabelText('Tasa mensual'), '2');

    expect(await screen.findByText('Equivale a 26,82 % E.A.')).toBeOnTheScreen();
  });

  test("a listing's down payment follows the amount", async () => {
    await renderScreen(CreditScreen, { params: { vehiclePrice: 74_500_000 } });

    fireEvent.changeText(screen.getByLabelText('Monto'), '$ 70.000.000');

    expect(await screen.findByText(/cuota inicial sería de \$ 4\.500\.000/)).toBeOnTheScreen();
  });

  test.each([
    ['Monto', '999.999', 'Debe estar entre $ 1.000.000 y $ 500.000.000.'],
    ['Plazo', '85', 'Debe estar entre 12 y 84.'],
    ['Tasa mensual', '5,1', 'Debe estar entre 0 % y 5 %.'],
    ['Tasa mensual', '0,001', 'Usa máximo dos decimales.'],
  ])('%s of %s gets its message under the field', async (label, text, expectedMessage) => {
    await renderScreen(CreditScreen);

    fireEvent.changeText(screen.getByLabelText(label), text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('warns only once the rate passes the usury cap', async () => {
    const usuryCap = { kind: 'usuryCap', value: 25.52, effective_date: getBogotaDate() };
    server.onGet('/catalog/regulatory-rates').reply(200, createPage([usuryCap]));
    await renderScreen(CreditScreen);

    fireEvent.changeText(screen.getByLabelText('Tasa mensual'), '1,92');
    await screen.findByText(/Supera la usura/);
    fireEvent.changeText(screen.getByLabelText('Tasa mensual'), '1,91');

    await waitFor(() => expect(screen.queryByText(/Supera la usura/)).not.toBeOnTheScreen());
  });

  test("carries a listing's loan to the application form", async () => {
    server.onGet('/credit/lenders').reply(200, createPage(LENDERS));
    const { navigate } = await renderScreen(CreditScreen, {
      user: createUser(),
      params: { vehiclePrice: 74_500_000 },
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Solicitar a 2 entidades' }));

    await waitFor(() =>
      expect(navigate).toHaveBeenCalledWith('CreditApplicationForm', {
        amount: 59_600_000,
        termMonths: 60,
        vehiclePrice: 74_500_000,
      }),
    );
  });
});

describe("a listing's estimate", () => {
  const Estimate = () => <InstalmentEstimate price={74_500_000} />;

  test('states the instalment and its assumptions', async () => {
    await renderScreen(Estimate);

    expect(screen.getByText('Cuota estimada $ 1.513.448')).toBeOnTheScreen();
    expect(screen.getByText('20 % inicial · 60 meses · 1,5 % M.V.')).toBeOnTheScreen();
  });

  test('opens the simulator with the price', async () => {
    const { navigate } = await renderScreen(Estimate);

    pressButton('Simular crédito');

    expect(navigate).toHaveBeenCalledWith('Tabs', {
      screen: 'Credit',
      params: { section: 'simulator', vehiclePrice: 74_500_000 },
    });
  });
});

describe('my applications', () => {
  test("a live event brings the advisor's name and message", async () => {
    const { emitLiveEvent } = await renderApplications([createLenderResponse()]);
    const answered = createApplication({ responses: [createApproval()] });
    server.onGet('/credit/applications').reply(200, createPage([answered]));

    emitLiveEvent({ resource: 'credit' });

    expect(await screen.findByText('Camila Rojas te asesora')).toBeOnTheScreen();
    expect(screen.getByText('Llámame y agendamos la firma.')).toBeOnTheScreen();
  });

  test('marks the approval with the lowest rate', async () => {
    await renderApplications([
      createApproval(),
      createApproval({ id: 'response-2', lender: LENDERS[1], approved_monthly_rate: 1.2 }),
    ]);

    expect(
      within(screen.getByLabelText('Financiera Guadua')).getByText('Menor tasa'),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('Menor tasa')).toHaveLength(1);
  });

  test('choosing an approval waits for confirmation', async () => {
    server.onPost('/lender-responses/response-1/choose').reply(200);
    await renderApplications([createApproval()]);

    pressButton('Elegir');
    expect(server.history.post).toHaveLength(0);
    pressButton('Elegir este crédito');

    expect(await screen.findByText('Le avisamos a Banco Ceiba.')).toBeOnTheScreen();
  });

  test('a reply goes to the lender that asked', async () => {
    server.onPost('/lender-responses/response-1/reply').reply(200);
    await renderApplications([createLenderResponse({ status: 'needsInfo', message: '¿Empleo?' })]);

    pressButton('Responder');
    fireEvent.changeText(screen.getByLabelText('Tu respuesta'), ' Cuatro años. ');
    pressButton('Enviar respuesta');

    await screen.findByText('Enviamos tu respuesta.');
    expect(getRequestBodies('post', '/lender-responses/response-1/reply')).toEqual([
      { text: 'Cuatro años.' },
    ]);
  });

  test('a withdrawn question shows as unanswered and takes no reply', async () => {
    await renderApplications([createLenderResponse({ status: 'needsInfo', is_withdrawn: true })]);

    expect(screen.getByText('Sin respuesta')).toBeOnTheScreen();
    expect(screen.queryByText('Responder')).not.toBeOnTheScreen();
  });
});
