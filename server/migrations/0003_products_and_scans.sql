CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Footprint figures are not stored: they are computed from food_id and the catalog at read time.
CREATE TABLE products (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    barcode            text COLLATE "C" NOT NULL UNIQUE,
    name               text NOT NULL,
    -- Translations are empty when absent or equal to name.
    english_name       text NOT NULL DEFAULT '',
    french_name        text NOT NULL DEFAULT '',
    brand              text NOT NULL DEFAULT '',
    food_id            text COLLATE "C",
    package_quantity   double precision CHECK (package_quantity > 0),
    package_unit       text CHECK (package_unit IN ('gram', 'milliliter', 'piece')),
    -- ISO 3166-1 alpha-2 codes of the countries where the product is sold.
    regions            text[] NOT NULL DEFAULT '{}',
    certification_ids  text[] NOT NULL DEFAULT '{}',
    -- Exclusions that the product's allergen and trace tags trigger; NULL when they are unknown.
    allergens          text[],
    popularity         integer NOT NULL DEFAULT 0,
    -- Folded words of the names and the brand, and one "@XX" term a region.
    search_terms       tsvector NOT NULL,
    source_modified_at timestamptz,
    CHECK ((package_quantity IS NULL) = (package_unit IS NULL))
);

CREATE INDEX products_search_index ON products USING gin (search_terms);
-- Holds about 3% of a full export, so that a common word is ranked without reading all its matches.
CREATE INDEX products_popular_search_index ON products USING gin (search_terms) WHERE popularity >= 10;
CREATE INDEX products_food_index ON products (food_id, popularity DESC, id) INCLUDE (regions)
    WHERE food_id IS NOT NULL;

-- The vocabulary of search_terms, for spelling correction. Each import refreshes it.
CREATE TABLE product_words (
    word          text COLLATE "C" PRIMARY KEY,
    product_count integer NOT NULL
);

CREATE INDEX product_words_trigram_index ON product_words USING gin (word gin_trgm_ops);

-- A user's own choice of food for a product. It overrides products.food_id for that user only.
CREATE TABLE product_food_overrides (
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    product_id uuid NOT NULL REFERENCES products (id) ON DELETE CASCADE,
    food_id    text COLLATE "C" NOT NULL,
    PRIMARY KEY (user_id, product_id)
);

CREATE TABLE scans (
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id         uuid NOT NULL,
    -- No foreign key: a generic product is derived from the catalog and has no products row.
    product_id uuid NOT NULL,
    source     text NOT NULL CHECK (source IN ('barcode', 'search')),
    scanned_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE INDEX scans_history_index ON scans (user_id, scanned_at DESC, id DESC);
CREATE INDEX scans_product_index ON scans (user_id, product_id);
