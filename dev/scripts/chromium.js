const which = require('which');

// The headless shell starts in a third of the time, so it comes first where it is installed.
const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const paths = COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? paths.find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH.');
  return executablePath;
}

module.exports = { findChromium };
