import dayjs from 'dayjs';
import {
  createInviteSchema,
  getDefaultInviteTimes,
  getInviteWindow,
  type InviteFormValues,
} from './invite';

function buildValues(
  dayOffset: number,
  startHour: number,
  endHour: number,
): InviteFormValues {
  return {
    day: dayjs().add(dayOffset, 'day').toDate(),
    startTime: new Date(2020, 0, 1, startHour),
    endTime: new Date(2020, 0, 1, endHour),
    venue: null,
    message: '',
  };
}

function listIssues(values: InviteFormValues): string[] {
  const issues = createInviteSchema('open').safeParse(values).error?.issues;
  return issues?.map(({path, message}) => `${path.join()}: ${message}`) ?? [];
}

test('a direct invite ends three hours after its start', () => {
  const {start, end} = getInviteWindow('direct', buildValues(1, 14, 9));

  expect(end.diff(start, 'hour')).toBe(3);
});

test('an open invite that ends in the small hours ends on the next day', () => {
  const {start, end} = getInviteWindow('open', buildValues(1, 22, 4));

  expect(end.isSame(start.add(1, 'day'), 'day')).toBe(true);
});

test.each([
  ['a future window', buildValues(1, 19, 22), []],
  [
    'an end before the start',
    buildValues(1, 19, 18),
    ['endTime: endsBeforeStart'],
  ],
  ['an empty window', buildValues(1, 19, 19), ['endTime: endsBeforeStart']],
  ['a past window', buildValues(-1, 19, 22), ['day: inPast']],
  ['a day beyond a year', buildValues(400, 19, 22), ['day: tooFarAhead']],
])('%s gives its issues', (_description, values, expectedIssues) => {
  expect(listIssues(values)).toEqual(expectedIssues);
});

test.each([
  [280, []],
  [281, ['message: tooLong']],
])('a message of %i emoji gives the issues %j', (length, expectedIssues) => {
  const values = {...buildValues(1, 19, 22), message: '🎱'.repeat(length)};

  expect(listIssues(values)).toEqual(expectedIssues);
});

test.each([
  [17, 9],
  [18, 10],
])(
  'at %i:30 on the 9th, the default is 19:00 on day %i',
  (hour, expectedDay) => {
    const {startTime} = getDefaultInviteTimes(new Date(2027, 0, 9, hour, 30));

    expect(startTime).toEqual(new Date(2027, 0, expectedDay, 19));
  },
);
