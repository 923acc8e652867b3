-- +goose Up
CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);

CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);

-- No row has the status "expired": queries derive it from ends_at.
CREATE TABLE invites (
    id         uuid PRIMARY KEY,
    from_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Null until a player accepts a public invite.
    to_id      uuid REFERENCES users ON DELETE CASCADE,
    venue_id   uuid REFERENCES venues ON DELETE SET NULL,
    is_public  boolean NOT NULL,
    starts_at  timestamptz NOT NULL,
    ends_at    timestamptz NOT NULL,
    message    text NOT NULL,
    status     text NOT NULL CHECK (status IN ('open', 'accepted', 'declined', 'cancelled')),
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK (from_id <> to_id),
    CHECK (starts_at < ends_at)
);

CREATE INDEX invites_from_index ON invites (from_id, ends_at);
CREATE INDEX invites_to_index ON invites (to_id, ends_at);
CREATE INDEX invites_venue_index ON invites (venue_id, ends_at);

CREATE TABLE messages (
    id         uuid PRIMARY KEY,
    -- Orders a thread, because sent_at can tie and the replicas' clocks differ.
    sequence   bigint GENERATED ALWAYS AS IDENTITY,
    thread_key text NOT NULL,
    from_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body       text NOT NULL,
    sent_at    timestamptz NOT NULL,
    read_at    timestamptz,
    CHECK (from_id <> to_id)
);

CREATE INDEX messages_thread_index ON messages (thread_key, sequence);
CREATE INDEX messages_from_index ON messages (from_id);
-- Serves a thread's unread count.
CREATE INDEX messages_to_index ON messages (to_id, from_id, read_at);
-- Serves the newest unread messages of all threads.
CREATE INDEX messages_unread_index ON messages (to_id, sent_at) WHERE read_at IS NULL;

-- One summary per thread and participant, so that the inbox scans no messages.
CREATE TABLE conversations (
    owner_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    peer_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    last_sequence   bigint NOT NULL,
    unread_count    integer NOT NULL,
    PRIMARY KEY (owner_id, peer_id)
);

CREATE INDEX conversations_latest_index ON conversations (owner_id, last_sequence);
CREATE INDEX conversations_peer_index ON conversations (peer_id);
CREATE INDEX conversations_last_message_index ON conversations (last_message_id);

-- The pairs that have exchanged a message or an invite. A pair can repeat.
CREATE VIEW contacts (user_id, contact_id) AS
    SELECT owner_id, peer_id FROM conversations
    UNION ALL
    SELECT from_id, to_id FROM invites WHERE to_id IS NOT NULL
    UNION ALL
    SELECT to_id, from_id FROM invites WHERE to_id IS NOT NULL;

-- The row outlives the recipient's answer, so that a match is shared only once
-- and the recipient's copy, whose ID is the row's, is never shared back.
CREATE TABLE shared_results (
    id         uuid PRIMARY KEY,
    from_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    match_id   uuid NOT NULL,
    -- Null once the recipient has confirmed or declined.
    snapshot   jsonb,
    created_at timestamptz NOT NULL,
    UNIQUE (from_id, match_id)
);

CREATE INDEX shared_results_to_index ON shared_results (to_id, created_at);

-- Serve the player search and a player's best break.
CREATE INDEX users_area_index ON users (area_lat, area_lng) WHERE open_to_play;
CREATE INDEX breaks_points_index ON breaks (owner_id, points DESC, date) WHERE NOT deleted;

-- +goose Down
DROP INDEX breaks_points_index;
DROP INDEX users_area_index;
DROP TABLE shared_results;
DROP VIEW contacts;
DROP TABLE conversations;
DROP TABLE messages;
DROP TABLE invites;
DROP TABLE blocks;
