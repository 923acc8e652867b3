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
    -- The values that imports wrote. A column that differs from its value here
    -- is a user's edit, which later imports keep.
    imported_details  jsonb,
    last_confirmed_at timestamptz,
    created_at        timestamptz NOT NULL DEFAULT now()
);

-- Lets the nearby search rank the venues in a bounding box without reading their rows.
CREATE INDEX venues_position_idx ON venues (lat, lng) INCLUDE (id);
CREATE INDEX venues_added_by_idx ON venues (added_by) WHERE added_by IS NOT NULL;

-- Links each imported record to its venue.
CREATE TABLE venue_sources (
    source_id text PRIMARY KEY,
    -- Null after the venue's removal, so that later imports do not restore it.
    venue_id  uuid REFERENCES venues ON DELETE SET NULL
);
CREATE INDEX venue_sources_venue_id_idx ON venue_sources (venue_id);

CREATE TABLE confirmations (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    venue_id   uuid NOT NULL REFERENCES venues ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    at         timestamptz NOT NULL,
    -- The calendar date at the venue, approximated from its longitude.
    local_date date NOT NULL,
    UNIQUE (venue_id, user_id, local_date)
);

CREATE INDEX confirmations_user_id_idx ON confirmations (user_id);

ALTER TABLE users ADD home_venue_id uuid REFERENCES venues ON DELETE SET NULL;
CREATE INDEX users_home_venue_id_idx ON users (home_venue_id) WHERE home_venue_id IS NOT NULL;

-- +goose Down
ALTER TABLE users DROP home_venue_id;
DROP TABLE confirmations;
DROP TABLE venue_sources;
DROP TABLE venues;
