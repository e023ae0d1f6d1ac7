-- Timestamps in every table are text of the form 2027-01-09T21:30:00.000Z, which compares chronologically.

-- +goose Up
CREATE TABLE server_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    epoch TEXT NOT NULL
) STRICT;

INSERT INTO server_state (id, epoch) VALUES (1, lower(hex(randomblob(16))));

CREATE TABLE users (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    password_hash TEXT NOT NULL,
    display_name TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    -- The revision of the profile record, and the greatest revision of any record of the user.
    profile_revision INTEGER NOT NULL DEFAULT 1,
    last_revision INTEGER NOT NULL DEFAULT 1
) STRICT;

-- A family is the chain of tokens that descends from one sign-in.
CREATE TABLE refresh_tokens (
    token_hash TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    family_id TEXT NOT NULL,
    predecessor_hash TEXT NOT NULL,
    expires_at TEXT NOT NULL
) STRICT;

CREATE INDEX refresh_tokens_by_user ON refresh_tokens (user_id);
CREATE INDEX refresh_tokens_by_family ON refresh_tokens (family_id);

CREATE TABLE reset_codes (
    user_id TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash TEXT NOT NULL,
    failed_attempt_count INTEGER NOT NULL,
    expires_at TEXT NOT NULL
) STRICT;
