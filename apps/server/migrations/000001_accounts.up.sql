CREATE TABLE users (
    user_id    uuid PRIMARY KEY,
    email      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

-- One row per signed-in phone.
CREATE TABLE sessions (
    user_id               uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id            uuid NOT NULL,
    token_digest          bytea NOT NULL,
    -- Accepted until the next rotation, so that a refresh can be repeated after a lost response.
    previous_token_digest bytea,
    expires_at            timestamptz NOT NULL,
    PRIMARY KEY (user_id, session_id)
);

CREATE TABLE sign_in_codes (
    email_digest  bytea PRIMARY KEY,
    code_digest   bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_digest    bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
