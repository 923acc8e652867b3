import {readFile} from 'node:fs/promises';
import Papa from 'papaparse';
import {buildSavedMatch} from '../dev/testing/savedMatchBuilder';
import {openAsGuest} from './support/accounts';
import {expect, test} from './support/fixtures';
import {openRecord} from './support/record';
import {clickControls, clickShots, startGuestMatch} from './support/scoring';

test('head to head combines the spellings of a name and starts a rematch', async ({
  page,
}) => {
  await openRecord(page, [
    buildSavedMatch('1 7 WIN_A | WIN_A', {opponentName: 'samr'}),
    buildSavedMatch('WIN_A | 1 5 WIN_B | WIN_B', {
      opponentName: 'Sam R',
      updatedAt: '2025-04-01T12:00:00.000Z',
    }),
  ]);

  await clickControls(page, 'opponent-row');
  await expect(page.getByLabel('Matches won: Alex 1, Sam R 1')).toBeVisible();
  await expect(page.getByLabel('Frames won: Alex 3, Sam R 2')).toBeVisible();
  await expect(page.getByLabel('Highest break: Alex 8, Sam R 6')).toBeVisible();

  await clickControls(page, 'start-rematch');
  await expect(page.getByTestId('scoreboard')).toContainText('Sam R');
});

test('the charts follow the filter by reds down to each frame', async ({
  page,
}) => {
  const updatedAt = new Date().toISOString();
  await openRecord(page, [
    buildSavedMatch('1 7 1 7 1 7 1 7 WIN_A | WIN_A', {updatedAt}),
    buildSavedMatch('1 7 1 7 1 3 WIN_A | WIN_B | WIN_B', {
      updatedAt,
      redsStart: 6,
    }),
  ]);
  await expect(page.getByTestId('monthly-best-chart')).toContainText('32');

  await clickControls(page, 'filter-reds-6');
  await expect(page.getByTestId('monthly-best-chart')).toContainText('20');
  await expect(page.getByTestId('break-count-20')).toHaveText('1');
  await expect(page.getByTestId('frame-win-rate')).toHaveText('33%');

  await clickControls(page, 'match-row');
  await page.getByTestId('lead-chart').first().scrollIntoViewIfNeeded();
  await expect(page.getByTestId('lead-chart')).toHaveCount(3);
});

test('a scored and saved match is shared as text', async ({page}) => {
  await startGuestMatch(page, {bestOf: 1});
  await clickShots(page, '1 7 - 1 5 WIN_A');
  await clickControls(page, 'save-match', 'match-row');

  await clickControls(page, 'share-match');

  await expect(page.getByTestId('shared-text')).toContainText(
    /Alex 1–0 Jo.*Frame 1: 8–6 \(Alex 8, Jo 6\)/s,
  );
});

test('the exported record keeps a note that looks like a formula as text', async ({
  page,
}) => {
  await openAsGuest(page);
  await clickControls(page, 'tab-record', 'add-first-break');
  await page.getByTestId('break-points').fill('72');
  await page.getByTestId('break-note').fill('=1+1');
  await clickControls(page, 'save-break', 'tab-play', 'open-settings');

  const download = page.waitForEvent(
    'download',
    file => file.suggestedFilename() === 'framecall-breaks.csv',
  );
  await clickControls(page, 'export-record');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(Papa.parse(csv, {header: true}).data).toMatchObject([
    {points: '72', note: "'=1+1"},
  ]);
});
