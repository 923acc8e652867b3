-- +goose Up
-- Clients choose the IDs, so each key includes the owner: reusing another user's
-- ID creates a separate row. A tombstone has deleted set and no content columns.
CREATE TABLE matches (
    owner_id               uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                     uuid NOT NULL,
    updated_at             timestamptz NOT NULL,
    clamped_from           timestamptz,
    deleted                boolean NOT NULL,
    change_number          bigint NOT NULL,
    upload_hash            bytea,
    byte_count             integer NOT NULL DEFAULT 0,

    owner_name             text,
    opponent_name          text,
    opponent_user_id       uuid REFERENCES users ON DELETE SET NULL,
    venue_id               uuid REFERENCES venues ON DELETE SET NULL,
    venue_name             text,
    best_of                integer,
    reds_start             integer,
    first_breaker          text,
    handicap_player        text,
    handicap_points        integer,
    status                 text CHECK (status IN ('finished', 'abandoned')),
    frames_owner           integer,
    frames_opponent        integer,
    highest_score          integer,
    highest_break_owner    integer,
    highest_break_opponent integer,
    notable_marks          jsonb,
    started_at             timestamptz,
    ended_at               timestamptz,

    PRIMARY KEY (owner_id, id),
    CHECK (deleted = (status IS NULL))
);
-- The predicate is always true, and limits the index to queries that compare
-- change_number. Otherwise, until the table has statistics, PostgreSQL also picks
-- it for a lookup by (owner_id, id), which then reads all of the owner's rows.
CREATE INDEX matches_change_index ON matches (owner_id, change_number) WHERE change_number IS NOT NULL;
CREATE INDEX matches_opponent_index ON matches (opponent_user_id) WHERE opponent_user_id IS NOT NULL;
CREATE INDEX matches_venue_index ON matches (venue_id) WHERE venue_id IS NOT NULL;

CREATE TABLE frames (
    owner_id           uuid NOT NULL,
    match_id           uuid NOT NULL,
    number             integer NOT NULL,
    score_owner        integer NOT NULL,
    score_opponent     integer NOT NULL,
    winner             text,
    reds_left          integer NOT NULL,
    lowest_colour      integer,
    remaining_override integer,
    shots              jsonb NOT NULL,
    PRIMARY KEY (owner_id, match_id, number),
    FOREIGN KEY (owner_id, match_id) REFERENCES matches ON DELETE CASCADE
);

CREATE TABLE breaks (
    owner_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id            uuid NOT NULL,
    updated_at    timestamptz NOT NULL,
    clamped_from  timestamptz,
    deleted       boolean NOT NULL,
    change_number bigint NOT NULL,
    upload_hash   bytea,
    byte_count    integer NOT NULL DEFAULT 0,

    points        integer CHECK (points BETWEEN 1 AND 147),
    date          date,
    note          text,
    notable       boolean,
    venue_id      uuid REFERENCES venues ON DELETE SET NULL,
    venue_name    text,
    opponent_name text,
    -- Not a foreign key, because a break can arrive before its match.
    match_id      uuid,
    frame_number  integer,
    ball_counts   jsonb,

    PRIMARY KEY (owner_id, id),
    CHECK (deleted = (points IS NULL))
);
-- The predicate has the same purpose as that of matches_change_index.
CREATE INDEX breaks_change_index ON breaks (owner_id, change_number) WHERE change_number IS NOT NULL;
CREATE INDEX breaks_match_index ON breaks (match_id) WHERE match_id IS NOT NULL;
CREATE INDEX breaks_venue_index ON breaks (venue_id) WHERE venue_id IS NOT NULL;

-- The backup of each device's match in progress.
CREATE TABLE active_match_backups (
    owner_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_id   uuid NOT NULL,
    match_id    uuid NOT NULL,
    match       jsonb NOT NULL,
    updated_at  timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, device_id)
);

-- +goose Down
DROP TABLE active_match_backups, breaks, frames, matches;
