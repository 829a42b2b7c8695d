// Exports the production bundles, fails if one holds a file from dev/, and prints their sizes.
const { execSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;

function readJson(file) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}

function sumMegabytes(files) {
  const sizes = files.map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  return (sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(2);
}

// The Hermes compiler ships no build for Linux on Arm.
const bytecodeOption =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`npx expo export --source-maps --output-dir build/bundles ${bytecodeOption}`, {
  cwd: ROOT_DIRECTORY,
  env: { SERVER_URL: 'https://api.example.com', ...process.env },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes('/App.js')) throw new Error(`The ${platform} source map lacks /App.js.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}.`);
  }
  const assetFiles = assets.map((asset) => asset.path);
  console.log(
    `${platform}: ${sumMegabytes([bundle, ...assetFiles])} MB, of which assets ${sumMegabytes(assetFiles)} MB`,
  );
}
