-- Up Migration

-- Consecutive failed logins, shared by all server processes. The login name is stored as a SHA-256
-- hash, because users sometimes type a password into that field.
create table login_failures (
  login_hash bytea primary key,
  failure_count integer not null,
  last_failed_at timestamptz(3) not null
);
create index on login_failures (last_failed_at);
