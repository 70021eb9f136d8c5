-- Every use of a stored file. The cleanup job deletes a file that has no row here.
CREATE VIEW media_references (key) AS
SELECT unnest(image_keys || video_keys) FROM listings
UNION ALL SELECT logo_key FROM firms
UNION ALL SELECT certificate_key FROM firms
UNION ALL SELECT unnest(image_keys) FROM reports;
