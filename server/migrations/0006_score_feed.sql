-- One row, shared by the replicas for the feed age metric.
CREATE TABLE score_feed_state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    -- The last poll that succeeded or found no match in play.
    checked_at timestamptz NOT NULL DEFAULT now()
);
INSERT INTO score_feed_state DEFAULT VALUES;
