import type {Page} from '@playwright/test';
import {
  BLACK_ON,
  BLUE_ON,
  LEVEL_AFTER_BLACK,
} from '../../dev/testing/frameFixtures';
import {LONGEST_NAMES} from '../support/accounts';
import {expect} from '../support/fixtures';
import {clickControls, clickShots, startGuestMatch} from '../support/scoring';
import {defineScreenState} from '../support/screenStates';

const EVERY_COLOUR = '1 2 1 3 1 4 1 5 1 6 1 7';

async function scoreWithLongestNames(page: Page, notation: string) {
  await startGuestMatch(page, {...LONGEST_NAMES, redsStart: 6});
  await clickShots(page, notation);
}

function chooseFromMenu(page: Page, actionId: string) {
  return clickControls(page, 'scoreboard-menu', `menu-${actionId}`);
}

async function enterBreak(page: Page, points: number, redCount: number) {
  await chooseFromMenu(page, 'enter-break');
  await clickControls(page, ...Array(redCount).fill('table-reds-decrease'));
  await page.getByTestId('entered-points').fill(`${points}`);
  await clickControls(page, 'save-entered-break');
}

function defineInBothOrientations(
  name: string,
  arrange: (page: Page) => Promise<void>,
) {
  defineScreenState(name, arrange);
  defineScreenState(`${name}-landscape`, arrange, {isLandscape: true});
}

defineScreenState('scoreboard-start', page => scoreWithLongestNames(page, ''));

defineInBothOrientations('scoreboard-break', async page => {
  await startGuestMatch(page, {bestOf: 5});
  await clickShots(page, `F4 1 7 1 5 - ${EVERY_COLOUR} 1`);
  await expect(page.getByTestId('current-break')).toHaveText('34');
});

defineInBothOrientations('scoreboard-foul', async page => {
  await scoreWithLongestNames(page, '1 7 1 5 F4');
  await expect(page.getByTestId('free-ball')).toBeVisible();
});

defineScreenState('scoreboard-snookers', async page => {
  await startGuestMatch(page, {redsStart: 6});
  await clickShots(page, `${BLUE_ON} - 5 -`);
  await expect(page.getByTestId('snookers-needed')).toBeVisible();
});

defineInBothOrientations('scoreboard-personal-best', async page => {
  await startGuestMatch(page, LONGEST_NAMES);
  await enterBreak(page, 104, 13);
  await expect(page.getByTestId('personal-best')).toBeVisible();
});

defineInBothOrientations('scoreboard-respot', async page => {
  await scoreWithLongestNames(page, LEVEL_AFTER_BLACK);
  await expect(page.getByTestId('respot-owner')).toBeVisible();
});

defineInBothOrientations('scoreboard-frame-result', async page => {
  await scoreWithLongestNames(page, '1 5 - 1 7 1 7 WIN_B');
  await expect(page.getByTestId('next-frame')).toBeVisible();
});

defineInBothOrientations('scoreboard-edit-remaining', async page => {
  await scoreWithLongestNames(page, '1 7');
  await clickControls(page, 'edit-remaining');
  await expect(page.getByTestId('edit-remaining-sheet')).toBeVisible();
});

defineInBothOrientations('scoreboard-enter-break-refused', async page => {
  await scoreWithLongestNames(page, '');
  await enterBreak(page, 60, 6);
  await expect(page.getByRole('alert')).toBeVisible();
});

defineInBothOrientations('scoreboard-end-frame', async page => {
  await scoreWithLongestNames(page, '1 7');
  await chooseFromMenu(page, 'end-frame');
  await expect(page.getByTestId('end-frame-sheet')).toBeVisible();
});

defineScreenState('scoreboard-rerack', async page => {
  await scoreWithLongestNames(page, '1');
  await chooseFromMenu(page, 'rerack');
  await expect(page.getByTestId('dialog')).toBeVisible();
});

defineScreenState('frame-history-empty', async page => {
  await scoreWithLongestNames(page, '');
  await chooseFromMenu(page, 'frame-history');
  await expect(
    page.getByTestId('frame-history').getByTestId('empty-state'),
  ).toBeVisible();
});

defineScreenState('frame-history-visits', async page => {
  await scoreWithLongestNames(page, `${EVERY_COLOUR} WIN_A | 1 5 F6 FB 7 -`);
  await enterBreak(page, 15, 2);
  await chooseFromMenu(page, 'frame-history');
  await clickControls(page, 'notable-2-2');
  await expect(page.getByTestId('notable-2-2')).toBeChecked();
});

defineScreenState('frame-history-correct-foul', async page => {
  await scoreWithLongestNames(page, '1 F4');
  await chooseFromMenu(page, 'frame-history');
  await clickControls(page, 'shot-1-1');
  await expect(page.getByTestId('correction-sheet')).toBeVisible();
});

defineScreenState('frame-history-correction-refused', async page => {
  await scoreWithLongestNames(page, `${BLACK_ON} - 7`);
  await chooseFromMenu(page, 'frame-history');
  await clickControls(page, 'shot-1-1', 'correct-to-7');
  await expect(page.getByRole('alert')).toBeVisible();
});
