-- +goose Up
-- Totals of closed periods in the distributor's time zone, derived from ledger_entries.
CREATE TABLE report_day_totals (
    day            date PRIMARY KEY,
    scan_count     bigint NOT NULL,
    issued_points  bigint NOT NULL
);

-- part_id has no foreign key: its checks would lock thousands of parts, and could deadlock with an import.
CREATE TABLE report_part_month_totals (
    month       date NOT NULL,
    part_id     uuid NOT NULL,
    scan_count  bigint NOT NULL,
    points      bigint NOT NULL,

    PRIMARY KEY (month, part_id)
);

-- The months that report_part_month_totals covers, those without scans included.
CREATE TABLE report_closed_months (
    month  date PRIMARY KEY
);

-- +goose Down
DROP TABLE report_closed_months, report_part_month_totals, report_day_totals;
