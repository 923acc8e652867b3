import dayjs, {type Dayjs} from 'dayjs';
import {createTextSchema, MAX_NOTE_LENGTH} from 'domain/text';
import {z} from 'zod';
import {venueReferenceSchema} from 'domain/venue/venueReference';

export const MAX_DAYS_AHEAD = 364;
const DIRECT_INVITE_HOURS = 3;
const DEFAULT_START_HOUR = 19;
/** An end time before this hour can belong to the day after the start. */
const OVERNIGHT_END_HOUR = 6;

/** A direct invite goes to one player. An open invite is posted at a venue. */
export type InviteKind = 'direct' | 'open';

/** The issue messages of the time fields. A form translates them. */
export type WindowErrorCode = 'endsBeforeStart' | 'inPast' | 'tooFarAhead';

const inviteFieldsSchema = z.object({
  day: z.date(),
  /** Only the hour and minute of `startTime` and `endTime` count. */
  startTime: z.date(),
  endTime: z.date(),
  venue: venueReferenceSchema.nullable(),
  message: createTextSchema({maxLength: MAX_NOTE_LENGTH}),
});

export type InviteFormValues = z.infer<typeof inviteFieldsSchema>;
export type InviteTimes = Pick<
  InviteFormValues,
  'day' | 'startTime' | 'endTime'
>;

function setTimeOfDay(day: Date, time: Date): Dayjs {
  return dayjs(day)
    .startOf('day')
    .hour(time.getHours())
    .minute(time.getMinutes());
}

export function getInviteWindow(
  kind: InviteKind,
  {day, startTime, endTime}: InviteTimes,
): {start: Dayjs; end: Dayjs} {
  const start = setTimeOfDay(day, startTime);
  if (kind === 'direct') {
    return {start, end: start.add(DIRECT_INVITE_HOURS, 'hour')};
  }
  const end = setTimeOfDay(day, endTime);
  const isOvernight =
    end.hour() < OVERNIGHT_END_HOUR && start.hour() >= OVERNIGHT_END_HOUR;
  return {start, end: isOvernight ? end.add(1, 'day') : end};
}

/** Suggests this evening, or tomorrow's if it would start within an hour of `now`. */
export function getDefaultInviteTimes(now: Date): InviteTimes {
  const dayOffset = now.getHours() < DEFAULT_START_HOUR - 1 ? 0 : 1;
  const start = dayjs(now)
    .add(dayOffset, 'day')
    .startOf('day')
    .hour(DEFAULT_START_HOUR);
  return {
    day: start.toDate(),
    startTime: start.toDate(),
    endTime: start.add(DIRECT_INVITE_HOURS, 'hour').toDate(),
  };
}

export function createInviteSchema(
  kind: InviteKind,
): typeof inviteFieldsSchema {
  return inviteFieldsSchema.superRefine((values, context) => {
    const addIssue = (field: keyof InviteTimes, message: WindowErrorCode) =>
      context.addIssue({code: 'custom', path: [field], message});
    const {start, end} = getInviteWindow(kind, values);
    const now = dayjs();

    if (!end.isAfter(start)) {
      addIssue('endTime', 'endsBeforeStart');
    } else if (!end.isAfter(now)) {
      addIssue(start.isSame(now, 'day') ? 'startTime' : 'day', 'inPast');
    } else if (start.isAfter(now.add(MAX_DAYS_AHEAD, 'day'), 'day')) {
      addIssue('day', 'tooFarAhead');
    }
  });
}
