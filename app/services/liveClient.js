const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * One WebSocket that reconnects with backoff and restores its subscriptions.
 * Events sent while it is down are lost, so `onReady` says when a connection is not the first.
 */
export function createLiveClient({ createSocket, token, onEvent, onReady, onDisconnect }) {
  const watcherCounts = new Map();
  let socket = null;
  let isOpen = false;
  let connectionCount = 0;
  let retryCount = 0;
  let retryTimer = null;

  function sendMessage(message) {
    if (isOpen) socket.send(JSON.stringify(message));
  }

  function sendSubscriptions() {
    sendMessage({ type: 'watch', listing_ids: [...watcherCounts.keys()] });
  }

  function disconnect() {
    clearTimeout(retryTimer);
    isOpen = false;
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function connect() {
    disconnect();
    connectionCount += 1;
    socket = createSocket();
    socket.onopen = () => {
      isOpen = true;
      sendMessage({ type: 'hello', token, listing_ids: [...watcherCounts.keys()] });
    };
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data);
      if (message.type !== 'ready') return onEvent(message);
      retryCount = 0;
      return onReady({ isReconnection: connectionCount > 1 });
    };
    socket.onclose = ({ code }) => {
      isOpen = false;
      onDisconnect(code);
      const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
      retryCount += 1;
      // Jitter keeps clients from reconnecting together after a server restart.
      retryTimer = setTimeout(connect, delay * (0.5 + Math.random() / 2));
    };
  }

  function changeWatcherCounts(listingIds, change) {
    for (const listingId of listingIds) {
      const count = (watcherCounts.get(listingId) ?? 0) + change;
      if (count > 0) watcherCounts.set(listingId, count);
      else watcherCounts.delete(listingId);
    }
    sendSubscriptions();
  }

  /** Returns the function that stops watching. */
  function watchListings(listingIds) {
    changeWatcherCounts(listingIds, 1);
    return () => changeWatcherCounts(listingIds, -1);
  }

  return { connect, disconnect, watchListings };
}
