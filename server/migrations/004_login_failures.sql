-- Up Migration

-- Consecutive failed logins, shared by all server processes. The login name is stored as a SHA-256
-- hash, because users sometimes type a password into that field.
create table login_failures (
  login_hash bytea primary key,
  failure_count integer not null,
  last_failed_at timestamptz(3) not null
);
create index on login_failures (last_failed_at);

-- A monitor who has just been given a new password can use it at once.
create function clear_login_failures() returns trigger language plpgsql as $$
begin
  delete from login_failures where login_hash = sha256(convert_to(old.username, 'UTF8'));
  return null;
end
$$;

create trigger clear_login_failures after update of password_hash on auth_users for each row
  execute function clear_login_failures();
