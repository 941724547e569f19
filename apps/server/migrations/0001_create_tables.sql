-- One row per assistant phone.
CREATE TABLE devices (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    secret_hash bytea NOT NULL UNIQUE,
    pairing_code_hash bytea NOT NULL UNIQUE,
    push_token text,
    last_seen_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE alerts (
    device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
    id uuid NOT NULL,
    -- Acknowledgement sets these three columns to NULL.
    owner_label text,
    number text,
    name text,
    call_at timestamptz NOT NULL,
    is_test boolean NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    acknowledged_at timestamptz,
    handled_at timestamptz,
    -- The next push attempt, or the end of the current attempt's lease. NULL if no push is pending.
    push_due_at timestamptz,
    push_attempt_count integer NOT NULL DEFAULT 0,
    PRIMARY KEY (device_id, id)
);

CREATE INDEX alerts_unacknowledged_idx ON alerts (device_id, created_at) WHERE acknowledged_at IS NULL;
CREATE INDEX alerts_push_due_at_idx ON alerts (push_due_at) WHERE push_due_at IS NOT NULL;
CREATE INDEX alerts_created_at_idx ON alerts (created_at);

-- Pushes that the gateway accepted and whose receipts are unread.
CREATE TABLE push_tickets (
    id text PRIMARY KEY,
    device_id bigint NOT NULL,
    alert_id uuid NOT NULL,
    push_token text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    receipt_due_at timestamptz NOT NULL DEFAULT now() + interval '15 minutes',
    FOREIGN KEY (device_id, alert_id) REFERENCES alerts ON DELETE CASCADE
);

CREATE INDEX push_tickets_alert_idx ON push_tickets (device_id, alert_id);
CREATE INDEX push_tickets_receipt_due_at_idx ON push_tickets (receipt_due_at);
