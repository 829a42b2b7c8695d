const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./dev/scripts/chromium');
const { appUrl, isExternalStack } = require('./e2e/support/stack');

function createScreenshotProject(name, { width, height, fontScale }) {
  return {
    name,
    testDir: 'e2e/screenshots',
    testMatch: '*.shots.js',
    use: { viewport: { width, height }, deviceScaleFactor: 1.5, fontScale },
  };
}

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: isExternalStack ? 1 : 2,
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: appUrl,
    actionTimeout: 20_000,
    locale: 'es-CO',
    timezoneId: 'America/Bogota',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    // Hinting distorts Poppins' letter spacing, which a phone does not do.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'benchmark',
      testDir: 'e2e/benchmarks',
      testMatch: '*.benchmark.js',
      timeout: 300_000,
      workers: 1,
    },
    createScreenshotProject('390x844', { width: 390, height: 844 }),
    createScreenshotProject('360x640', { width: 360, height: 640 }),
    createScreenshotProject('large-text', { width: 360, height: 640, fontScale: 1.3 }),
  ],
  webServer: isExternalStack
    ? undefined
    : {
        command: 'node dev/scripts/startTestStack.js',
        url: appUrl,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      },
});
