export const accountsAndRecords = `
  CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    guest_secret_hash bytea UNIQUE,
    created_at timestamptz NOT NULL,
    onboarded_at timestamptz,
    sync_version bigint NOT NULL DEFAULT 0,
    sync_tag uuid,
    stored_length bigint NOT NULL DEFAULT 0
  );

  CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX sessions_by_account ON sessions (uid);

  CREATE TABLE deleted_credentials (hash bytea PRIMARY KEY);

  -- The fields are JSON kept as text: jsonb would refuse a note that holds U+0000 or half an emoji.
  CREATE TABLE records (
    uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    version bigint NOT NULL,
    deleted boolean NOT NULL,
    kind text COLLATE "C" NOT NULL,
    id text COLLATE "C" NOT NULL,
    fields text NOT NULL,
    PRIMARY KEY (uid, kind, id)
  );
  -- The condition is always true. It keeps a look-up by key from walking a whole account on this
  -- index, which the planner prefers when most accounts are small.
  CREATE INDEX records_by_version ON records (uid, version) WHERE version > 0;

  CREATE TABLE sync_marks (
    uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    version bigint NOT NULL,
    tag uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (uid, version)
  );

  -- Counts are not worth a write to disk: a crash only starts them again.
  CREATE UNLOGGED TABLE request_counts (
    uid uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    minute integer NOT NULL,
    count integer NOT NULL
  );
  CREATE UNLOGGED TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );
`;
