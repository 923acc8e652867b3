import {
  clearActiveMatch,
  selectActiveMatch,
  setActiveMatch,
} from 'data/redux/activeMatch';
import {loadMatchShots, saveBreak, saveMatch} from 'data/redux/record';
import {buildBreak} from '../../../dev/testing/recordBuilders';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import {buildActiveMatch} from '../../../dev/testing/shotNotation';
import type {TestDevice} from '../../../dev/testing/TestDevice';

const savedMatch = buildSavedMatch('1 7 WIN_A');
const activeMatch = buildActiveMatch('1 5');

const {api, launchGuest, launchSignedIn} = setUpDevices();
let device: TestDevice;

beforeEach(async () => {
  device = await launchGuest();
  await device.dispatch(saveMatch(savedMatch));
  await device.dispatch(saveBreak(buildBreak()));
  device.dispatch(setActiveMatch(activeMatch));
  await device.accounts.flush();
});

test('a guest sends no requests', async () => {
  await device.sync();

  expect(api.requests).toEqual([]);
});

test('the record of a guest joins their account', async () => {
  const {matches, breaks} = device;

  await device.signIn(api.createSession());

  expect(await launchSignedIn()).toMatchObject({matches, breaks});
});

test('the match in progress continues after sign-in', async () => {
  await device.signIn(api.createSession());

  expect(selectActiveMatch(device.state)).toEqual(activeMatch);
});

test('the record of a guest joins only the first account', async () => {
  await device.signIn(api.createSession());
  await device.accounts.signOut();

  await device.signIn(api.createSession({email: 'jo@example.com'}));

  expect(device).toMatchObject({matches: [], breaks: []});
});

test('the match that the account had in progress returns after that of the guest', async () => {
  await device.signIn(api.createSession());
  await device.accounts.signOut();
  device.dispatch(setActiveMatch(buildActiveMatch('1 2')));
  await device.signIn(api.createSession());

  device.dispatch(clearActiveMatch());
  device = await device.restart();

  expect(selectActiveMatch(device.state)).toEqual(activeMatch);
});

describe.each([
  ['before copying', (key: string) => key.startsWith('account/')],
  ['after copying', (key: string) => key.startsWith('account/guest/')],
])(
  'killed %s the data of a guest, the next launch',
  (_step, shouldFailWrite) => {
    beforeEach(async () => {
      device.services.network.setOnline(false);
      device.services.storage.shouldFailWrite = shouldFailWrite;
      await device.accounts.completeSignIn(api.createSession());
      device = await device.killAndRelaunch();
    });

    test('has the whole record', async () => {
      expect(device.matches).toHaveLength(1);
      expect(device.breaks).toHaveLength(2);
      expect(
        await device.dispatch(loadMatchShots(savedMatch.summary.id)),
      ).toEqual(savedMatch.frameShots);
    });

    test('keeps one copy of each value', () => {
      const texts = [...device.services.storage.values.values()];

      expect(new Set(texts).size).toBe(texts.length);
    });
  },
);

test('a value that is unreadable at sign-in joins at the next launch', async () => {
  device.services.storage.shouldFailRead = key => key.includes('guest/match/');
  await device.signIn(api.createSession());

  device = await device.restart();

  expect(device.matches).toHaveLength(1);
});
