CREATE TABLE shortlist_items (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    -- Increases with each addition, also within one request.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (user_id, listing_id)
);

CREATE INDEX shortlist_items_listing_id ON shortlist_items (listing_id);
