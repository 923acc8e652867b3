-- +goose Up
CREATE TABLE venues (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name              text NOT NULL CHECK (name <> ''),
    address           text NOT NULL DEFAULT '',
    country           text NOT NULL CHECK (country IN ('UK', 'CA', 'US', 'DE')),
    lat               double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng               double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    tables            integer CHECK (tables > 0),
    phone             text,
    added_by          uuid REFERENCES users ON DELETE SET NULL,
    last_confirmed_at timestamptz,
    created_at        timestamptz NOT NULL DEFAULT now()
);

-- Serves the bounding box of the nearby search.
CREATE INDEX venues_position_index ON venues (lat, lng);
-- Serves the daily creation limit and account deletion.
CREATE INDEX venues_added_by_index ON venues (added_by, created_at) WHERE added_by IS NOT NULL;

-- The details that the last import supplied for a venue. A venue column that
-- differs from them is a user's edit, which later imports keep.
CREATE TABLE venue_imports (
    venue_id  uuid PRIMARY KEY REFERENCES venues ON DELETE CASCADE,
    source_id text NOT NULL UNIQUE,
    details   jsonb NOT NULL
);

CREATE TABLE confirmations (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    venue_id   uuid NOT NULL REFERENCES venues ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    at         timestamptz NOT NULL,
    -- The calendar date at the venue, approximated from its longitude.
    local_date date NOT NULL,
    UNIQUE (venue_id, user_id, local_date)
);

CREATE INDEX confirmations_user_index ON confirmations (user_id);

ALTER TABLE users ADD home_venue_id uuid REFERENCES venues ON DELETE SET NULL;
CREATE INDEX users_home_venue_index ON users (home_venue_id) WHERE home_venue_id IS NOT NULL;

-- +goose Down
ALTER TABLE users DROP home_venue_id;
DROP TABLE confirmations;
DROP TABLE venue_imports;
DROP TABLE venues;
