import type {Page} from '@playwright/test';
import {expect} from './fixtures';

/** Checks the last match, because the screens below the top of the stack stay in the DOM. */
export function expectVisible(page: Page, testId: string) {
  return expect(page.getByTestId(testId).last()).toBeVisible();
}
