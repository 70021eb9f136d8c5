CREATE TYPE media_purpose AS ENUM ('listing', 'logo', 'certificate', 'room', 'texture', 'preview');

CREATE TABLE media (
    -- A random UUID and the extension of the stored format: jpg, png or mp4.
    key text PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    purpose media_purpose NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- Attaching a file updates its row, so a concurrent cleanup rechecks the row and skips it.
    last_used_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX media_owner_id ON media (owner_id);
