import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

const SETTLE_DELAY_MS = 700;
const SERIOUS_IMPACTS = ['serious', 'critical'];
// Failed requests are the subject of the error and offline states.
const NETWORK_MESSAGE_PATTERN = /Failed to load resource|WebSocket/;
// Notices that libraries print about the browser preview alone.
const PREVIEW_NOTICE_PATTERN =
  /props\.pointerEvents is deprecated|"shadow\*" style props|could not find scrollable ref/;

export { expect };

/** Adds `capture(name)`: a screenshot and an accessibility check. Console warnings fail the test. */
export const test = baseTest.extend({
  fontScale: [undefined, { option: true }],
  capture: async ({ page, fontScale }, provideFixture, testInfo) => {
    await page.addInitScript((scale) => (window.simulatedFontScale = scale), fontScale);

    const warnings = [];
    page.on('pageerror', (error) => warnings.push(error.message));
    page.on('console', (message) => {
      const text = message.text();
      const isExpected = NETWORK_MESSAGE_PATTERN.test(text) || PREVIEW_NOTICE_PATTERN.test(text);
      if (['warning', 'error'].includes(message.type()) && !isExpected) warnings.push(text);
    });

    await provideFixture(async (name) => {
      await page.waitForFunction(loadEveryImage);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `build/screenshots/${testInfo.project.name}/${name}.png` });
      expect.soft(await findSeriousViolations(page), name).toEqual([]);
    });

    expect(warnings).toEqual([]);
  },
});

/** Runs in the page. A lazy image that is off screen would never complete. */
function loadEveryImage() {
  const images = [...document.images];
  images.forEach((image) => image.setAttribute('loading', 'eager'));
  return images.every((image) => image.complete);
}

async function findSeriousViolations(page) {
  // That rule is about keyboard scrolling in a browser, which a phone does not have.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/** Leaves matching API requests unanswered, to show a skeleton. */
export function stallRequests(page, urlPattern) {
  return routeApi(page, urlPattern, () => {});
}

/** Answers matching API requests with a 503, to show an error state. */
export function failRequests(page, urlPattern) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return routeApi(page, urlPattern, (route) => route.fulfill({ status: 503, headers }));
}

/** Answers matching API requests with `json`, to show a state that the seed lacks. */
export function answerRequests(page, urlPattern, json) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return routeApi(page, urlPattern, (route) => route.fulfill({ json, headers }));
}

function routeApi(page, urlPattern, handleRoute) {
  return page.route(urlPattern, (route) =>
    route.request().resourceType() === 'xhr' ? handleRoute(route) : route.fallback(),
  );
}
