-- PostgreSQL plans this for each call's values, which folds the CASE and the null filters away.
SELECT id AS "id!", kind AS "kind!", category_id AS "category_id!", stone_type,
       title AS "title!", finish, color, thickness_mm, price_min, price_max, price_unit,
       city AS "city!", image_keys[1] AS "thumbnail_url!", firm_id AS "firm_id!",
       firm_name AS "firm_name!", sort_key AS "sort_key!"
-- Nearby cities are read one at a time, because an index is in sort order only within a city.
FROM unnest(coalesce($6::text[], '{NULL}')) AS nearby_city,
LATERAL (
    SELECT * FROM visible_listings,
    LATERAL (
        SELECT CASE $1::text
            WHEN 'price_asc' THEN price_asc_key
            WHEN 'price_desc' THEN price_desc_key
            ELSE newest_key
        END AS sort_key
    ) AS sort_order
    WHERE ($2::bigint IS NULL OR (sort_key, id) > ($2, $3::uuid))
      AND ($5::text IS NULL OR city = $5)
      AND ($6::text[] IS NULL OR city = nearby_city)
      AND ($7::text IS NULL OR $7 = ANY (firm_delivery_states) OR city = $8::text)
      AND ($9::listing_kind IS NULL OR kind = $9)
      AND ($10::text IS NULL OR category_id = $10)
      AND ($11::stone_type IS NULL OR stone_type = $11)
      AND ($12::finish IS NULL OR finish = $12)
      AND ($13::color IS NULL OR color = $13)
      AND ($14::bigint IS NULL OR thickness_mm BETWEEN $14 AND $15::bigint)
      AND ($16::bigint IS NULL OR (max_sqft_paise >= $16 AND CASE $1
          -- The same condition on either key; the one being sorted by also bounds the scan.
          WHEN 'price_desc' THEN price_desc_key BETWEEN -$17::bigint AND 0
          ELSE price_asc_key <= $17
      END))
      AND ($18::uuid IS NULL OR firm_id = $18)
    ORDER BY sort_key, id
    LIMIT $4::bigint
) AS matches
ORDER BY sort_key, id
LIMIT $4
