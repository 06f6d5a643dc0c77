-- +goose Up
CREATE TABLE parts (
    id           uuid PRIMARY KEY,
    name         text NOT NULL,
    sku          text NOT NULL,
    barcode      text,
    -- The form in which barcodes are compared: a GTIN padded to 14 digits, any other barcode in upper case.
    barcode_key  text CONSTRAINT parts_barcode_key UNIQUE DEFERRABLE,
    created_at   timestamptz NOT NULL,
    search_text  text NOT NULL GENERATED ALWAYS AS (lower(name || ' ' || sku || ' ' || coalesce(barcode, ''))) STORED,

    CHECK ((barcode IS NULL) = (barcode_key IS NULL))
);

CREATE UNIQUE INDEX parts_sku_key ON parts (lower(sku));
CREATE INDEX parts_name_idx ON parts (lower(name), id);
CREATE INDEX parts_search_text_idx ON parts USING gin (search_text gin_trgm_ops);

CREATE TABLE batches (
    id               uuid PRIMARY KEY,
    name             text NOT NULL,
    part_id          uuid NOT NULL REFERENCES parts,
    points_each      integer NOT NULL CHECK (points_each BETWEEN 1 AND 1000),
    quantity         integer NOT NULL CHECK (quantity BETWEEN 1 AND 5000),
    printed_count    integer NOT NULL CHECK (printed_count BETWEEN 0 AND quantity),
    status           text NOT NULL CHECK (status IN ('active', 'voided')),
    idempotency_key  uuid CONSTRAINT batches_idempotency_key UNIQUE,
    request_hash     bytea,
    created_at       timestamptz NOT NULL,
    search_text      text NOT NULL GENERATED ALWAYS AS (lower(name)) STORED
);

CREATE INDEX batches_created_at_idx ON batches (created_at, id);
CREATE INDEX batches_part_id_idx ON batches (part_id);
CREATE INDEX batches_search_text_idx ON batches USING gin (search_text gin_trgm_ops);

-- Claiming changes no indexed column, and the fill factor leaves room for the claimed row on its page.
CREATE TABLE codes (
    id           uuid PRIMARY KEY,
    batch_id     uuid NOT NULL REFERENCES batches,
    label_index  integer NOT NULL CHECK (label_index >= 1),
    token        text COLLATE "C" NOT NULL CONSTRAINT codes_token_key UNIQUE,
    short_code   text COLLATE "C" NOT NULL CONSTRAINT codes_short_code_key UNIQUE,
    status       text NOT NULL DEFAULT 'unclaimed' CHECK (status IN ('unclaimed', 'claimed', 'voided')),
    claimed_by   uuid REFERENCES users,
    claimed_at   timestamptz,

    CONSTRAINT codes_label_index_key UNIQUE (batch_id, label_index),
    CONSTRAINT codes_claim_check CHECK (
        num_nonnulls(claimed_by, claimed_at) = CASE status WHEN 'claimed' THEN 2 ELSE 0 END
    )
) WITH (fillfactor = 75);

-- +goose Down
DROP TABLE codes, batches, parts;
