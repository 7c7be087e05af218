-- Labels that users entered. No column identifies the contributor.
CREATE TABLE shared_products (
    barcode text COLLATE "C" PRIMARY KEY,
    product json NOT NULL
);

-- Imported products. They stay apart from other data because their licence, the ODbL, is share-alike.
CREATE TABLE open_food_facts_products (
    barcode     text COLLATE "C" PRIMARY KEY,
    modified_at timestamptz NOT NULL,
    product     json NOT NULL
);
