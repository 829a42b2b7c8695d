export const network = {
  watchConnection(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    reportState();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    return () => controller.abort();
  },

  createSocket: (url) => new WebSocket(url),
};
