// Renders each vehicle SVG, in each of its colours, to the WebP files that the seed uploads.
// Usage: node dev/illustrations/render.js [body style ...]
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { findChromium } = require('../scripts/chromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../server/dev/seed/illustrations');
const VIEWPORT = { width: 1280, height: 960 };
const WEBP_QUALITY = 82;

const PAINTS = {
  red: '#b80f22',
  blue: '#17529f',
  white: '#e2e5e9',
  silver: '#a3abb4',
  grey: '#505862',
  black: '#1c1f25',
  orange: '#dd5a14',
  green: '#3d5c4b',
  teal: '#2b8792',
};

const COLOURS_BY_BODY_STYLE = {
  hatchback: ['red', 'blue', 'white', 'silver', 'orange', 'teal'],
  sedan: ['red', 'blue', 'white', 'silver', 'grey', 'black'],
  suv: ['red', 'blue', 'white', 'silver', 'grey', 'black', 'orange', 'green'],
  pickup: ['red', 'blue', 'white', 'grey'],
  'street-bike': ['red', 'blue', 'black'],
  'trail-bike': ['red', 'blue'],
  scooter: ['white', 'teal'],
};

function readSource(name) {
  return fs.readFileSync(path.join(__dirname, name), 'utf8');
}

// The vehicle refers to the shared parts by id, so all sources go into one document.
function buildDocument(bodyStyle, colour) {
  const sources = ['studio.svg', 'car-parts.svg', 'motorcycle-parts.svg', `${bodyStyle}.svg`];
  return `<style>${readSource('materials.css')}</style>
    <body style="--paint: ${PAINTS[colour]}">${sources.map(readSource).join('')}</body>`;
}

async function renderIllustrations(bodyStyles) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: VIEWPORT });
  for (const bodyStyle of bodyStyles) {
    for (const colour of COLOURS_BY_BODY_STYLE[bodyStyle]) {
      await page.setContent(buildDocument(bodyStyle, colour));
      const outputPath = path.join(OUTPUT_DIRECTORY, `${bodyStyle}-${colour}.webp`);
      await page.screenshot({ path: outputPath, type: 'webp', quality: WEBP_QUALITY });
    }
  }
  await browser.close();
}

const bodyStyleArguments = process.argv.slice(2);
renderIllustrations(
  bodyStyleArguments.length > 0 ? bodyStyleArguments : Object.keys(COLOURS_BY_BODY_STYLE),
);
