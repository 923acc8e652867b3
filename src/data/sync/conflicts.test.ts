import {
  deleteBreak,
  deleteMatch,
  saveBreak,
  saveMatch,
} from 'data/redux/record';
import dayjs, {type Dayjs} from 'dayjs';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import type {TestDevice} from '../../../dev/testing/TestDevice';
import {selectPendingCount} from './index';

const savedMatch = buildSavedMatch('1 7 WIN_A');
const [matchBreak] = savedMatch.breaks;

const {api, launchOffline, launchSignedIn} = setUpDevices();
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  phone = await launchOffline();
  await phone.dispatch(saveMatch(savedMatch));
  await phone.sync();
  tablet = await launchOffline();
});

async function editNote(
  device: TestDevice,
  note: string,
  clockTime: Dayjs = dayjs(),
) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(clockTime.valueOf());
  const save = device.dispatch(saveBreak({...matchBreak, note}));
  clock.mockRestore();
  await save;
}

async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.sync();
  }
}

function getNotes(): string[] {
  return [...phone.breaks, ...tablet.breaks].map(item => item.note);
}

describe('when two devices edit one break offline', () => {
  beforeEach(async () => {
    await editNote(phone, 'older');
    await editNote(tablet, 'newer', dayjs().add(1, 'second'));
  });

  test('the newest edit wins on both if it is uploaded last', async () => {
    await syncInOrder(phone, tablet, phone);

    expect(getNotes()).toEqual(['newer', 'newer']);
  });

  test('the newest edit wins on both if it is uploaded first', async () => {
    await syncInOrder(tablet, phone, tablet);

    expect(getNotes()).toEqual(['newer', 'newer']);
  });
});

test('a tie keeps the copy that reached the server first', async () => {
  const clockTime = dayjs().add(1, 'second');
  await editNote(phone, 'first', clockTime);
  await editNote(tablet, 'second', clockTime);

  await syncInOrder(phone, tablet);

  expect(getNotes()).toEqual(['first', 'first']);
});

test('a clock a year ahead does not freeze a record', async () => {
  await editNote(phone, 'from the future', dayjs().add(1, 'year'));
  await syncInOrder(phone, tablet);

  await editNote(tablet, 'corrected');
  await syncInOrder(tablet, phone);

  expect(getNotes()).toEqual(['corrected', 'corrected']);
});

test('a clock a year behind can still edit a record', async () => {
  await editNote(phone, 'from the past', dayjs().subtract(1, 'year'));

  await syncInOrder(phone, tablet);

  expect(getNotes()).toEqual(['from the past', 'from the past']);
});

test('a deleted break does not come back through a later edit', async () => {
  await phone.dispatch(deleteBreak(matchBreak.id));
  await editNote(tablet, 'edited later', dayjs().add(1, 'second'));

  await syncInOrder(tablet, phone, tablet);

  expect(getNotes()).toEqual([]);
});

test('a deleted match does not come back, nor do its breaks', async () => {
  await phone.dispatch(deleteMatch(savedMatch.summary.id));
  await editNote(tablet, 'edited later');

  await syncInOrder(phone, tablet, phone);

  for (const device of [phone, tablet, await launchSignedIn()]) {
    expect(device).toMatchObject({matches: [], breaks: []});
  }
});

test('a record that is edited during its upload stays pending', async () => {
  await editNote(phone, 'first edit');
  api.interceptResponse = () => {
    api.interceptResponse = null;
    return editNote(phone, 'second edit');
  };

  await phone.sync();

  expect(phone.breaks).toMatchObject([{note: 'second edit'}]);
  expect(selectPendingCount(phone.state)).toBe(1);
});
