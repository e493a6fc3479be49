-- Up Migration

CREATE TABLE users (
  -- The `sub` claim of Google's ID token. An email address can change or be reassigned.
  id text PRIMARY KEY,
  email text
);

CREATE TABLE licences (
  user_id text PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  trial_start timestamptz NOT NULL,
  paid_until timestamptz
);

CREATE TABLE sessions (
  -- SHA-256 of the session token, which is never stored.
  token_hash bytea PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id ON sessions (user_id);

-- Down Migration

DROP TABLE sessions, licences, users;
