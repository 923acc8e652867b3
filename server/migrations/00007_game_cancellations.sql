-- +goose Up
-- The player who cancelled an accepted invite. Null if it was withdrawn unanswered.
ALTER TABLE invites
    ADD COLUMN game_cancelled_by uuid CHECK (game_cancelled_by IN (from_id, to_id));

-- +goose Down
ALTER TABLE invites DROP COLUMN game_cancelled_by;
