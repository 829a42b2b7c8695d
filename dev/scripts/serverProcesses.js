const { spawnSync } = require('node:child_process');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** Creates, migrates and seeds the database. On failure the command has printed the cause. */
function prepareDatabase(...options) {
  const { status, error } = spawnSync(
    'poetry',
    ['run', 'python', '-m', 'dev', 'prepare_database', ...options],
    { cwd: SERVER_DIRECTORY, stdio: 'inherit' },
  );
  if (error) console.error(`Poetry could not be started: ${error.message}`);
  if (status !== 0) process.exit(1);
}

/** Returns the API and the Celery worker with beat, as `concurrently` commands. */
function getServerCommands({ host, port, shouldReload }) {
  const reloadOptions = shouldReload ? '--reload --reload-dir trato --reload-dir config' : '';
  const commands = {
    api: `uvicorn config.asgi:application --host ${host} --port ${port} --lifespan off --log-level warning ${reloadOptions}`,
    worker: 'celery --app config --quiet worker --pool solo',
    beat: 'celery --app config --quiet beat --scheduler celery.beat:Scheduler',
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command: `poetry run ${command}`,
    cwd: SERVER_DIRECTORY,
    env: { DJANGO_SETTINGS_MODULE: 'dev.settings' },
  }));
}

module.exports = { getServerCommands, prepareDatabase };
