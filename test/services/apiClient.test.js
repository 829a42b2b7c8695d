import { apiClient, setCredentials } from '../../app/services/apiClient';
import { createErrorBody, server } from '../support/server';

test('a request carries the Bearer token', async () => {
  setCredentials({ token: 'token-1' });
  server.onGet('/me').reply(200);

  await apiClient.get('/me');

  expect(server.history.get[0].headers.Authorization).toBe('Bearer token-1');
});

test('a request with no response fails as no_connection', async () => {
  server.onGet('/me').networkError();

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'no_connection' });
});

test("a proxy's error page fails as service_unavailable", async () => {
  server.onGet('/me').reply(502, '<html>Bad gateway</html>');

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('a late 401 for a previous token does not end the current session', async () => {
  const onRevoked = jest.fn();
  server.onGet('/me').reply(401, createErrorBody('authentication_failed'));
  setCredentials({ token: 'previous' });
  const request = apiClient.get('/me');
  setCredentials({ token: 'current', onRevoked });

  await request.catch(() => {});

  expect(onRevoked).not.toHaveBeenCalled();
});
