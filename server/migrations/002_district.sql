-- Up Migration

create table drivers (
  id uuid primary key default gen_random_uuid(),
  code text not null unique
    constraint code_is_3_to_12_upper_case_letters_or_digits check (code ~ '^[A-Z0-9]{3,12}$'),
  full_name display_name not null
);

create table routes (
  id uuid primary key default gen_random_uuid(),
  name display_name not null,
  type text not null check (type in ('pickup', 'dropoff')),
  driver_id uuid not null references drivers,
  school_name display_name not null
);
create unique index route_name_is_unique on routes (lower(name));
create index on routes (driver_id);

create table stops (
  id uuid primary key default gen_random_uuid(),
  route_id uuid not null references routes on delete cascade,
  stop_order integer not null check (stop_order >= 1),
  name display_name not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  scheduled_time time(0) not null check (scheduled_time < '24:00'),
  -- Deferred, so that one transaction can swap two stops.
  unique (route_id, stop_order) deferrable initially deferred,
  unique (id, route_id)
);

-- id is the office's student_id. An erased student keeps only the id, so past totals stand.
create table students (
  -- Compared bytewise, which is faster than a locale and gives one order on every server.
  id text collate "C" primary key
    constraint id_is_1_to_64_printable_characters
    check (octet_length(id) between 1 and 64 and id !~ '[[:cntrl:]]' and id = btrim(id)),
  full_name display_name,
  grade text not null default '' check (length(grade) <= 40),
  school_name text not null default '' check (length(school_name) <= 200),
  qr_token text unique default encode(gen_random_bytes(12), 'hex')
    constraint qr_token_is_16_to_32_ascii_characters
    check (length(qr_token) between 16 and 32 and qr_token !~ '[^!-~]'),
  active boolean not null default true,
  erased_at timestamptz,
  constraint student_has_name_and_token_unless_erased check (
    case when erased_at is null then full_name is not null and qr_token is not null
    else full_name is null and qr_token is null and not active end)
);

create table guardians (
  id uuid primary key default gen_random_uuid(),
  student_id text collate "C" not null references students on delete cascade,
  contact_order integer not null default 1,
  name display_name not null,
  relation text not null default '' check (length(relation) <= 200),
  phone phone_number not null
);
create index on guardians (student_id);

create table route_students (
  route_id uuid not null,
  student_id text collate "C" not null references students on delete cascade,
  stop_id uuid not null,
  primary key (route_id, student_id),
  constraint rider_stop_is_on_route foreign key (stop_id, route_id) references stops (id, route_id)
);
create index on route_students (student_id);
create index on route_students (stop_id);
