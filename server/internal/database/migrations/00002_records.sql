-- A child record can arrive before its parent, so these tables have no foreign keys to each other. Their value
-- ranges are declared in api/openapi.yaml. byte_count is the size of the record as JSON, which bounds a pull page.

-- +goose Up
CREATE TABLE owned_parts (
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    catalog_part_id TEXT,
    custom_name TEXT,
    custom_type TEXT,
    custom_series TEXT,
    custom_weight_g REAL,
    quantity INTEGER NOT NULL,
    notes TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
) STRICT;

CREATE INDEX owned_parts_by_revision ON owned_parts (user_id, revision, byte_count);

CREATE TABLE combos (
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    name TEXT NOT NULL,
    part_ids TEXT NOT NULL,
    is_favorite INTEGER NOT NULL,
    is_incomplete INTEGER NOT NULL,
    notes TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
) STRICT;

CREATE INDEX combos_by_revision ON combos (user_id, revision, byte_count);

CREATE TABLE launch_sessions (
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    combo_id TEXT,
    is_combo_deleted INTEGER NOT NULL,
    technique TEXT NOT NULL,
    source TEXT NOT NULL,
    sensor_id TEXT,
    started_at TEXT NOT NULL,
    ended_at TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
) STRICT;

CREATE INDEX launch_sessions_by_revision ON launch_sessions (user_id, revision, byte_count);

CREATE TABLE launches (
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    session_id TEXT NOT NULL,
    rpm INTEGER NOT NULL,
    recorded_at TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
) STRICT;

CREATE INDEX launches_by_revision ON launches (user_id, revision, byte_count);

CREATE TABLE opponents (
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    name TEXT NOT NULL,
    analysis TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
) STRICT;

CREATE INDEX opponents_by_revision ON opponents (user_id, revision, byte_count);

CREATE TABLE matches (
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    date TEXT NOT NULL,
    event_name TEXT,
    opponent_id TEXT NOT NULL,
    my_combo_id TEXT,
    is_combo_deleted INTEGER NOT NULL,
    opponent_combo_text TEXT NOT NULL,
    result TEXT NOT NULL,
    my_points INTEGER NOT NULL,
    their_points INTEGER NOT NULL,
    target_points INTEGER,
    battles TEXT NOT NULL,
    notes TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
) STRICT;

CREATE INDEX matches_by_revision ON matches (user_id, revision, byte_count);
