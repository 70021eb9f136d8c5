CREATE TYPE sample_room AS ENUM ('living-room', 'bedroom', 'kitchen', 'lobby');
CREATE TYPE preview_status AS ENUM ('pending', 'done', 'failed');
CREATE TYPE preview_finish AS ENUM ('polished', 'matte');
CREATE TYPE preview_error AS ENUM (
    'floor_not_found', 'generation_failed', 'generation_timeout', 'texture_unavailable'
);

-- One room photo of one user. Its id is the roomGroupId of the previews that use it.
CREATE TABLE preview_rooms (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    image_key text NOT NULL UNIQUE REFERENCES media ON DELETE CASCADE,
    -- Set when the image is the user's copy of a sample room.
    sample_room sample_room,
    width integer NOT NULL,
    height integer NOT NULL,
    -- The user's floor corrections, and the analysis and mask computed with them.
    strokes jsonb NOT NULL DEFAULT '[]',
    analysis bytea,
    floor_mask_key text,
    last_used_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, sample_room)
);

CREATE TABLE previews (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    room_id uuid NOT NULL REFERENCES preview_rooms ON DELETE CASCADE,
    source_listing_id uuid REFERENCES listings ON DELETE SET NULL,
    -- No foreign key: a listing's image is deleted with its seller's account.
    texture_image_key text NOT NULL,
    is_listing_texture boolean NOT NULL,
    texture_crop jsonb NOT NULL,
    slab_length_mm integer NOT NULL,
    slab_width_mm integer NOT NULL,
    rotation_degrees integer NOT NULL,
    finish preview_finish NOT NULL,
    -- Corrections that replace the room's strokes once a render with them succeeds.
    requested_strokes jsonb,
    status preview_status NOT NULL DEFAULT 'pending',
    error preview_error,
    -- Incremented by each render request. A job for an older revision writes nothing.
    revision integer NOT NULL DEFAULT 1,
    -- The last successful render, which a pending or failed adjustment keeps.
    result_image_key text,
    floor_mask_key text,
    -- Whose generation quota was charged, and when. A refund clears charged_at.
    quota_subject text NOT NULL,
    charged_at timestamptz DEFAULT now(),
    saved_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((status = 'failed') = (error IS NOT NULL)),
    CHECK (result_image_key IS NOT NULL OR (status <> 'done' AND saved_at IS NULL))
);

CREATE INDEX previews_user_id ON previews (user_id, created_at DESC, id DESC);
CREATE INDEX previews_room_id ON previews (room_id);
CREATE INDEX previews_source_listing_id ON previews (source_listing_id);
CREATE INDEX previews_unsaved ON previews (created_at) WHERE saved_at IS NULL;
