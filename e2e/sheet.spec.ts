import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {clickControls, startGuestMatch} from './support/scoring';

/** Waits until the sheet's scroll view ends at the bottom edge of the window. */
async function expectSheetAtBottomEdge(page: Page) {
  const scrollView = page.getByRole('dialog').locator('../..');
  await expect
    .poll(async () => {
      const box = await scrollView.boundingBox();
      return box && Math.round(box.y + box.height);
    })
    .toBe(page.viewportSize()?.height);
}

test.beforeEach(async ({page}) => {
  await startGuestMatch(page);
  await clickControls(page, 'scoreboard-menu', 'menu-enter-break');
  await expectSheetAtBottomEdge(page);
});

test('a sheet grows with an error message', async ({page}) => {
  await page.getByTestId('entered-points').fill('60');
  await clickControls(page, 'save-entered-break');
  await expect(page.getByRole('alert')).toBeVisible();
  await expectSheetAtBottomEdge(page);
});

test('an open sheet fits the window after a rotation', async ({page}) => {
  await page.setViewportSize({width: 844, height: 390});
  await expectSheetAtBottomEdge(page);
});
