-- One row. The epoch changes after a restore, when revisions and cursors have moved back.
CREATE TABLE sync_state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_state DEFAULT VALUES;

CREATE TABLE admin_keys (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    name text NOT NULL,
    key_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now(),
    revoked_at timestamptz
);
CREATE UNIQUE INDEX admin_keys_active_name ON admin_keys (name) WHERE revoked_at IS NULL;

CREATE TABLE audit_log (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    admin_key_id bigint NOT NULL REFERENCES admin_keys,
    action text NOT NULL,
    subject text NOT NULL,
    details jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE matchdays (
    id text PRIMARY KEY,
    season text NOT NULL,
    number smallint NOT NULL CHECK (number > 0),
    revision bigint NOT NULL DEFAULT 1,
    opens_at timestamptz,
    closes_at timestamptz NOT NULL,
    published_at timestamptz NOT NULL DEFAULT now(),
    jackpot_cents bigint NOT NULL CHECK (jackpot_cents >= 0),
    bet_price_cents bigint NOT NULL CHECK (bet_price_cents > 0),
    CHECK (id = season || '-' || number)
);
CREATE INDEX matchdays_closes_at ON matchdays (closes_at);

CREATE TABLE matches (
    id text PRIMARY KEY,
    matchday_id text NOT NULL REFERENCES matchdays,
    position smallint NOT NULL CHECK (position BETWEEN 1 AND 15),
    home_team text NOT NULL,
    away_team text NOT NULL,
    kickoff timestamptz,
    external_event_id text,
    replaced_at timestamptz,
    state text NOT NULL
        CHECK (state IN ('scheduled', 'live', 'halftime', 'finished', 'postponed', 'void')),
    home_goals smallint CHECK (home_goals >= 0),
    away_goals smallint CHECK (away_goals >= 0),
    result_sign text CHECK (result_sign IN ('1', 'X', '2')),
    pleno_home text CHECK (pleno_home IN ('0', '1', '2', 'M')),
    pleno_away text CHECK (pleno_away IN ('0', '1', '2', 'M')),
    result_source text CHECK (result_source IN ('admin', 'import', 'feed')),
    feed_observed_at timestamptz,
    UNIQUE (matchday_id, position)
);
CREATE INDEX matches_external_event_id ON matches (external_event_id)
    WHERE external_event_id IS NOT NULL;

CREATE TABLE prizes (
    matchday_id text NOT NULL REFERENCES matchdays,
    category text NOT NULL CHECK (category IN ('special', 'c14', 'c13', 'c12', 'c11', 'c10')),
    winners bigint NOT NULL CHECK (winners >= 0),
    prize_per_winner_cents bigint CHECK (prize_per_winner_cents >= 0),
    PRIMARY KEY (matchday_id, category)
);
