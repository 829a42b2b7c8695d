const { concurrently } = require('concurrently');
const path = require('node:path');

const { getPorts } = require('../ports');
const { getServerCommands, prepareDatabase } = require('./serverProcesses');

const { apiPort, appPort } = getPorts(process.env.PORT_OFFSET);

prepareDatabase();
console.log(`API: http://localhost:${apiPort}  Browser preview: http://localhost:${appPort}`);

const { result } = concurrently(
  [
    ...getServerCommands({ host: '0.0.0.0', port: apiPort, shouldReload: true }),
    // Expo prints its QR code only to a terminal, which raw mode hands it.
    {
      name: 'app',
      command: `npx expo start --go --port ${appPort} ${process.argv.slice(2).join(' ')}`,
      cwd: path.join(__dirname, '..'),
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);
result.catch(() => {
  process.exitCode = 1;
});
