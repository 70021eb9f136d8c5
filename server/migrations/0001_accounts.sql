CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- E.164. Cleared on deletion, so that the number can register again.
    phone text UNIQUE,
    display_name text,
    is_moderator boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    CHECK ((phone IS NULL) = (deleted_at IS NOT NULL))
);

CREATE INDEX users_deleted_at ON users (deleted_at) WHERE deleted_at IS NOT NULL;

-- One row per issued token. Deleting the row revokes the token.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id ON sessions (user_id);

-- One row per send. Only the newest row of a phone number can be verified.
CREATE TABLE sign_in_codes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    phone_digest text NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    used_at timestamptz
);

CREATE INDEX sign_in_codes_phone_digest ON sign_in_codes (phone_digest, id DESC);

CREATE FUNCTION india_date(instant timestamptz) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (instant AT TIME ZONE 'Asia/Kolkata')::date;

-- The subject is a keyed digest of a phone number or IP address, so account deletion resets no quota.
CREATE TABLE daily_quotas (
    quota text NOT NULL,
    subject text NOT NULL,
    day date NOT NULL,
    used_count integer NOT NULL CHECK (used_count >= 0),
    PRIMARY KEY (quota, subject, day)
);
