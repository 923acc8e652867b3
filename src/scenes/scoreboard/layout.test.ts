import {getScoreboardLayout} from './layout';

const NO_INSETS = {top: 0, bottom: 0, left: 0, right: 0};

test('a 390×844 phone has full-size scores and 64 pt balls', () => {
  const layout = getScoreboardLayout(
    {width: 390, height: 844},
    {...NO_INSETS, top: 47, bottom: 34},
  );

  expect(layout).toMatchObject({
    variant: 'portrait',
    scoreVariant: 'score',
    ballSize: 64,
  });
});

test('a window below 700 pt has compact scores and 48 pt balls', () => {
  const layout = getScoreboardLayout({width: 360, height: 699}, NO_INSETS);

  expect(layout).toMatchObject({
    variant: 'compact',
    scoreVariant: 'scoreCompact',
    ballSize: 48,
  });
});

test('system bars do not count as usable height', () => {
  const layout = getScoreboardLayout(
    {width: 360, height: 740},
    {...NO_INSETS, top: 24, bottom: 48},
  );

  expect(layout.variant).toBe('compact');
});

test('a narrow landscape window has compact scores', () => {
  const layout = getScoreboardLayout({width: 640, height: 360}, NO_INSETS);

  expect(layout).toMatchObject({
    variant: 'landscape',
    scoreVariant: 'scoreCompact',
  });
});

test('a side navigation bar narrows the panels and not the controls', () => {
  const layout = getScoreboardLayout(
    {width: 640, height: 360},
    {...NO_INSETS, right: 48},
  );

  expect(layout).toMatchObject({panelWidth: 109, ballSize: 58});
});
