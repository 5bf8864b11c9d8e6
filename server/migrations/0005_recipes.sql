-- One row per object in the image store, written before the upload. The row
-- outlives its user, so that the clean-up job can still delete the object.
CREATE TABLE recipe_images (
    id           uuid PRIMARY KEY,
    user_id      uuid REFERENCES users (id) ON DELETE SET NULL,
    content_type text NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX recipe_images_user_id_index ON recipe_images (user_id);

-- Variants are not stored: they follow the catalog and the user's exclusions.
CREATE TABLE recipes (
    user_id      uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id           uuid NOT NULL,
    position     bigint GENERATED ALWAYS AS IDENTITY,
    title        text NOT NULL,
    source_type  text NOT NULL,
    source_url   text,
    image_id     uuid REFERENCES recipe_images (id),
    servings     integer,
    lines        jsonb NOT NULL,
    steps        jsonb NOT NULL,
    chosen_level text NOT NULL,
    needs_review boolean NOT NULL,
    search_text  text NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX recipes_user_id_position_index ON recipes (user_id, position);
CREATE INDEX recipes_image_id_index ON recipes (image_id);

-- A photo import that is not done. The recipe that replaces it has the same id.
CREATE TABLE recipe_imports (
    user_id       uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id            uuid NOT NULL,
    image_id      uuid NOT NULL REFERENCES recipe_images (id),
    status        text NOT NULL,
    error_code    text NOT NULL,
    attempt_count integer NOT NULL,
    created_at    timestamptz NOT NULL,
    updated_at    timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX recipe_imports_image_id_index ON recipe_imports (image_id);
