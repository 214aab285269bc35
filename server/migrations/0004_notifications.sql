CREATE TABLE installations (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- SHA-256 of the UUID in the route. The UUID is a secret, so it never reaches the database.
    secret_hash bytea NOT NULL UNIQUE,
    session_id uuid REFERENCES sessions ON DELETE SET NULL,
    device_token text NOT NULL UNIQUE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    language text NOT NULL CHECK (language IN ('en', 'es')),
    -- The enabled toggles, without those that the age answer excludes.
    topics text[] NOT NULL,
    -- Null receives every matchday; "only matches on my coupons" lists the matchdays.
    matchday_filter text[],
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX installations_session_id ON installations (session_id) WHERE session_id IS NOT NULL;

CREATE TABLE notification_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    matchday_id text NOT NULL REFERENCES matchdays ON DELETE CASCADE,
    -- What the event is about: 'jackpot', 'closing', 'prizes' or 'match-<position>'.
    subject text NOT NULL,
    -- A reminder is keyed by closes_at, and any other event by the matchday's revision.
    revision bigint,
    closes_at timestamptz,
    -- An installation with any of these topics is a recipient.
    topics text[] NOT NULL,
    content jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    -- The last installation id that has been expanded; null once expansion is complete.
    expansion_cursor bigint DEFAULT 0,
    CHECK ((revision IS NULL) <> (closes_at IS NULL)),
    UNIQUE (matchday_id, subject, revision),
    UNIQUE (matchday_id, closes_at)
);

CREATE TABLE notification_messages (
    installation_id bigint NOT NULL REFERENCES installations ON DELETE CASCADE,
    event_id bigint NOT NULL REFERENCES notification_events ON DELETE CASCADE,
    attempt_count integer NOT NULL DEFAULT 0,
    -- The end of the lease while lease_id is set, and otherwise the end of the backoff.
    available_at timestamptz NOT NULL DEFAULT now(),
    lease_id uuid,
    PRIMARY KEY (installation_id, event_id)
);

CREATE INDEX notification_messages_available ON notification_messages (event_id, available_at);
CREATE INDEX notification_messages_lease_id ON notification_messages (lease_id)
    WHERE lease_id IS NOT NULL;

CREATE FUNCTION is_recipient(installation installations, event notification_events)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN installation.topics && event.topics
    AND (installation.matchday_filter IS NULL
        OR event.matchday_id = ANY (installation.matchday_filter));

-- An event supersedes an older one only if it reaches all of its recipients: prize amounts, for
-- example, do not replace a scrutiny message.
CREATE FUNCTION supersedes(newer notification_events, older notification_events)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN newer.matchday_id = older.matchday_id
    AND newer.subject = older.subject
    AND newer.revision > older.revision
    AND newer.topics @> older.topics;

-- Events that must not be sent any more: expired, superseded, or for a closing time that moved.
CREATE VIEW stale_notification_events AS
SELECT event.id
FROM notification_events event
JOIN matchdays matchday ON matchday.id = event.matchday_id
WHERE event.expires_at <= now()
    OR event.closes_at <> matchday.closes_at
    OR EXISTS (SELECT FROM notification_events newer WHERE supersedes(newer, event));
