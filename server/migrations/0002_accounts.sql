CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and in lower case.
    email text NOT NULL UNIQUE,
    -- The revision of the account's latest coupon write.
    coupon_revision bigint NOT NULL DEFAULT 0,
    -- coupon_revision at the last change of the sync epoch.
    restored_revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- One row for each sign-in.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    refresh_token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);

-- A session has several tokens, so that a delayed refresh does not revoke the token of its retry.
CREATE TABLE session_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX session_tokens_session_id ON session_tokens (session_id);

-- The latest code of each address. An address is stored in clear only once it is verified.
CREATE TABLE sign_in_codes (
    email_hmac text PRIMARY KEY,
    code_hmac bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    name text NOT NULL,
    subject text NOT NULL,
    event_count bigint NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (name, subject)
);
