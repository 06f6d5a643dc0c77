-- +goose Up
CREATE TABLE fraud_alerts (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users,
    code_id           uuid REFERENCES codes,
    -- On a repeat_claim, the mechanic who received the code's points.
    first_claimant_id uuid REFERENCES users,
    type              text NOT NULL CHECK (type IN ('repeat_claim', 'unknown_code', 'voided_code', 'rapid_scans')),
    status            text NOT NULL CHECK (status IN ('open', 'dismissed', 'actioned')),
    -- The latest unrecognised content of an unknown_code alert, truncated.
    payload           text,
    occurrence_count  integer NOT NULL CHECK (occurrence_count >= 1),
    created_at        timestamptz NOT NULL,
    last_occurred_at  timestamptz NOT NULL,
    resolved_at       timestamptz,

    CHECK ((type IN ('repeat_claim', 'voided_code')) = (code_id IS NOT NULL)),
    CHECK ((status = 'open') = (resolved_at IS NULL))
);

CREATE UNIQUE INDEX fraud_alerts_open_key ON fraud_alerts (user_id, type, code_id) NULLS NOT DISTINCT
    WHERE status = 'open';
CREATE INDEX fraud_alerts_created_at_idx ON fraud_alerts (created_at, id);
CREATE INDEX fraud_alerts_status_idx ON fraud_alerts (status, created_at, id);
CREATE INDEX fraud_alerts_type_idx ON fraud_alerts (status, type, created_at, id);
CREATE INDEX fraud_alerts_user_id_idx ON fraud_alerts (user_id, created_at, id);
CREATE INDEX fraud_alerts_code_id_idx ON fraud_alerts (code_id) WHERE code_id IS NOT NULL;
CREATE INDEX fraud_alerts_first_claimant_id_idx ON fraud_alerts (first_claimant_id, status)
    WHERE first_claimant_id IS NOT NULL;

-- A repeat_claim counts for both mechanics: the second to scan is often the honest buyer.
CREATE FUNCTION count_open_alerts(mechanic_id uuid) RETURNS bigint LANGUAGE sql STABLE RETURN (
    SELECT count(*) FROM fraud_alerts WHERE status = 'open' AND mechanic_id IN (user_id, first_claimant_id)
);

-- +goose Down
DROP FUNCTION count_open_alerts;
DROP TABLE fraud_alerts;
