-- A listing is new from its first publication. Publishing it again does not move it up.
CREATE FUNCTION set_published_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.published_at := CASE TG_OP WHEN 'INSERT' THEN NEW.created_at ELSE now() END;
    RETURN NEW;
END
$$;

CREATE TRIGGER set_published_at BEFORE INSERT OR UPDATE OF status ON listings
FOR EACH ROW WHEN (NEW.status = 'published' AND NEW.published_at IS NULL)
EXECUTE FUNCTION set_published_at();

-- One index per sort order: alone, under a city and under a category. The filter columns are
-- trailing keys, so that a scan rejects a row without reading the table.
CREATE INDEX listings_newest ON listings (
    newest_key, id, kind, category_id, stone_type, finish, color, thickness_mm,
    price_asc_key, max_sqft_paise, city
) WHERE status = 'published';
CREATE INDEX listings_price_asc ON listings (
    price_asc_key, id, kind, category_id, stone_type, finish, color, thickness_mm,
    max_sqft_paise, city
) WHERE status = 'published';
CREATE INDEX listings_price_desc ON listings (
    price_desc_key, id, kind, category_id, stone_type, finish, color, thickness_mm,
    price_asc_key, max_sqft_paise, city
) WHERE status = 'published';
CREATE INDEX listings_city_newest ON listings (
    city, newest_key, id, kind, category_id, stone_type, finish, color, thickness_mm,
    price_asc_key, max_sqft_paise
) WHERE status = 'published';
CREATE INDEX listings_city_price_asc ON listings (
    city, price_asc_key, id, kind, category_id, stone_type, finish, color, thickness_mm,
    max_sqft_paise
) WHERE status = 'published';
CREATE INDEX listings_city_price_desc ON listings (
    city, price_desc_key, id, kind, category_id, stone_type, finish, color, thickness_mm,
    price_asc_key, max_sqft_paise
) WHERE status = 'published';
CREATE INDEX listings_category_newest ON listings (
    category_id, newest_key, id, kind, stone_type, finish, color, thickness_mm,
    price_asc_key, max_sqft_paise, city
) WHERE status = 'published';
CREATE INDEX listings_category_price_asc ON listings (
    category_id, price_asc_key, id, kind, stone_type, finish, color, thickness_mm,
    max_sqft_paise, city
) WHERE status = 'published';
CREATE INDEX listings_category_price_desc ON listings (
    category_id, price_desc_key, id, kind, stone_type, finish, color, thickness_mm,
    price_asc_key, max_sqft_paise, city
) WHERE status = 'published';

-- A firm's profile. Its other orders sort the firm's few thousand listings at most.
CREATE INDEX listings_firm_newest ON listings (firm_id, newest_key, id, kind, category_id)
WHERE status = 'published';

-- For filter combinations too rare to meet early in a sort order.
CREATE INDEX listings_attributes ON listings (
    stone_type, category_id, finish, color, thickness_mm, price_asc_key, max_sqft_paise
) WHERE status = 'published';
CREATE INDEX listings_thickness ON listings (thickness_mm, finish, color, category_id)
WHERE status = 'published';

-- Without these, the planner expects yellow marble early in a sort order, and scans all marble.
CREATE STATISTICS listings_category_stone (mcv) ON category_id, stone_type FROM listings;
CREATE STATISTICS listings_category_color (mcv) ON category_id, color FROM listings;
CREATE STATISTICS listings_stone_color (mcv) ON stone_type, color FROM listings;
ALTER STATISTICS listings_category_stone SET STATISTICS 500;
ALTER STATISTICS listings_category_color SET STATISTICS 500;
ALTER STATISTICS listings_stone_color SET STATISTICS 500;

CREATE INDEX listings_similar ON listings (category_id, color, newest_key)
WHERE status = 'published';
