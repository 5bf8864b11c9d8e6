-- A guide's content is composed when it is read, so a corrected statement reaches every saved guide.
CREATE TABLE guides (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    food_id    text NOT NULL,
    region     text NOT NULL,
    query      text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, food_id, region)
);
