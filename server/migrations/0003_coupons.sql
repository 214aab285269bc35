-- A deleted coupon stays as a tombstone: a row with deleted_at and no content.
CREATE TABLE coupons (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    -- accounts.coupon_revision at the row's last write; also the download cursor.
    revision bigint NOT NULL,
    content jsonb,
    matchday_id text GENERATED ALWAYS AS (content ->> 'matchdayId') STORED REFERENCES matchdays,
    -- In bytes. It lets a page be cut to size without reading the content.
    content_size integer NOT NULL
        GENERATED ALWAYS AS (coalesce(octet_length(content::text), 0)) STORED,
    -- By the phone's clock, like the times in content.
    deleted_at timestamptz,
    -- When the last write arrived, by the server's clock.
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, id),
    UNIQUE (account_id, revision),
    CHECK ((content IS NULL) = (deleted_at IS NOT NULL))
);

-- What a coupon's closing time, cost and status depend on.
CREATE VIEW matchday_terms AS
SELECT id AS matchday_id, closes_at, bet_price_cents,
    (SELECT count(prize_per_winner_cents) > 0 FROM prizes WHERE matchday_id = matchdays.id)
        AS has_prize_amounts
FROM matchdays;
