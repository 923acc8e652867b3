import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {expect, test} from './fixtures';

const PORTRAIT_VIEWPORTS = [
  {width: 390, height: 844},
  {width: 360, height: 640},
];
const LANDSCAPE_VIEWPORTS = [
  {width: 844, height: 390},
  {width: 640, height: 360},
];
/** Sheets and layout changes animate in JavaScript, which Playwright cannot await. */
const ANIMATION_DURATION_MS = 600;

async function expectNoSeriousViolation(page: Page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
  expect(seriousViolations).toEqual([]);
}

/**
 * Registers one state of a screen. The accessibility project scans it with axe,
 * and each screenshots project saves it at both sizes in its language.
 */
export function defineScreenState(
  name: string,
  arrange: (page: Page) => Promise<unknown>,
  {isLandscape = false} = {},
) {
  const viewports = isLandscape ? LANDSCAPE_VIEWPORTS : PORTRAIT_VIEWPORTS;

  test(name, async ({page, locale}, {project}) => {
    await page.setViewportSize(viewports[0]);
    await arrange(page);

    if (project.name === 'accessibility') {
      await expectNoSeriousViolation(page);
      return;
    }
    for (const {width, height} of viewports) {
      await page.setViewportSize({width, height});
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `screenshots/${name}.${locale}.${width}x${height}.png`,
        style: '[data-testid="last-call"] {display: none !important}',
      });
    }
  });
}
