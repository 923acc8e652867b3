-- +goose Up
CREATE TABLE users (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                 text NOT NULL UNIQUE,
    -- display_name, country and skill are null until the profile is set up.
    display_name          text,
    country               text CHECK (country IN ('UK', 'CA', 'US', 'DE')),
    skill                 text CHECK (skill IN ('beginner', 'club', 'advanced')),
    open_to_play          boolean NOT NULL DEFAULT false,
    area_lat              double precision,
    area_lng              double precision,
    settings              jsonb,
    settings_clamped_from timestamptz,
    -- The user's sync counter, and its value when the profile or settings last changed.
    last_change_number    bigint NOT NULL DEFAULT 0,
    profile_change_number bigint NOT NULL DEFAULT 0,
    rules_accepted_at     timestamptz,
    suspended_at          timestamptz,
    created_at            timestamptz NOT NULL DEFAULT now(),
    CHECK ((area_lat IS NULL) = (area_lng IS NULL))
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

-- One row for each address. A new request replaces the row, and a sign-in deletes it.
CREATE TABLE sign_in_codes (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    language      text NOT NULL,
    -- Null until the mail job has generated and sent the code.
    code_hmac     bytea,
    attempt_count integer NOT NULL,
    requested_at  timestamptz NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limit_events (
    key        text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX rate_limit_events_key_index ON rate_limit_events (key, expires_at);

-- +goose Down
DROP TABLE rate_limit_events, sign_in_codes, sessions, users;
