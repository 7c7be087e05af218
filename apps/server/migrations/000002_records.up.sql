-- The highest sequence number given to one of the user's records.
ALTER TABLE users ADD COLUMN last_sequence bigint NOT NULL DEFAULT 0;

CREATE TABLE records (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id          uuid NOT NULL,
    sequence    bigint NOT NULL,
    updated_at  timestamptz NOT NULL,
    device_id   uuid NOT NULL,
    entity_type text COLLATE "C" NOT NULL,
    -- Not jsonb, which refuses \u0000 and lone surrogates and would fail a whole batch for one row.
    record      json NOT NULL,
    PRIMARY KEY (user_id, id, entity_type)
);

CREATE INDEX records_by_sequence ON records (user_id, sequence);
