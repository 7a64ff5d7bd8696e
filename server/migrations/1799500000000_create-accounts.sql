-- Up Migration

-- Exactly one row. A restore from backup replaces the epoch, which invalidates every sync cursor.
CREATE TABLE database_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL
);
INSERT INTO database_epoch (epoch) VALUES (gen_random_uuid());

CREATE DOMAIN sha256_hex AS text CHECK (length(VALUE) = 64 AND VALUE !~ '[^0-9a-f]');

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  name text
);

CREATE TABLE sessions (
  token_hash sha256_hex PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- One row per e-mail: its live code, and the recent sends and failures that limit it across resends.
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hmac sha256_hex,
  issued_at timestamptz NOT NULL,
  attempt_count integer NOT NULL CHECK (attempt_count >= 0),
  send_times timestamptz[] NOT NULL,
  failure_times timestamptz[] NOT NULL
);
