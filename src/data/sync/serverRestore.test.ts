import {saveMatch} from 'data/redux/record';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';
import {setUpDevices} from '../../../dev/testing/setUpDevices';

const {api, launchOffline, launchSignedIn} = setUpDevices();

test('records that a restored server lacks are uploaded again', async () => {
  const phone = await launchOffline();
  const account = api.state.getAccount('alex@example.com');
  const backup = {...account, matches: new Map(), breaks: new Map()};
  await phone.dispatch(saveMatch(buildSavedMatch('1 7 WIN_A')));
  await phone.sync();
  Object.assign(account, backup);

  // The first sync detects the restore, and the second uploads.
  await phone.sync();
  await phone.sync();

  const tablet = await launchSignedIn();
  expect(tablet.matches).toHaveLength(1);
  expect(tablet.breaks).toHaveLength(1);
});
