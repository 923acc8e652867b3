import type {Page} from '@playwright/test';
import {YELLOW_ON} from '../dev/testing/frameFixtures';
import {expect, test} from './support/fixtures';
import {
  clickControls,
  clickShots,
  expectScores,
  startGuestMatch,
} from './support/scoring';

const BREAK_OF_34 = '1 7 1 7 1 7 1 6 1 2';
const FIXED_CONTROLS = [
  'ball-1',
  'ball-7',
  'foul-4',
  'undo',
  'end-turn',
  'edit-remaining',
];

function measureControls(page: Page) {
  return Promise.all(
    FIXED_CONTROLS.map(testId => page.getByTestId(testId).boundingBox()),
  );
}

test('a guest scores a best of five and finds it in the record', async ({
  page,
}) => {
  await startGuestMatch(page, {bestOf: 5, redsStart: 6});

  await clickShots(
    page,
    `${YELLOW_ON} 2 3 4 5 6 7 | 1 5 WIN_B | ${BREAK_OF_34} -`,
  );
  await clickControls(page, 'mark-notable');
  await clickShots(page, 'WIN_A | F4 FB 7 WIN_A');
  await clickControls(page, 'save-match', 'tab-record');

  await expect(page.getByTestId('highest-break')).toHaveText('34');
  await expect(page.getByTestId('match-row')).toContainText('3–1');
});

test('a reload resumes the frame with Undo intact', async ({page}) => {
  await startGuestMatch(page);
  await clickShots(page, '1 7 - 1');
  await expectScores(page, 8, 1);

  await page.reload();
  await clickControls(page, 'resume-match');
  await expectScores(page, 8, 1);
  await clickControls(page, 'undo', 'undo', 'undo');

  await expectScores(page, 1, 0);
});

test('an entered break is refused until the table allows it', async ({
  page,
}) => {
  await startGuestMatch(page);
  await clickControls(
    page,
    'scoreboard-menu',
    'menu-enter-break',
    'table-reds-decrease',
  );
  await page.getByTestId('entered-points').fill('24');

  await clickControls(page, 'save-entered-break');
  await expect(page.getByRole('alert')).toContainText('1–8');
  await clickControls(
    page,
    'table-reds-decrease',
    'table-reds-decrease',
    'save-entered-break',
  );

  await expectScores(page, 24, 0);
  await expect(page.getByTestId('last-call')).toContainText(
    'Alex twenty-four, Jo nil',
  );
});

test('correcting a black to pink replays the rest of the frame', async ({
  page,
}) => {
  await startGuestMatch(page);
  await clickShots(page, '1 7 - 1 5');

  await clickControls(
    page,
    'scoreboard-menu',
    'menu-frame-history',
    'shot-1-1',
    'correct-to-6',
    'back',
  );

  await expectScores(page, 7, 6);
  await expect(page.getByTestId('ball-on')).toHaveText('Jo is on a red');
});

test('a double tap on Next frame scores nothing in the new frame', async ({
  page,
}) => {
  await startGuestMatch(page);
  await clickShots(page, '1 WIN_A');

  await page.getByTestId('next-frame').dblclick({position: {x: 8, y: 28}});

  await expect(page.getByTestId('ball-on')).toHaveText('Jo to break off');
});

for (const viewport of [
  {width: 360, height: 640},
  {width: 430, height: 932},
  {width: 640, height: 360},
]) {
  test(`the controls stay in place at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await startGuestMatch(page);
    await expect(page.getByTestId('end-turn')).toBeInViewport({ratio: 1});
    const expectedBoxes = await measureControls(page);

    for (const notation of ['1', '7 1 7 -', 'F4']) {
      await clickShots(page, notation);

      await expect.poll(() => measureControls(page)).toEqual(expectedBoxes);
    }
  });
}
