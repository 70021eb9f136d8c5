CREATE TYPE firm_type AS ENUM ('manufacturer', 'supplier', 'trader', 'service_provider');
CREATE TYPE review_status AS ENUM ('pending_verification', 'verified', 'rejected');

CREATE TABLE firms (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL UNIQUE REFERENCES users,
    -- name and gstin are the values last submitted; buyers see the approved ones.
    name text NOT NULL,
    gstin text NOT NULL,
    approved_name text,
    approved_gstin text,
    type firm_type NOT NULL,
    city text NOT NULL,
    state text NOT NULL,
    address_line text NOT NULL,
    phone text NOT NULL,
    whatsapp text,
    about text,
    logo_key text REFERENCES media,
    certificate_key text REFERENCES media,
    delivery_states text[] NOT NULL DEFAULT '{}',
    sms_alerts_enabled boolean NOT NULL DEFAULT true,
    review_status review_status NOT NULL DEFAULT 'pending_verification',
    reject_reason text,
    submitted_at timestamptz NOT NULL DEFAULT now(),
    verified_at timestamptz,
    -- Independent of review_status, so that reinstating restores the firm exactly.
    suspended_at timestamptz,
    suspension_reason text,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- Set when the owner deletes their account.
    deleted_at timestamptz
);

CREATE INDEX firms_logo_key ON firms (logo_key) WHERE logo_key IS NOT NULL;
CREATE INDEX firms_certificate_key ON firms (certificate_key) WHERE certificate_key IS NOT NULL;
CREATE INDEX firms_directory ON firms (verified_at DESC, id DESC);
CREATE INDEX firms_directory_by_city ON firms (city, verified_at DESC, id DESC);
CREATE INDEX firms_verification_queue ON firms (submitted_at, id)
WHERE review_status = 'pending_verification';

-- One row per GSTIN in use. A suspended firm's row outlives the firm, so deletion does not free it.
CREATE TABLE gstin_reservations (
    gstin text PRIMARY KEY,
    firm_id uuid REFERENCES firms ON DELETE SET NULL
);

CREATE INDEX gstin_reservations_firm_id ON gstin_reservations (firm_id);

-- The firms that buyers can see, with their public columns. Every public query goes through it.
CREATE VIEW visible_firms AS
SELECT id, owner_id, approved_name AS name, approved_gstin AS gstin, type, city, state,
       address_line, phone, whatsapp, about, logo_key, delivery_states, verified_at, created_at
FROM firms
WHERE verified_at IS NOT NULL AND suspended_at IS NULL AND deleted_at IS NULL;

CREATE TYPE block_initiator AS ENUM ('buyer', 'firm');

-- A row from either side stops enquiries between the user and the firm.
CREATE TABLE blocks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    firm_id uuid NOT NULL REFERENCES firms ON DELETE CASCADE,
    initiator block_initiator NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, firm_id, initiator)
);

CREATE INDEX blocks_firm_id ON blocks (firm_id);
