-- Up Migration

-- The API validates its caches with the revision of a row in routes, students or services. The
-- revision is the system column xmin: the id of the transaction that last wrote the row. The
-- triggers below rewrite ("touch") that row when data belonging to it changes in another table.

-- Trigger arguments: the parent table, and the column of the child table that references it.
create function touch_parent_rows() returns trigger language plpgsql as $$
declare
  parent_filter text := case tg_op
    when 'INSERT' then 'id = any (array(select distinct %2$I from new_rows))'
    when 'DELETE' then 'id = any (array(select distinct %2$I from old_rows))'
    when 'UPDATE' then 'id = any (array(select %2$I from old_rows union select %2$I from new_rows))'
    when 'TRUNCATE' then 'true'
  end;
begin
  execute format(
    'update %1$I set id = id where xmin <> pg_current_xact_id()::xid and ' || parent_filter,
    tg_argv[0], tg_argv[1]);
  return null;
end
$$;

-- Statement-level triggers, so that a bulk write touches each parent once. PostgreSQL requires a
-- separate trigger for each event that uses transition tables.
do $$
declare
  definition record;
begin
  for definition in
    select *
    from (values
      ('stops', 'routes', 'route_id'),
      ('route_students', 'routes', 'route_id'),
      ('guardians', 'students', 'student_id'),
      ('confirmations', 'services', 'service_id')
    ) as relation (child_table, parent_table, foreign_key_column)
    cross join (values
      ('insert', 'referencing new table as new_rows'),
      ('delete', 'referencing old table as old_rows'),
      ('update', 'referencing old table as old_rows new table as new_rows'),
      ('truncate', '')
    ) as trigger_event (event_name, referencing_clause)
  loop
    execute format(
      'create trigger %I after %s on %I %s execute function touch_parent_rows(%L, %L)',
      'touch_parent_after_' || definition.event_name, definition.event_name, definition.child_table,
      definition.referencing_clause, definition.parent_table, definition.foreign_key_column);
  end loop;
end
$$;

create function touch_routes_of_driver() returns trigger language plpgsql as $$
begin
  update routes set id = id where driver_id = new.id;
  return null;
end
$$;

create trigger touch_routes after update of code on drivers for each row
  when (old.code <> new.code) execute function touch_routes_of_driver();

create function touch_routes_of_student() returns trigger language plpgsql as $$
begin
  -- Waits for any transaction that is adding the student to a route, so the update sees that row.
  perform from students where id = new.id for update;
  update routes set id = id
  where id in (select route_id from route_students where student_id = new.id)
    and xmin <> pg_current_xact_id()::xid;
  return null;
end
$$;

create trigger touch_routes after update of active on students for each row
  when (old.active <> new.active) execute function touch_routes_of_student();
