-- Up Migration

-- The route as the API returns it, without `version`. Stops are renumbered 1..N, because a manual
-- edit can leave gaps in stop_order. studentIds lists active riders only.
create function build_route_content(target_route_id uuid) returns jsonb language sql stable as $$
  select jsonb_build_object(
    'id', routes.id, 'name', routes.name, 'type', routes.type,
    'schoolName', routes.school_name, 'driverCode', drivers.code,
    'stops', (
      select coalesce(jsonb_agg(jsonb_build_object(
        'id', stop.id, 'order', stop.dense_order, 'name', stop.name,
        'lat', stop.lat, 'lng', stop.lng,
        'scheduledTime', to_char(stop.scheduled_time, 'HH24:MI'),
        'studentIds', array(
          select students.id
          from route_students join students on students.id = route_students.student_id
          where route_students.stop_id = stop.id and students.active
          order by students.id)
      ) order by stop.dense_order), '[]')
      from (
        select *, row_number() over (order by stop_order) as dense_order
        from stops where route_id = routes.id
      ) as stop))
  from routes join drivers on drivers.id = routes.driver_id
  where routes.id = target_route_id
$$;

create function hash_route_content(content jsonb) returns text language sql immutable as $$
  select left(encode(sha256(convert_to(content::text, 'UTF8')), 'hex'), 24)
$$;

-- Immutable copies of routes for ended services. They contain student ids but no names.
create table route_versions (
  version text primary key,
  content jsonb not null
);

create table services (
  id uuid primary key default gen_random_uuid(),
  route_id uuid not null references routes,
  monitor_id uuid not null references monitors,
  date date not null check (date between '1970-01-01' and '9999-12-31'),
  status text not null default 'scheduled'
    check (status in ('scheduled', 'in_progress', 'completed', 'cancelled')),
  started_at timestamptz(3) check (isfinite(started_at)),
  ended_at timestamptz(3) check (isfinite(ended_at)),
  current_stop_order integer not null default 0 check (current_stop_order >= 0),
  vehicle_label text not null default '' check (length(vehicle_label) <= 200),
  bus_checked boolean not null default false,
  -- Null while the service follows its route.
  route_version text references route_versions,
  unique (route_id, date),
  constraint completed_service_has_ended_at check (status <> 'completed' or ended_at is not null)
);
create index on services (monitor_id, date);
create index on services (date);
create unique index one_service_in_progress_per_monitor
  on services (monitor_id) where status = 'in_progress';

-- A trigger, so that a service ended or cancelled in the console is versioned too.
create function set_route_version() returns trigger language plpgsql as $$
declare
  route_content jsonb;
begin
  if new.status not in ('completed', 'cancelled') then
    new.route_version := null;
    return new;
  end if;
  route_content := build_route_content(new.route_id);
  new.route_version := hash_route_content(route_content);
  insert into route_versions values (new.route_version, route_content) on conflict do nothing;
  return new;
end
$$;

create trigger set_route_version before insert or update on services for each row
  when ((new.status in ('completed', 'cancelled')) = (new.route_version is null))
  execute function set_route_version();

-- id is the id of the confirm op. stop_id has no foreign key and stop_name is a copy, because a
-- stop may be removed; stop_name is null if that happened before the op arrived.
create table confirmations (
  service_id uuid not null,
  id uuid not null,
  student_id text collate "C" not null references students,
  monitor_id uuid not null,
  stop_id text not null,
  stop_name text,
  kind text not null check (kind in ('boarded', 'dropped', 'absent')),
  method text not null check (method in ('scan', 'manual')),
  confirmed_at timestamptz(3) not null check (isfinite(confirmed_at)),
  device_id text,
  voided boolean not null default false,
  primary key (service_id, id)
);
create unique index one_active_confirmation_per_student
  on confirmations (service_id, student_id) where not voided;

-- Every judged op. reason is null for an accepted op; type is null for an op of unknown type.
create table op_ledger (
  monitor_id uuid not null,
  id uuid not null,
  type text,
  created_at timestamptz(3) not null,
  received_at timestamptz(3) not null default now(),
  payload jsonb not null,
  reason text,
  device_id text,
  primary key (monitor_id, id)
);
create index rejected_ops_by_monitor on op_ledger (monitor_id, created_at) where reason is not null;
create index rejected_ops_by_service on op_ledger ((payload ->> 'serviceId')) where reason is not null;
create index void_ops_by_confirmation on op_ledger ((payload ->> 'confirmationId')) where type = 'void';

-- The next five triggers replace foreign keys on confirmations.service_id and on the two monitor_id
-- columns, whose per-row checks take about a third of the database time of a batch.

-- Trigger arguments: the referencing table and column.
create function restrict_referenced_row() returns trigger language plpgsql as $$
declare
  is_referenced boolean;
begin
  if new.id = old.id then
    return null;
  end if;
  execute format('select exists (select from %I where %I = $1 or $2)', tg_argv[0], tg_argv[1])
    into is_referenced using old.id, tg_op = 'TRUNCATE';
  if is_referenced then
    raise foreign_key_violation using message =
      format('a row of %s is still referenced from table %s', tg_table_name, tg_argv[0]);
  end if;
  return null;
end
$$;

create trigger restrict_referenced_row after delete or update of id on monitors for each row
  execute function restrict_referenced_row('op_ledger', 'monitor_id');
create trigger restrict_referenced_row after delete or update of id on services for each row
  execute function restrict_referenced_row('confirmations', 'service_id');
create trigger restrict_truncate after truncate on services
  execute function restrict_referenced_row('confirmations', 'service_id');

create function require_services() returns trigger language plpgsql as $$
declare
  service_ids uuid[] := array(select distinct service_id from new_rows);
  locked_ids uuid[] := array(select id from services where id = any (service_ids) for key share);
begin
  if cardinality(locked_ids) < cardinality(service_ids) then
    raise foreign_key_violation using message = 'confirmations.service_id is not in table services';
  end if;
  return null;
end
$$;

create trigger require_services_after_insert after insert on confirmations
  referencing new table as new_rows execute function require_services();
create trigger require_services_after_update after update on confirmations
  referencing new table as new_rows execute function require_services();

-- voided is true if the same monitor sent a void that names the op, whatever that void's verdict.
create view rejected_ops as
select monitor_id, id, type, created_at, received_at, payload, reason,
  payload ->> 'serviceId' as service_id,
  exists (
    select from op_ledger as void_op
    where void_op.type = 'void'
      and void_op.payload ->> 'confirmationId' = op_ledger.id::text
      and void_op.monitor_id = op_ledger.monitor_id
  ) as voided
from op_ledger
where reason is not null;
