-- +goose Up
CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token      text NOT NULL UNIQUE
);

CREATE INDEX push_tokens_user_index ON push_tokens (user_id);

-- The outbox: one row per event and device, until a socket acknowledges the
-- event or the gateway accepts it.
CREATE TABLE push_deliveries (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    session_id uuid NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
    event_type text NOT NULL,
    event_id   uuid NOT NULL,
    from_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    -- From this time on, the periodic job enqueues the row again.
    retry_at   timestamptz NOT NULL
);

CREATE INDEX push_deliveries_session_index ON push_deliveries (session_id);
CREATE INDEX push_deliveries_event_index ON push_deliveries (event_id);
CREATE INDEX push_deliveries_from_index ON push_deliveries (from_id);

-- +goose Down
DROP TABLE push_deliveries;
DROP TABLE push_tokens;
