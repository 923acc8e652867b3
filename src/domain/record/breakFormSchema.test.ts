import dayjs from 'dayjs';
import {
  breakFormSchema,
  matchBreakFormSchema,
  type BreakFormInput,
} from './breakFormSchema';
import {getToday} from './calendar';

function parseBreak(
  overrides: Partial<BreakFormInput>,
  schema = breakFormSchema,
) {
  return schema.safeParse({
    points: '34',
    date: '2025-03-14',
    venue: null,
    opponentName: '',
    note: '',
    notable: true,
    ...overrides,
  });
}

describe('breakFormSchema', () => {
  it.each([
    [' 72 ', 72],
    ['1', 1],
    ['147', 147],
  ])('accepts "%s" points', (points, expected) => {
    expect(parseBreak({points}).data?.points).toBe(expected);
  });

  it.each([
    ['', 'required'],
    ['0', 'outOfRange'],
    ['148', 'outOfRange'],
    ['7.5', 'notInteger'],
    ['abc', 'notInteger'],
    ['1e2', 'notInteger'],
  ])('rejects "%s" points as %s', (points, message) => {
    expect(parseBreak({points}).error?.issues).toMatchObject([
      {path: ['points'], message},
    ]);
  });

  it("accepts today's date", () => {
    expect(parseBreak({date: getToday()}).success).toBe(true);
  });

  it("rejects tomorrow's date", () => {
    const date = dayjs().add(1, 'day').format('YYYY-MM-DD');

    expect(parseBreak({date}).error?.issues).toMatchObject([
      {path: ['date'], message: 'futureDate'},
    ]);
  });

  it('accepts a note of 280 emoji', () => {
    expect(parseBreak({note: '🎱'.repeat(280)}).success).toBe(true);
  });

  it('rejects a note of 281 characters', () => {
    expect(parseBreak({note: 'x'.repeat(281)}).error?.issues).toMatchObject([
      {path: ['note'], message: 'tooLong'},
    ]);
  });
});

describe('matchBreakFormSchema', () => {
  it('accepts a date that lies ahead in the current time zone', () => {
    const date = dayjs().add(1, 'day').format('YYYY-MM-DD');

    expect(parseBreak({date}, matchBreakFormSchema).success).toBe(true);
  });
});
