// Renders the PNG files of assets/ from assets/mark.svg: `node dev/scripts/renderIcons.js`.
const { chromium } = require('@playwright/test');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { findChromium } = require('./chromium');

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const SQUARE_GROUND = 'rect { rx: 0 }';
const NO_GROUND = 'rect { display: none }';

const ICONS = [
  { name: 'icon', size: 1024, css: SQUARE_GROUND },
  { name: 'splash', size: 512, css: '' },
  { name: 'adaptive-icon-background', size: 512, css: `${SQUARE_GROUND} path { display: none }` },
  // Android masks all but the central two thirds of an adaptive icon.
  { name: 'adaptive-icon-foreground', size: 512, css: `${NO_GROUND} svg { scale: 0.64 }` },
  { name: 'notification-icon', size: 96, css: `${NO_GROUND} svg { scale: 1.3 }` },
];

async function renderIcons() {
  const mark = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${mark}`);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
