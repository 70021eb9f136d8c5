-- Buyers, the moderator, and two weeks of activity around the seller login's firm.

SELECT setseed(0.5);

INSERT INTO users (phone, display_name, is_moderator) VALUES
    ('+919999900001', 'Asha Kulkarni', false),
    ('+919999900004', NULL, true),
    ('+919999900011', 'Rohan Deshmukh', false),
    ('+919999900012', 'Meera Nair', false),
    ('+919999900013', 'Imran Shaikh', false),
    ('+919999900014', 'सुनील पाटील', false);

INSERT INTO enquiries (buyer_id, firm_id, listing_id, listing_title, message, quantity, quantity_unit,
                       delivery_city, status, reply, quoted_price, quoted_unit, created_at, responded_at)
SELECT users.id, firms.id, listings.id, listings.title, message, quantity, 'sqft', delivery_city,
       sample.status::enquiry_status, reply,
       CASE WHEN reply IS NOT NULL THEN listings.price_min - 4 END,
       CASE WHEN reply IS NOT NULL THEN listings.price_unit END,
       now() - age::interval,
       CASE WHEN sample.status = 'responded' THEN now() - age::interval + interval '2 hours' END
FROM (VALUES
    ('+919999900011', 'Aravalli Marbles', 'Makrana White Marble', 1320, 'pune', 'new', '5 minutes',
     'Please share your best rate with delivery to Baner, and photos of the current lot.', NULL),
    ('+919999900014', 'Aravalli Marbles', 'Udaipur Green Marble', 300, 'satara', 'new', '50 minutes',
     'सीढ़ियों के लिए चाहिए। कटिंग और डिलीवरी के साथ रेट बताइए।', NULL),
    ('+919999900012', 'Aravalli Marbles', 'Statuario Marble', 450, 'nashik', 'read', '2 hours',
     'Is this available in 20 mm for a staircase?', NULL),
    ('+919999900013', 'Aravalli Marbles', 'Katni Beige Marble', 2000, 'pune', 'responded', '26 hours',
     'We need this for four flats in Wagholi by next month. What is your rate?', 'Delivered to your site.'),
    ('+919999900001', 'Aravalli Marbles', 'Botticino Marble', 900, 'pune', 'responded', '3 days',
     'Looking for living room flooring. Can I see the slabs on Sunday?',
     'Yes, the yard is open from 10 to 6. This rate includes loading.'),
    ('+919999900001', 'Deccan Stone Co.', 'Tan Brown Granite', 120, 'pune', 'read', '2 days',
     'Please quote for window sills and door frames, cut to size.', NULL),
    ('+919999900001', 'Narmada Slabs', 'Kota Blue Limestone', 600, 'pune', 'new', '30 hours',
     'Do you have 2 × 2 ft tiles in stock for a parking area?', NULL)
) AS sample (phone, firm_name, title, quantity, delivery_city, status, age, message, reply)
JOIN users ON users.phone = sample.phone
JOIN firms ON firms.name = sample.firm_name
JOIN listings ON listings.firm_id = firms.id AND listings.title = sample.title;

INSERT INTO contact_events (firm_id, listing_id, channel, at)
SELECT firm_id, id, CASE WHEN random() < 0.4 THEN 'call' ELSE 'whatsapp' END::contact_channel,
       now() - random() ^ 1.4 * interval '14 days'
FROM (
    SELECT *, row_number() OVER (PARTITION BY firm_id ORDER BY created_at DESC) AS recency_rank
    FROM listings
) AS ranked_listings,
generate_series(1, 24 / recency_rank);

UPDATE listings SET status = 'draft'
FROM firms
WHERE firms.id = listings.firm_id AND firms.name = 'Aravalli Marbles'
  AND title IN ('Morwad White Marble', 'Azul Blue Quartzite');
