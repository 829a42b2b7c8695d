import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NotificationAlerts } from '../../../app/components/account/NotificationAlerts';
import { NotificationBell } from '../../../app/components/account/NotificationBell';
import { NotificationSettingsScreen } from '../../../app/screens/account/NotificationSettingsScreen';
import { NotificationsScreen } from '../../../app/screens/account/NotificationsScreen';
import { renderScreen } from '../../support/renderScreen';
import { createPage, createUser, getRequestBodies, server } from '../../support/server';

const OLD_BID = {
  id: 'notification-1',
  category: 'bids',
  title: 'Nueva oferta',
  body: 'Respóndela.',
  target_screen: 'BidsInbox',
  target_params: { listingId: 'listing-1' },
  read_at: null,
  created_at: '2026-06-01T12:00:00Z',
};
const NEW_BID = {
  ...OLD_BID,
  id: 'notification-2',
  title: 'Otra oferta',
  created_at: '2026-06-01T13:00:00Z',
};

function BellWithAlerts() {
  return (
    <>
      <NotificationBell />
      <NotificationAlerts />
    </>
  );
}

function setUnread(alerts) {
  server.onGet('/me/notifications/summary').reply(200, { unread_count: alerts.length, alerts });
}

async function receiveNewBid() {
  setUnread([OLD_BID]);
  const rendered = await renderScreen(BellWithAlerts, { user: createUser() });
  await rendered.device.notifications.register();
  await screen.findByLabelText('Notificaciones, 1 sin leer');
  setUnread([NEW_BID, OLD_BID]);
  rendered.emitLiveEvent({ resource: 'notifications' });
  await screen.findByLabelText('Notificaciones, 2 sin leer');
  return rendered;
}

async function pressInboxRow() {
  server.onGet('/me/notifications').reply(200, createPage([OLD_BID]));
  const rendered = await renderScreen(NotificationsScreen, { user: createUser() });
  fireEvent.press(await screen.findByText('Nueva oferta'));
  return rendered;
}

test('an inbox row opens its screen', async () => {
  const { navigate } = await pressInboxRow();

  expect(navigate).toHaveBeenCalledWith('BidsInbox', { listingId: 'listing-1' });
});

test('an opened inbox row is marked read', async () => {
  await pressInboxRow();

  await waitFor(() =>
    expect(server.history.post[0].url).toBe('/me/notifications/notification-1/read'),
  );
});

test('only a notification that arrives while the app runs raises an alert', async () => {
  const { device } = await receiveNewBid();

  expect(device.notifications.alerts.map(({ title }) => title)).toEqual(['Otra oferta']);
});

test('a tapped alert opens its screen', async () => {
  const { device, navigate } = await receiveNewBid();

  await act(async () => device.notifications.tapAlert(device.notifications.alerts[0]));

  expect(navigate).toHaveBeenCalledWith('BidsInbox', { listingId: 'listing-1' });
});

test('turning a category off saves it as muted', async () => {
  server.onGet('/me/notification-settings').reply(200, { muted_alerts: [], muted_messages: [] });
  server.onPut('/me/notification-settings').reply(200);
  await renderScreen(NotificationSettingsScreen, { user: createUser() });

  const [, emailSwitch] = await screen.findAllByLabelText('Ofertas');
  fireEvent(emailSwitch, 'valueChange', false);

  await waitFor(() =>
    expect(getRequestBodies('put', '/me/notification-settings')).toEqual([
      { muted_alerts: [], muted_messages: ['bids'] },
    ]),
  );
});
