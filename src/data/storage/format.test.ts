import {selectMatchState} from 'data/redux/activeMatch';
import {selectStorageStatus} from 'data/redux/device';
import {loadMatchShots} from 'data/redux/record';
import {selectSettings} from 'data/redux/settings';
import {selectPendingCount} from 'data/sync';
import {createHeadlessServices} from '../../../dev/testing/fakeServices/headless';
import fixture from '../../../dev/testing/formatVersion1.json';
import {parseShots} from '../../../dev/testing/shotNotation';
import {TestDevice} from '../../../dev/testing/TestDevice';

// Phones hold data like this fixture. If a test fails, add a migration to
// `decodeValue` and leave the fixture as it is.
describe('a phone with format version 1 opens', () => {
  let device: TestDevice;

  beforeAll(async () => {
    const services = createHeadlessServices();
    services.network.setOnline(false);
    for (const name of ['storage', 'secureStorage'] as const) {
      for (const [key, value] of Object.entries(fixture[name])) {
        services[name].values.set(key, JSON.stringify(value));
      }
    }
    device = await TestDevice.launch(services);
  });
  afterAll(TestDevice.closeAll);

  test('every value', () => {
    expect(selectStorageStatus(device.state).hasUnreadableData).toBe(false);
  });

  test('its session', () => {
    expect(device.state.session).toMatchObject({
      status: 'signedIn',
      token: 'example-token',
      user: {displayName: 'Alex'},
    });
  });

  test('its settings', () => {
    expect(selectSettings(device.state)).toMatchObject({
      units: 'mi',
      language: 'de',
    });
  });

  test('its match in progress', () => {
    expect(selectMatchState(device.state)?.currentFrame).toMatchObject({
      scores: {owner: 20, opponent: 20},
      winner: 'owner',
    });
  });

  test('its saved match with the shots', async () => {
    expect(device.matches).toMatchObject([
      {opponentName: 'Jürgen', framesOwner: 1},
    ]);
    expect(await device.dispatch(loadMatchShots(device.matches[0].id))).toEqual(
      [parseShots('1 7 1 7 1 7 WIN_A')],
    );
  });

  test('its breaks', () => {
    expect(device.breaks.map(item => item.points).sort()).toEqual([24, 72]);
  });

  test('its unsynced break and deletion', () => {
    expect(selectPendingCount(device.state)).toBe(2);
  });
});
