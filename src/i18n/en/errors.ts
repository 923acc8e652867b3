import type {ErrorCode} from 'data/api';

const UNEXPECTED_FAILURE = "That didn't work. Please try again.";

export const errors: Record<ErrorCode | 'network_error', string> = {
  network_error: "Can't reach Framecall. Check your connection and try again.",
  invalid_request: UNEXPECTED_FAILURE,
  internal_error: UNEXPECTED_FAILURE,
  body_too_large: "That's too large to send.",
  unauthorized: 'Please sign in again.',
  forbidden: "You can't change this.",
  not_found: "That's no longer available.",
  unavailable: 'Framecall is unavailable right now. Try again in a moment.',
  invalid_email: 'Enter an email address such as alex@example.com.',
  invalid_code: 'That code is wrong or has expired.',
  code_requested_too_often:
    "You've asked for a code recently. Wait a little before asking for another.",
  too_many_attempts: 'Too many wrong codes. Please try again later.',
  account_suspended: 'This account is suspended. Please contact support.',
  profile_required: 'Set up your profile first.',
  outside_country:
    "The pin isn't in the chosen country. Framecall covers the UK, Canada, the USA and Germany.",
  duplicate_venue: 'A venue with a similar name is already listed close by.',
  detail_already_set: 'Another player has just added that detail.',
  already_confirmed_today: "You've already confirmed this venue today.",
  venue_limit_reached: 'You can add 20 venues a day. Try again tomorrow.',
  player_unavailable: "This player can't be contacted.",
  self_not_allowed: 'That needs another player.',
  invite_ends_before_start: 'The end must be after the start.',
  invite_in_past: 'That time has already passed.',
  invite_closed: 'This invite is no longer open.',
  invite_limit_reached: 'You can send 20 invites a day. Try again tomorrow.',
  message_limit_reached: 'You can send 20 messages an hour. Try again later.',
  report_limit_reached: 'You can send 20 reports a day. Try again tomorrow.',
};
