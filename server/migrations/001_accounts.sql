-- Up Migration

create extension if not exists pgcrypto;

create domain display_name as text
  constraint name_is_1_to_200_characters check (value ~ '\S' and length(value) <= 200);

create domain phone_number as text
  constraint phone_is_e164 check (value ~ '^\+[1-9][0-9]{5,14}$');

-- All three credentials are null after a completed deletion request.
create table auth_users (
  id uuid primary key default gen_random_uuid(),
  username text unique
    constraint username_is_lower_case_without_spaces check (username ~ '^[a-z0-9][a-z0-9._-]{0,63}$'),
  email text unique
    constraint email_is_lower_case_address
    check (email = lower(email) and email ~ '^[^@\s]+@[^@\s]+$' and length(email) <= 254),
  password_hash text
    constraint password_hash_is_bcrypt_cost_10_or_more
    check (password_hash ~ '^\$2a\$[123][0-9]\$[./A-Za-z0-9]{53}$')
);

create table monitors (
  id uuid primary key default gen_random_uuid(),
  auth_user_id uuid not null unique references auth_users,
  full_name display_name,
  phone phone_number,
  active boolean not null default true,
  last_sync_at timestamptz,
  constraint active_monitor_has_name check (full_name is not null or not active)
);

-- Expired rows are kept, so that any token of a disabled account is answered with account_disabled.
create table sessions (
  token_hash bytea primary key,
  monitor_id uuid not null references monitors on delete cascade,
  device_id text,
  last_used_at timestamptz not null default now()
);
create index on sessions (monitor_id);

create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  monitor_id uuid not null references monitors,
  created_at timestamptz not null default now(),
  status text not null default 'open' check (status in ('open', 'done'))
);
create unique index one_open_deletion_request_per_monitor
  on deletion_requests (monitor_id) where status = 'open';

-- 60 random bits as three groups of four characters. The alphabet omits l, o, 0 and 1.
create function generate_password() returns text language sql volatile as $$
  select string_agg(
    substr('abcdefghijkmnpqrstuvwxyz23456789', get_byte(random_bytes, byte_index) % 32 + 1, 1)
      || case when byte_index in (3, 7) then '-' else '' end,
    '' order by byte_index)
  from gen_random_bytes(12) as random_bytes, generate_series(0, 11) as byte_index
$$;

create function hash_password(password text) returns text language sql volatile as $$
  select crypt(password, gen_salt('bf', 10))
$$;

-- Returns the generated password, so that none appears in a statement or in the server's log.
create function create_monitor(
  username text, full_name text, email text default null, phone text default null
) returns text language plpgsql as $$
declare
  generated_password text := generate_password();
  new_auth_user_id uuid;
begin
  if username is null then
    raise not_null_violation using message = 'username must not be null';
  end if;
  insert into auth_users (username, email, password_hash)
  values (lower(btrim(username)), lower(btrim(email)), hash_password(generated_password))
  returning id into new_auth_user_id;
  insert into monitors (auth_user_id, full_name, phone)
  values (new_auth_user_id, btrim(full_name), phone);
  return generated_password;
end
$$;
