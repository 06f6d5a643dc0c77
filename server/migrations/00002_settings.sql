-- +goose Up
CREATE TABLE settings (
    id                 smallint PRIMARY KEY DEFAULT 1 CHECK (id = 1),
    distributor_name   text NOT NULL DEFAULT '',
    support_phone      text,
    time_zone          text NOT NULL DEFAULT 'Asia/Kolkata',
    referral_bonus     integer NOT NULL DEFAULT 100 CHECK (referral_bonus >= 0),
    min_redeem         integer NOT NULL DEFAULT 500 CHECK (min_redeem > 0),
    point_value_paise  integer CHECK (point_value_paise > 0)
);

INSERT INTO settings DEFAULT VALUES;

-- +goose Down
DROP TABLE settings;
