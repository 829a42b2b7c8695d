import { createLiveClient } from '../../app/services/liveClient';

function connectClient() {
  const sockets = [];
  const onReady = jest.fn();
  const client = createLiveClient({
    token: 'token-1',
    onReady,
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
    createSocket() {
      sockets.push({ send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  });
  client.connect();
  return { client, sockets, onReady };
}

function getLastMessage(socket) {
  return JSON.parse(socket.send.mock.lastCall[0]);
}

beforeEach(() => jest.useFakeTimers());

test('the first message carries the token and the watched listings', () => {
  const { client, sockets } = connectClient();
  client.watchListings(['listing-1']);

  sockets[0].onopen();

  expect(getLastMessage(sockets[0])).toEqual({
    type: 'hello',
    token: 'token-1',
    listing_ids: ['listing-1'],
  });
});

test('a listing stays watched until its last watcher stops', () => {
  const { client, sockets } = connectClient();
  sockets[0].onopen();
  const stopWatching = client.watchListings(['listing-1']);
  client.watchListings(['listing-1']);

  stopWatching();

  expect(getLastMessage(sockets[0]).listing_ids).toEqual(['listing-1']);
});

test('each failed connection doubles the delay before the next', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { sockets } = connectClient();
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(500);
  sockets[1].onclose({ code: 1006 });

  jest.advanceTimersByTime(999);
  const countBeforeDelay = sockets.length;
  jest.advanceTimersByTime(1);

  expect([countBeforeDelay, sockets.length]).toEqual([2, 3]);
});

test('a later connection is reported as a reconnection', () => {
  const { client, sockets, onReady } = connectClient();
  client.connect();

  sockets[1].onmessage({ data: '{"type": "ready"}' });

  expect(onReady).toHaveBeenCalledWith({ isReconnection: true });
});

test('a socket that the server closes for lost events reconnects unprompted', () => {
  const { sockets, onReady } = connectClient();
  sockets[0].onmessage({ data: '{"type": "ready"}' });

  sockets[0].onclose({ code: 4503 });
  jest.advanceTimersByTime(500);
  sockets[1].onmessage({ data: '{"type": "ready"}' });

  expect(onReady).toHaveBeenLastCalledWith({ isReconnection: true });
});

test('a disconnected client does not reconnect', () => {
  const { client, sockets } = connectClient();
  sockets[0].onclose({ code: 1006 });

  client.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
