export const signInAndPurchases = `
  CREATE TABLE identities (
    method text NOT NULL,
    subject text NOT NULL,
    uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    email text,
    PRIMARY KEY (method, subject)
  );
  CREATE INDEX identities_by_account ON identities (uid);
  CREATE INDEX identities_by_email ON identities (email);

  CREATE TABLE email_challenges (
    id text PRIMARY KEY,
    token_hash bytea REFERENCES sessions ON DELETE CASCADE,
    email text NOT NULL,
    link_hash text NOT NULL,
    code_hash text NOT NULL,
    tries_left integer NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX email_challenges_by_session ON email_challenges (token_hash);

  CREATE TABLE sign_in_nonces (
    token_hash bytea PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    nonce_hash text NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE spent_id_tokens (hash bytea PRIMARY KEY, expires_at timestamptz NOT NULL);

  CREATE TABLE apple_grants (
    uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    client_id text NOT NULL,
    sealed_token text NOT NULL,
    PRIMARY KEY (uid, client_id)
  );

  CREATE TABLE apple_revocations (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    client_id text NOT NULL,
    sealed_token text NOT NULL,
    failures integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE subscriptions (
    store text NOT NULL,
    key text NOT NULL,
    uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    plan text NOT NULL,
    state text NOT NULL,
    expires_at timestamptz,
    will_renew boolean NOT NULL,
    buyer_tag text,
    replaces text,
    checked_at timestamptz NOT NULL,
    ticket bigint NOT NULL,
    PRIMARY KEY (store, key)
  );
  CREATE INDEX subscriptions_by_account ON subscriptions (uid);
  CREATE INDEX subscriptions_by_replaced ON subscriptions (replaces) WHERE replaces IS NOT NULL;
  CREATE INDEX accounts_by_buyer_tag ON accounts (encode(sha256(uuid_send(id)), 'hex'));

  -- Tickets put notifications and questions to a store in order, whatever each instance's clock says.
  CREATE SEQUENCE store_tickets;

  CREATE TABLE store_checks (
    store text NOT NULL,
    key text NOT NULL,
    ticket bigint NOT NULL,
    due_at timestamptz NOT NULL,
    failures integer NOT NULL,
    PRIMARY KEY (store, key)
  );
  CREATE INDEX store_checks_by_due ON store_checks (due_at);

  -- A subscriber is not locked out at renewal just because the store has yet to be asked.
  CREATE VIEW pro_access AS
  SELECT uid, store, key,
    CASE WHEN state = 'active' AND will_renew AND checked_at < expires_at
      THEN expires_at + interval '24 hours' ELSE expires_at END AS until
  FROM subscriptions WHERE state IN ('active', 'grace');
`;
