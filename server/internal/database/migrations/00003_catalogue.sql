-- The operator edits these tables in the sqlite3 console, so the schema itself enforces their rules.

-- +goose Up

-- Every change to a part advances this clock by at least 1 ms, also when the system clock is set back. No two changes
-- share an updated_at, so a client that asks for the parts after the greatest value that it holds misses none.
CREATE TABLE catalogue_clock (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    unix_ms INTEGER NOT NULL,
    timestamp TEXT GENERATED ALWAYS AS (
        strftime('%Y-%m-%dT%H:%M:%S', unix_ms / 1000, 'unixepoch') || printf('.%03dZ', unix_ms % 1000)
    )
) STRICT;

INSERT INTO catalogue_clock (id, unix_ms) VALUES (1, 0);

CREATE TABLE catalog_parts (
    id TEXT PRIMARY KEY
        DEFAULT (lower(printf('%s-%s-4%.3s-8%.3s-%s',
            hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6)))))
        CONSTRAINT id_is_lower_case_uuid CHECK (
            id GLOB '????????-????-????-????-????????????'
            AND length(replace(id, '-', '')) = 32
            AND id NOT GLOB '*[^0-9a-f-]*'
        ),
    name TEXT NOT NULL CHECK (trim(name) <> ''),
    type TEXT NOT NULL CHECK (type IN ('blade', 'ratchet', 'bit', 'other')),
    kind TEXT NOT NULL CHECK (trim(kind) <> ''),
    generation TEXT NOT NULL CHECK (trim(generation) <> ''),
    series TEXT NOT NULL CHECK (trim(series) <> ''),
    code TEXT NOT NULL DEFAULT '',
    -- Separated by |.
    aliases TEXT NOT NULL DEFAULT '',
    spin TEXT CHECK (spin IN ('right', 'left', 'dual')),
    attack INTEGER NOT NULL CHECK (attack BETWEEN 0 AND 10),
    defense INTEGER NOT NULL CHECK (defense BETWEEN 0 AND 10),
    stamina INTEGER NOT NULL CHECK (stamina BETWEEN 0 AND 10),
    weight_g REAL CHECK (weight_g > 0 AND weight_g <= 500),
    rating_basis TEXT NOT NULL CHECK (rating_basis IN ('published', 'derived', 'model-labelled')),
    image_file_name TEXT NOT NULL DEFAULT '',
    retired_at TEXT CONSTRAINT retired_at_is_date CHECK (
        retired_at IS NULL OR (retired_at GLOB '2[0-9][0-9][0-9]-*' AND datetime(retired_at) IS NOT NULL)
    ),
    updated_at TEXT NOT NULL DEFAULT '',
    UNIQUE (generation, type, name)
) STRICT;

CREATE INDEX catalog_parts_by_updated_at ON catalog_parts (updated_at);

-- +goose StatementBegin
-- The WHEN clause excludes only the trigger's own update, so a value that the operator sets is replaced.
CREATE TRIGGER catalog_parts_stamp_update AFTER UPDATE ON catalog_parts
WHEN NEW.updated_at = OLD.updated_at OR NEW.updated_at <> (SELECT timestamp FROM catalogue_clock)
BEGIN
    UPDATE catalogue_clock
    SET unix_ms = max(unix_ms + 1, CAST((julianday('now') - julianday('1970-01-01')) * 86400000 AS INTEGER));
    UPDATE catalog_parts SET updated_at = (SELECT timestamp FROM catalogue_clock) WHERE id = NEW.id;
END;
-- +goose StatementEnd

-- +goose StatementBegin
-- The update changes nothing itself; it fires catalog_parts_stamp_update.
CREATE TRIGGER catalog_parts_stamp_insert AFTER INSERT ON catalog_parts
BEGIN
    UPDATE catalog_parts SET updated_at = updated_at WHERE id = NEW.id;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER catalog_parts_refuse_delete BEFORE DELETE ON catalog_parts
BEGIN
    SELECT RAISE(ABORT, 'players may own this part: SET retired_at = datetime(''now'') instead of deleting it');
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER catalog_parts_refuse_id_change BEFORE UPDATE OF id ON catalog_parts
WHEN NEW.id IS NOT OLD.id
BEGIN
    SELECT RAISE(ABORT, 'players may own this part: its id cannot change');
END;
-- +goose StatementEnd

-- +goose StatementBegin
-- OR REPLACE deletes a conflicting row without firing the delete trigger; the next two triggers stop it first.
CREATE TRIGGER catalog_parts_refuse_duplicate_insert BEFORE INSERT ON catalog_parts
WHEN EXISTS (SELECT 1 FROM catalog_parts WHERE (generation, type, name) = (NEW.generation, NEW.type, NEW.name))
BEGIN
    SELECT RAISE(ABORT, 'a part with this generation, type and name exists: UPDATE it instead');
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER catalog_parts_refuse_duplicate_update BEFORE UPDATE OF generation, type, name ON catalog_parts
WHEN EXISTS (
    SELECT 1 FROM catalog_parts WHERE (generation, type, name) = (NEW.generation, NEW.type, NEW.name) AND id <> OLD.id
)
BEGIN
    SELECT RAISE(ABORT, 'another part has this generation, type and name');
END;
-- +goose StatementEnd

CREATE TABLE product_tops (
    product_code TEXT NOT NULL CHECK (trim(product_code) <> ''),
    name TEXT NOT NULL CHECK (trim(name) <> ''),
    is_random_booster INTEGER NOT NULL DEFAULT 0 CHECK (is_random_booster IN (0, 1)),
    blade_id TEXT NOT NULL REFERENCES catalog_parts,
    other_id TEXT REFERENCES catalog_parts,
    ratchet_id TEXT REFERENCES catalog_parts,
    bit_id TEXT NOT NULL REFERENCES catalog_parts,
    PRIMARY KEY (product_code, name)
) STRICT;

-- The bundled tops that were inserted once. It keeps a top that the operator deleted or renamed from returning.
CREATE TABLE seeded_product_tops (
    product_code TEXT NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (product_code, name)
) STRICT;
