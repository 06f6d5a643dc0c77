-- +goose Up
CREATE TABLE settings (
    id                 smallint PRIMARY KEY DEFAULT 1 CHECK (id = 1),
    distributor_name   text NOT NULL DEFAULT '',
    support_phone      text,
    time_zone          text NOT NULL DEFAULT 'Asia/Kolkata',
    referral_bonus     integer NOT NULL DEFAULT 100 CHECK (referral_bonus >= 0),
    min_redeem         integer NOT NULL DEFAULT 500 CHECK (min_redeem > 0),
    paise_per_point    integer CHECK (paise_per_point > 0)
);

INSERT INTO settings DEFAULT VALUES;

-- +goose Down
DROP TABLE settings;
