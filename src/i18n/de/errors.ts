import type {errors as english} from '../en/errors';

const UNEXPECTED_FAILURE = 'Das hat nicht geklappt. Versuche es noch einmal.';

export const errors: typeof english = {
  network_error:
    'Framecall ist nicht erreichbar. Prüfe deine Verbindung und versuche es noch einmal.',
  invalid_request: UNEXPECTED_FAILURE,
  internal_error: UNEXPECTED_FAILURE,
  body_too_large: 'Das ist zu groß zum Senden.',
  unauthorized: 'Bitte melde dich erneut an.',
  forbidden: 'Das kannst du nicht ändern.',
  not_found: 'Das ist nicht mehr verfügbar.',
  unavailable:
    'Framecall ist gerade nicht verfügbar. Versuche es gleich noch einmal.',
  invalid_email: 'Gib eine E-Mail-Adresse wie alex@example.com ein.',
  invalid_code: 'Der Code ist falsch oder abgelaufen.',
  code_requested_too_often:
    'Du hast gerade erst einen Code angefordert. Warte etwas, bevor du einen neuen anforderst.',
  too_many_attempts: 'Zu viele falsche Codes. Versuche es später noch einmal.',
  account_suspended:
    'Dieses Konto ist gesperrt. Bitte wende dich an den Support.',
  profile_required: 'Richte zuerst dein Profil ein.',
  outside_country:
    'Die Markierung liegt nicht im gewählten Land. Framecall gibt es für Großbritannien, Kanada, die USA und Deutschland.',
  duplicate_venue: 'In der Nähe gibt es schon einen Club mit ähnlichem Namen.',
  detail_already_set: 'Diese Angabe hat gerade jemand anderes ergänzt.',
  already_confirmed_today: 'Du hast diesen Club heute schon bestätigt.',
  venue_limit_reached:
    'Du kannst 20 Clubs pro Tag eintragen. Versuche es morgen wieder.',
  player_unavailable: 'Diese Person ist nicht erreichbar.',
  self_not_allowed: 'Dafür brauchst du einen anderen Spieler.',
  invite_ends_before_start: 'Das Ende muss nach dem Beginn liegen.',
  invite_in_past: 'Dieser Zeitpunkt ist schon vorbei.',
  invite_closed: 'Diese Einladung ist nicht mehr offen.',
  invite_limit_reached:
    'Du kannst 20 Einladungen pro Tag senden. Versuche es morgen wieder.',
  message_limit_reached:
    'Du kannst 20 Nachrichten pro Stunde senden. Versuche es später wieder.',
  report_limit_reached:
    'Du kannst 20 Meldungen pro Tag senden. Versuche es morgen wieder.',
};
