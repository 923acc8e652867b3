-- +goose Up
-- Each subject type has its own foreign key, so that a report is deleted with
-- its subject.
CREATE TABLE reports (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reporter_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subject_type text NOT NULL CHECK (subject_type IN ('player', 'message', 'invite', 'venue')),
    subject_id   uuid GENERATED ALWAYS AS (coalesce(player_id, message_id, invite_id, venue_id)) STORED,
    player_id    uuid REFERENCES users ON DELETE CASCADE,
    message_id   uuid REFERENCES messages ON DELETE CASCADE,
    invite_id    uuid REFERENCES invites ON DELETE CASCADE,
    venue_id     uuid REFERENCES venues ON DELETE CASCADE,
    reason       text NOT NULL CHECK (reason IN ('abuse', 'spam', 'incorrect', 'other')),
    comment      text NOT NULL,
    created_at   timestamptz NOT NULL,
    UNIQUE (reporter_id, subject_type, subject_id),
    CHECK (num_nonnulls(player_id, message_id, invite_id, venue_id) = 1)
);

CREATE INDEX reports_player_index ON reports (player_id);
CREATE INDEX reports_message_index ON reports (message_id);
CREATE INDEX reports_invite_index ON reports (invite_id);
CREATE INDEX reports_venue_index ON reports (venue_id);

-- +goose Down
DROP TABLE reports;
