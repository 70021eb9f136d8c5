CREATE TYPE media_purpose AS ENUM ('listing', 'logo', 'certificate', 'room', 'texture', 'preview');

CREATE TABLE media (
    key text PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    purpose media_purpose NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX media_owner_id ON media (owner_id);
