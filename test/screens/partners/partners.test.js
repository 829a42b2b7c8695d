import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OperatorPartnerApplicationScreen } from '../../../app/screens/operator/OperatorPartnerApplicationScreen';
import { OperatorPartnerScreen } from '../../../app/screens/operator/OperatorPartnerScreen';
import { PartnerApplicationScreen } from '../../../app/screens/partners/PartnerApplicationScreen';
import { pressButton } from '../../support/actions';
import { createPartner, createPartnerApplication } from '../../support/moderation';
import { renderScreen } from '../../support/renderScreen';
import { createErrorBody, createUser, getRequestBodies, server } from '../../support/server';

const operator = createUser({ role: 'operator' });

describe('the applicant', () => {
  const path = '/me/partner-application';

  function renderApplication(application, user = createUser()) {
    server.onGet(path).reply(200, { application });
    return renderScreen(PartnerApplicationScreen, { user, isPushed: true });
  }

  test('sends the form with the NIT in digits', async () => {
    server.onPost(path).reply(201, createPartnerApplication());
    await renderApplication(null);
    fireEvent.changeText(await screen.findByLabelText('Nombre de la empresa'), 'Banco Ceiba');
    fireEvent.changeText(screen.getByLabelText('NIT'), '900.123.456-8');
    fireEvent.press(screen.getByText('Entidad de crédito'));

    await pressButton('Enviar solicitud');

    await screen.findByText('Enviamos tu solicitud.');
    expect(getRequestBodies('post', path)).toEqual([
      {
        kind: 'lender',
        company_name: 'Banco Ceiba',
        tax_id: '9001234568',
        city_id: 1,
        message: '',
      },
    ]);
  });

  test('is asked before leaving a typed form', async () => {
    await renderApplication(null);
    fireEvent.changeText(await screen.findByLabelText('Nombre de la empresa'), 'Banco Ceiba');

    await pressButton('Atrás');

    expect(await screen.findByRole('button', { name: 'Seguir editando' })).toBeOnTheScreen();
  });

  test('sees a pending application instead of the form', async () => {
    await renderApplication(createPartnerApplication());

    expect(await screen.findByText('En revisión')).toBeOnTheScreen();
    expect(screen.queryByText('Enviar solicitud')).not.toBeOnTheScreen();
  });

  test('reads the reason of a rejection above the filled form', async () => {
    await renderApplication(
      createPartnerApplication({ status: 'rejected', decision_reason: 'El NIT no existe.' }),
    );

    expect(await screen.findByText(/Motivo: El NIT no existe/)).toBeOnTheScreen();
    expect(screen.getByLabelText('NIT')).toHaveDisplayValue('900.123.456-8');
  });

  test('is told when their partner is deactivated', async () => {
    await renderApplication(null, createUser({ partner: createPartner({ is_active: false }) }));

    expect(await screen.findByText('Autos del Valle está desactivado')).toBeOnTheScreen();
  });
});

describe('the operator, on an application', () => {
  const path = '/operator/partner-applications/application-1';

  function renderReview() {
    server.onGet(path).reply(200, createPartnerApplication());
    const params = { applicationId: 'application-1' };
    return renderScreen(OperatorPartnerApplicationScreen, { user: operator, params });
  }

  test('is told when the company is already a partner', async () => {
    server.onPost(`${path}/approve`).reply(409, createErrorBody('partner_exists'));
    await renderReview();
    await pressButton('Aprobar');

    await pressButton('Aprobar aliado');

    expect(await screen.findByText(/Ya hay un aliado con ese nombre/)).toBeOnTheScreen();
  });

  test('rejects with a reason', async () => {
    server.onPost(`${path}/reject`).reply(200);
    await renderReview();
    await pressButton('Rechazar');
    fireEvent.changeText(await screen.findByLabelText('Motivo'), 'El NIT no existe.');

    await pressButton('Rechazar solicitud');

    await screen.findByText('Rechazaste la solicitud.');
    expect(getRequestBodies('post', `${path}/reject`)).toEqual([{ reason: 'El NIT no existe.' }]);
  });
});

describe('the operator, on a partner', () => {
  const path = '/operator/partners/partner-1';

  function renderPartner(fields) {
    server.onGet(path).reply(200, createPartner(fields));
    const params = { partnerId: 'partner-1' };
    return renderScreen(OperatorPartnerScreen, { user: operator, params });
  }

  test('is told when a contact has no account', async () => {
    server.onPost(`${path}/staff`).reply(400, createErrorBody('account_not_found', 'contact'));
    await renderPartner();
    await pressButton('Agregar persona');
    fireEvent.changeText(await screen.findByLabelText('Correo o celular'), 'ana@example.com');

    await pressButton('Agregar al equipo');

    expect(await screen.findByText(/Nadie entra a Trato con ese dato/)).toBeOnTheScreen();
  });

  test('gets a dismissed contact back on reopening its sheet', async () => {
    await renderPartner();
    await pressButton('Agregar persona');
    fireEvent.changeText(await screen.findByLabelText('Correo o celular'), 'ana@example.com');

    await pressButton('Cerrar');
    await pressButton('Agregar persona');

    expect(screen.getByLabelText('Correo o celular')).toHaveDisplayValue('ana@example.com');
  });

  test('removes a staff member after confirming', async () => {
    server.onDelete(`${path}/staff/account-1`).reply(200);
    await renderPartner();
    await pressButton('Quitar a Óscar Beltrán');

    await pressButton('Quitar del equipo');

    expect(await screen.findByText('Ya no hace parte del equipo.')).toBeOnTheScreen();
  });

  test('reactivates an inactive partner', async () => {
    server.onPost(`${path}/reactivate`).reply(200);
    await renderPartner({ is_active: false });
    await pressButton('Reactivar aliado');

    await pressButton('Reactivar');

    await waitFor(() => expect(getRequestBodies('post', `${path}/reactivate`)).toHaveLength(1));
  });
});
