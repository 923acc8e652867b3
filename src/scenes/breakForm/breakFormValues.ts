import type {
  BreakFormInput,
  BreakFormValues,
} from 'domain/record/breakFormSchema';
import {getToday} from 'domain/record/calendar';
import type {Break} from 'domain/record/types';

const NO_MATCH = {matchId: null, frameNumber: null, ballCounts: null};

export function getDefaultValues(
  savedBreak: Break | undefined,
): BreakFormInput {
  if (!savedBreak) {
    return {
      points: '',
      date: getToday(),
      venue: null,
      opponentName: '',
      note: '',
      notable: true,
    };
  }
  const {venueId, venueName} = savedBreak;
  return {
    points: String(savedBreak.points),
    date: savedBreak.date,
    // A removed venue leaves its name without an ID.
    venue: venueName === null ? null : {id: venueId ?? '', name: venueName},
    opponentName: savedBreak.opponentName ?? '',
    note: savedBreak.note,
    notable: savedBreak.notable,
  };
}

/** Returns the content to store. A match's break takes only `note` and `notable`. */
export function applyFormValues(
  savedBreak: Break | undefined,
  {points, date, venue, opponentName, note, notable}: BreakFormValues,
): Omit<Break, 'id' | 'updatedAt'> {
  if (savedBreak?.matchId) {
    return {...savedBreak, note, notable};
  }
  return {
    ...NO_MATCH,
    points,
    date,
    venueId: venue?.id || null,
    venueName: venue?.name ?? null,
    opponentName: opponentName || null,
    note,
    notable,
  };
}
