const API_PORT = 8000;
const APP_PORT = 8081;

/** Both ports move by the same offset, so that several stacks can run side by side. */
function getPorts(offset = 0) {
  return { apiPort: API_PORT + Number(offset), appPort: APP_PORT + Number(offset) };
}

/** Returns the API's URL on the host that serves the app at "hostname:port". */
function getServerUrl(appHost) {
  const [hostname, appPort] = appHost.split(':');
  return `http://${hostname}:${getPorts(appPort - APP_PORT).apiPort}`;
}

module.exports = { getPorts, getServerUrl };
