const { concurrently } = require('concurrently');
const { execSync } = require('node:child_process');
const { rmSync } = require('node:fs');
const path = require('node:path');

const { apiPort, appPort } = require('../../e2e/support/stack');
const { getServerCommands, prepareDatabase } = require('./serverProcesses');

const BUILD_DIRECTORY = path.join(__dirname, '../../build');

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432/trato');
databaseUrl.pathname += '_e2e';
process.env.DATABASE_URL = databaseUrl.href;
process.env.DATA_DIRECTORY = path.join(BUILD_DIRECTORY, 'e2e-data');
process.env.PUBLIC_URL = `http://localhost:${apiPort}`;

rmSync(process.env.DATA_DIRECTORY, { recursive: true, force: true });
prepareDatabase('--reset');

const exportDirectory = path.join(__dirname, '..');
execSync('npx expo export --platform web --output-dir .expo/preview', {
  cwd: exportDirectory,
  stdio: 'inherit',
});

concurrently(
  [
    ...getServerCommands({ host: '127.0.0.1', port: apiPort, shouldReload: false }),
    {
      name: 'app',
      command: `npx sirv .expo/preview --single --quiet --host localhost --port ${appPort}`,
      cwd: exportDirectory,
    },
  ],
  { killOthersOn: ['success', 'failure'] },
).result.catch(() => {
  process.exitCode = 1;
});
