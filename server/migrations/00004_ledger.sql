-- +goose Up
CREATE TABLE claims (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users,
    points        integer NOT NULL CHECK (points > 0),
    -- The amount and the destination at creation. Without upi_id, the mechanic collects from the distributor.
    amount_paise  bigint CHECK (amount_paise > 0),
    upi_id        text,
    status        text NOT NULL CHECK (status IN ('open', 'paid', 'rejected')),
    -- The payment note, or the reason for the rejection.
    note          text,
    created_at    timestamptz NOT NULL,
    settled_at    timestamptz,

    CHECK ((status = 'open') = (settled_at IS NULL))
);

CREATE INDEX claims_user_id_idx ON claims (user_id, created_at, id);
CREATE INDEX claims_created_at_idx ON claims (created_at, id);
CREATE INDEX claims_status_idx ON claims (status, created_at, id);
CREATE INDEX claims_settled_at_idx ON claims (status, settled_at, id) INCLUDE (points);

CREATE TABLE ledger_entries (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users,
    created_at        timestamptz NOT NULL,
    -- The balance that the request returned, for the replay of its idempotency key.
    balance_after     bigint NOT NULL,
    points            integer NOT NULL,
    type              text NOT NULL,
    code_id           uuid REFERENCES codes,
    part_id           uuid REFERENCES parts,
    claim_id          uuid REFERENCES claims,
    referred_user_id  uuid REFERENCES users,
    reason            text,
    idempotency_key   uuid,

    CONSTRAINT ledger_entries_type_check CHECK (
        CASE type
            WHEN 'scan' THEN points > 0 AND code_id IS NOT NULL AND part_id IS NOT NULL
            WHEN 'referral' THEN points > 0 AND referred_user_id IS NOT NULL
            WHEN 'claim_reserve' THEN points < 0 AND claim_id IS NOT NULL
            WHEN 'claim_release' THEN points > 0 AND claim_id IS NOT NULL
            WHEN 'adjustment' THEN points <> 0 AND reason IS NOT NULL
            ELSE false
        END
    )
);

CREATE UNIQUE INDEX ledger_entries_code_id_key ON ledger_entries (code_id) WHERE code_id IS NOT NULL;
CREATE UNIQUE INDEX ledger_entries_claim_id_key ON ledger_entries (claim_id, type) WHERE claim_id IS NOT NULL;
CREATE UNIQUE INDEX ledger_entries_referred_user_id_key ON ledger_entries (referred_user_id)
    WHERE referred_user_id IS NOT NULL;
CREATE UNIQUE INDEX ledger_entries_idempotency_key ON ledger_entries (idempotency_key, user_id)
    WHERE idempotency_key IS NOT NULL AND type <> 'adjustment';
-- The admin sends the key of every adjustment, so those keys are unique across mechanics.
CREATE UNIQUE INDEX ledger_entries_adjustment_idempotency_key ON ledger_entries (idempotency_key)
    WHERE type = 'adjustment';
CREATE INDEX ledger_entries_user_id_idx ON ledger_entries (user_id, created_at, id);
CREATE INDEX ledger_entries_part_id_idx ON ledger_entries (part_id) WHERE part_id IS NOT NULL;
CREATE INDEX ledger_entries_created_at_idx ON ledger_entries (created_at, id);

-- +goose StatementBegin
CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'ledger_entries is append-only: % is not allowed', TG_OP;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

-- Scan and referral totals derived from ledger_entries.
CREATE TABLE month_totals (
    user_id         uuid NOT NULL REFERENCES users,
    -- The first day of the month in the distributor's time zone.
    month           date NOT NULL,
    scan_count      integer NOT NULL,
    earned_points   bigint NOT NULL,
    last_earned_at  timestamptz NOT NULL,

    PRIMARY KEY (user_id, month)
) WITH (fillfactor = 90);

CREATE INDEX month_totals_month_idx ON month_totals (month);

-- One row per unknown short code that a mechanic typed recently.
CREATE TABLE short_code_failures (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users,
    created_at  timestamptz NOT NULL
);

CREATE INDEX short_code_failures_user_id_idx ON short_code_failures (user_id, created_at);

-- +goose Down
DROP TABLE short_code_failures, month_totals, ledger_entries, claims;
DROP FUNCTION reject_ledger_change;
