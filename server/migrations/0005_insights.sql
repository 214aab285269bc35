-- One row. Every write to the three tables below first replaces the version, which serialises the
-- writers and tells each replica that its copy is stale.
CREATE TABLE insight_inputs (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    version uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO insight_inputs DEFAULT VALUES;

CREATE TABLE league_matches (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    division text NOT NULL,
    date date NOT NULL,
    home_team text NOT NULL,
    away_team text NOT NULL,
    home_goals smallint CHECK (home_goals >= 0),
    away_goals smallint CHECK (away_goals >= 0),
    home_odds double precision CHECK (home_odds >= 1),
    draw_odds double precision CHECK (draw_odds >= 1),
    away_odds double precision CHECK (away_odds >= 1),
    updated_at timestamptz NOT NULL DEFAULT now(),
    CHECK (num_nulls(home_goals, away_goals) IN (0, 2)),
    CHECK (num_nulls(home_odds, draw_odds, away_odds) IN (0, 3))
);

-- The aliases that staff added. The shipped ones are part of the binary.
CREATE TABLE team_aliases (
    normalized_alias text PRIMARY KEY,
    alias text NOT NULL,
    team text NOT NULL
);

CREATE TABLE staff_percentages (
    match_id text PRIMARY KEY REFERENCES matches,
    -- The match's `replaced_at` on entry: the figures do not apply to a later replacement.
    match_replaced_at timestamptz,
    pct_home smallint NOT NULL,
    pct_draw smallint NOT NULL,
    pct_away smallint NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT now(),
    CHECK (least(pct_home, pct_draw, pct_away) >= 0 AND pct_home + pct_draw + pct_away = 100)
);
