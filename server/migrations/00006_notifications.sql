-- +goose Up
CREATE TABLE notifications (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users,
    type            text NOT NULL,
    -- The mechanic's name is joined at read time, so that deleting the account erases it here too.
    mechanic_id     uuid REFERENCES users,
    claim_id        uuid REFERENCES claims,
    fraud_alert_id  uuid REFERENCES fraud_alerts,
    points          integer,
    note            text,
    created_at      timestamptz NOT NULL,
    read_at         timestamptz
);

CREATE INDEX notifications_user_id_idx ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE read_at IS NULL;

-- +goose Down
DROP TABLE notifications;
