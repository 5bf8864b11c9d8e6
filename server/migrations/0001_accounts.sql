CREATE TABLE users (
    id           uuid PRIMARY KEY,
    email        text NOT NULL UNIQUE,
    display_name text NOT NULL,
    region       text NOT NULL,
    language     text NOT NULL,
    time_zone    text NOT NULL,
    units        text NOT NULL,
    exclusions   jsonb NOT NULL,
    created_at   timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- Both hashes are keyed, so the table reveals neither addresses nor codes.
CREATE TABLE sign_in_codes (
    email_hash    bytea PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
    key_hash   text PRIMARY KEY,
    hit_count  integer NOT NULL,
    expires_at timestamptz NOT NULL
);
