-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Every scan updates the totals of one row. They are not indexed, and the fill factor leaves room for the
-- new row version on the same page, so that update writes to no index.
CREATE TABLE users (
    id                   uuid PRIMARY KEY,
    auth_uid             text NOT NULL CONSTRAINT users_auth_uid_key UNIQUE,
    role                 text NOT NULL CHECK (role IN ('admin', 'mechanic')),
    status               text NOT NULL CHECK (status IN ('pending', 'active', 'rejected', 'suspended', 'deleted')),

    -- Totals derived from ledger_entries.
    balance              bigint NOT NULL DEFAULT 0 CHECK (balance >= 0),
    earned_points        bigint NOT NULL DEFAULT 0,
    scan_count           integer NOT NULL DEFAULT 0,
    last_earned_at       timestamptz,

    name                 text NOT NULL,
    mobile               text CONSTRAINT users_mobile_key UNIQUE CHECK (mobile ~ '^[0-9]{10}$'),
    shop_name            text,
    city                 text,
    language             text NOT NULL DEFAULT 'en',
    reject_reason        text,
    suspend_reason       text,
    referral_code        text CONSTRAINT users_referral_code_key UNIQUE,
    referred_by          uuid REFERENCES users CHECK (referred_by <> id),
    push_token           text,
    pin_hash             text NOT NULL,
    token_version        integer NOT NULL DEFAULT 0,
    upi_id               text,
    -- Keyed hash of the mobile, set at deletion.
    deleted_mobile_hash  bytea,
    -- The deleted account that had this mobile. An account that has one earns its referrer no bonus.
    previous_account_id  uuid REFERENCES users,
    created_at           timestamptz NOT NULL,
    suspended_at         timestamptz,
    pin_changed_at       timestamptz,
    upi_changed_at       timestamptz,
    deleted_at           timestamptz,
    search_text          text NOT NULL GENERATED ALWAYS AS (
        lower(name || ' ' || coalesce(mobile, '') || ' ' || coalesce(shop_name, '') || ' ' || coalesce(city, ''))
    ) STORED,

    CONSTRAINT users_deleted_mobile_check CHECK ((status = 'deleted') = (mobile IS NULL))
) WITH (fillfactor = 80);

CREATE UNIQUE INDEX users_single_admin_key ON users (role) WHERE role = 'admin';
CREATE INDEX users_status_created_at_idx ON users (status, created_at, id);
CREATE INDEX users_status_name_idx ON users (status, lower(name), id);
CREATE INDEX users_name_idx ON users (lower(name), id);
CREATE INDEX users_referred_by_idx ON users (referred_by, created_at, id) WHERE referred_by IS NOT NULL;
CREATE INDEX users_push_token_idx ON users USING hash (push_token) WHERE push_token IS NOT NULL;
CREATE INDEX users_deleted_mobile_hash_idx ON users (deleted_mobile_hash) WHERE deleted_mobile_hash IS NOT NULL;
CREATE INDEX users_search_text_idx ON users USING gin (search_text gin_trgm_ops);

-- Keyed by mobile rather than by user, so that an unknown mobile locks like a known one.
CREATE TABLE pin_attempts (
    mobile                text PRIMARY KEY,
    failed_attempt_count  integer NOT NULL CHECK (failed_attempt_count >= 0),
    locked_until          timestamptz,
    last_attempt_at       timestamptz NOT NULL
);

-- Fixed-window counters, shared by all server instances.
CREATE TABLE rate_limit_counters (
    key          text PRIMARY KEY,
    event_count  integer NOT NULL,
    expires_at   timestamptz NOT NULL
);

CREATE INDEX rate_limit_counters_expires_at_idx ON rate_limit_counters (expires_at);

-- +goose Down
DROP TABLE rate_limit_counters, pin_attempts, users;
