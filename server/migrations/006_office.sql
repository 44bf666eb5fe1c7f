-- Up Migration

-- The monitor on the schedule. A service is with a substitute while monitor_id differs from it,
-- whether the office's tool or the console changed monitor_id. Null if inserted in the console.
alter table services add column regular_monitor_id uuid references monitors on delete set null;

-- A function, so that one import statement can mix given and generated tokens.
create function generate_qr_token() returns text language sql volatile as $$
  select encode(gen_random_bytes(12), 'hex')
$$;
alter table students alter column qr_token set default generate_qr_token();
