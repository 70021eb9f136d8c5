CREATE TYPE report_target_type AS ENUM ('firm', 'listing');
CREATE TYPE report_reason AS ENUM (
    'inaccurate', 'inappropriate', 'misleading', 'policy_violation', 'other'
);
CREATE TYPE report_status AS ENUM ('open', 'dismissed', 'actioned');
CREATE TYPE moderation_action AS ENUM (
    'approve_firm', 'reject_firm', 'dismiss',
    'hide_listing', 'unhide_listing', 'suspend_firm', 'reinstate_firm'
);

-- Reports and audit entries outlive their reporter, moderator, firm and listing.
CREATE TABLE audit_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    moderator_id uuid REFERENCES users ON DELETE SET NULL,
    action moderation_action NOT NULL,
    firm_id uuid REFERENCES firms ON DELETE SET NULL,
    listing_id uuid REFERENCES listings ON DELETE SET NULL,
    -- The names at the time of the action.
    firm_name text,
    listing_title text,
    reason text,
    -- The status that undoing hide_listing restores.
    previous_listing_status listing_status,
    undone_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX audit_entries_created_at ON audit_entries (created_at DESC, id DESC);
CREATE INDEX audit_entries_moderator_id ON audit_entries (moderator_id);
CREATE INDEX audit_entries_firm_id ON audit_entries (firm_id);
CREATE INDEX audit_entries_listing_id ON audit_entries (listing_id);

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    target_type report_target_type NOT NULL,
    target_id uuid NOT NULL,
    -- The reported firm, or the firm of the reported listing.
    firm_id uuid REFERENCES firms ON DELETE SET NULL,
    reason report_reason NOT NULL,
    note text,
    -- The target as the reporter saw it. Cleared when the firm's owner deletes their account.
    snapshot jsonb,
    image_keys text[] NOT NULL DEFAULT '{}',
    status report_status NOT NULL DEFAULT 'open',
    -- The action that resolved the report, with its moderator and reason.
    audit_entry_id uuid REFERENCES audit_entries,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE UNIQUE INDEX reports_open ON reports (target_id, reporter_id) WHERE status = 'open';
CREATE INDEX reports_reporter_id ON reports (reporter_id);
CREATE INDEX reports_firm_id ON reports (firm_id);
CREATE INDEX reports_audit_entry_id ON reports (audit_entry_id);
