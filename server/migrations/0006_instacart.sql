-- No foreign key to products, so that prices can be imported before the products are.
CREATE TABLE product_prices (
    barcode     text COLLATE "C" NOT NULL,
    region      text NOT NULL,
    price_cents integer NOT NULL CHECK (price_cents > 0),
    PRIMARY KEY (barcode, region)
);

-- The last link per user and list. It is reused while the request that created it is unchanged.
CREATE TABLE instacart_links (
    user_id      uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    list_id      uuid NOT NULL REFERENCES lists (id) ON DELETE CASCADE,
    request_hash text NOT NULL,
    url          text NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, list_id)
);
CREATE INDEX instacart_links_list_id_index ON instacart_links (list_id);
