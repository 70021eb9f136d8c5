CREATE TYPE listing_kind AS ENUM ('product', 'service');
CREATE TYPE listing_status AS ENUM ('draft', 'published', 'hidden');
CREATE TYPE stone_type AS ENUM (
    'marble', 'granite', 'sandstone', 'limestone', 'slate', 'quartzite', 'other'
);
CREATE TYPE finish AS ENUM (
    'polished', 'honed', 'leather', 'lapato', 'flamed', 'brushed', 'sandblasted', 'natural'
);
CREATE TYPE color AS ENUM (
    'white', 'black', 'grey', 'beige', 'brown', 'red', 'pink', 'yellow', 'green', 'blue', 'multicolor'
);
CREATE TYPE price_unit AS ENUM ('sqft', 'ton', 'piece', 'hour', 'job', 'running_ft', 'trip', 'day');

CREATE TABLE categories (
    id text PRIMARY KEY,
    name text NOT NULL,
    kind listing_kind NOT NULL,
    -- Set when the category fixes the stone type of its listings.
    stone_type stone_type,
    sort_order integer NOT NULL
);

INSERT INTO categories (id, name, kind, stone_type, sort_order) VALUES
    ('marble', 'Marble', 'product', 'marble', 1),
    ('granite', 'Granite', 'product', 'granite', 2),
    ('sandstone', 'Sandstone', 'product', 'sandstone', 3),
    ('limestone', 'Limestone', 'product', 'limestone', 4),
    ('slate', 'Slate', 'product', 'slate', 5),
    ('quartzite', 'Quartzite', 'product', 'quartzite', 6),
    ('tiles-cladding', 'Tiles and cladding', 'product', NULL, 7),
    ('countertops', 'Countertops', 'product', NULL, 8),
    ('blocks', 'Blocks', 'product', NULL, 9),
    ('carvings-temples', 'Carvings and temples', 'product', NULL, 10),
    ('transport', 'Transport', 'service', NULL, 11),
    ('cranes', 'Cranes', 'service', NULL, 12),
    ('labour-contractors', 'Labour contractors', 'service', NULL, 13),
    ('hand-cutters', 'Hand cutters', 'service', NULL, 14),
    ('blade-cutting', 'Blade cutting', 'service', NULL, 15),
    ('stone-processing', 'Stone processing', 'service', NULL, 16),
    ('abrasives-tools', 'Abrasives and tools', 'service', NULL, 17),
    ('machinery-equipment', 'Machinery and equipment', 'service', NULL, 18),
    ('accountants', 'Accountants', 'service', NULL, 19),
    ('other-services', 'Other support services', 'service', NULL, 20);

CREATE TABLE listings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    firm_id uuid NOT NULL REFERENCES firms ON DELETE CASCADE,
    kind listing_kind NOT NULL,
    category_id text NOT NULL REFERENCES categories,
    stone_type stone_type,
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    specs jsonb NOT NULL DEFAULT '[]',
    finish finish,
    color color,
    thickness_mm integer,
    stock_sqft integer,
    gst_percent numeric(4, 2),
    -- A single price is stored in price_min; no price_min means "price on request".
    price_min numeric(12, 2),
    price_max numeric(12, 2),
    price_unit price_unit,
    min_order text,
    city text NOT NULL,
    -- The first image is the cover.
    image_keys text[] NOT NULL DEFAULT '{}',
    video_keys text[] NOT NULL DEFAULT '{}',
    status listing_status NOT NULL DEFAULT 'draft',
    hidden_reason text,
    -- The last bulk price change applied, so that its retry is not applied twice.
    price_change_id uuid,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    -- The remaining columns are derived, for browse and search. Triggers set the first two.
    published_at timestamptz,
    search_terms text[] COLLATE "C" NOT NULL DEFAULT '{}',
    -- Each sort order is ascending (key, id). Prices are paise per sq ft; 1e15 puts the rest last.
    newest_key bigint GENERATED ALWAYS AS (
        -1e6 * extract(epoch FROM published_at - timestamptz 'epoch')
    ) STORED,
    price_asc_key bigint NOT NULL GENERATED ALWAYS AS (
        coalesce(CASE WHEN price_unit = 'sqft' THEN 100 * price_min END, 1e15)
    ) STORED,
    price_desc_key bigint NOT NULL GENERATED ALWAYS AS (
        coalesce(CASE WHEN price_unit = 'sqft' THEN -100 * price_min END, 1e15)
    ) STORED,
    max_sqft_paise bigint GENERATED ALWAYS AS (
        CASE WHEN price_unit = 'sqft' THEN 100 * coalesce(price_max, price_min) END
    ) STORED,
    CHECK (price_max IS NULL OR (price_min IS NOT NULL AND price_max >= price_min)),
    CHECK (price_min IS NULL OR price_unit IS NOT NULL),
    CHECK (status <> 'published' OR cardinality(image_keys) > 0)
);

CREATE INDEX listings_firm_id ON listings (firm_id, created_at DESC, id DESC);
-- Finds the listings that show a file, for every public media request.
CREATE INDEX listings_media_keys ON listings USING gin ((image_keys || video_keys))
WITH (fastupdate = off);

-- The listings that buyers can see. Every public query goes through it.
CREATE VIEW visible_listings AS
SELECT listings.*, visible_firms.name AS firm_name,
       visible_firms.delivery_states AS firm_delivery_states
FROM listings
JOIN visible_firms ON visible_firms.id = listings.firm_id
WHERE listings.status = 'published';
