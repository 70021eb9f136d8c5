-- Every use of a stored file. The cleanup job deletes a file that has no row here.
CREATE VIEW media_references (key) AS
SELECT unnest(image_keys || video_keys) FROM listings
UNION ALL SELECT unnest(ARRAY[texture_image_key, result_image_key, floor_mask_key]) FROM previews
UNION ALL SELECT unnest(ARRAY[image_key, floor_mask_key]) FROM preview_rooms
UNION ALL SELECT logo_key FROM firms
UNION ALL SELECT certificate_key FROM firms
UNION ALL SELECT unnest(image_keys) FROM reports;
