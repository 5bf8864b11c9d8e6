CREATE TABLE identities (
    provider            text NOT NULL,
    subject             text NOT NULL,
    user_id             uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    -- Empty for Google.
    apple_refresh_token text NOT NULL,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_user_id_index ON identities (user_id);

CREATE TABLE sign_in_nonces (
    nonce      text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- A verified identity that waits for a code sent to its e-mail address.
CREATE TABLE pending_links (
    link_token          text PRIMARY KEY,
    provider            text NOT NULL,
    subject             text NOT NULL,
    apple_refresh_token text NOT NULL,
    email               text NOT NULL,
    display_name        text NOT NULL,
    expires_at          timestamptz NOT NULL
);

-- Refresh tokens of deleted accounts, kept until Apple has revoked them.
CREATE TABLE apple_revocations (
    refresh_token text PRIMARY KEY
);
