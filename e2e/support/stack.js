const { getPorts } = require('../../dev/ports');

const TEST_PORT_OFFSET = 1000;

// With E2E_PORT_OFFSET set, the tests use the `npm run dev` stack that runs at that offset.
const isExternalStack = process.env.E2E_PORT_OFFSET !== undefined;
const { apiPort, appPort } = getPorts(process.env.E2E_PORT_OFFSET ?? TEST_PORT_OFFSET);

module.exports = {
  isExternalStack,
  apiPort,
  appPort,
  apiUrl: `http://127.0.0.1:${apiPort}`,
  appUrl: `http://localhost:${appPort}`,
};
