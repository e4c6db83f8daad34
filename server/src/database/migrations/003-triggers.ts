// Triggers, so that cascades and the command line reach open streams too.
export default /* sql */ `
-- The lock is held until commit, so revisions become visible in their order and
-- a cursor never skips one. It is taken before any alert's row is locked.
create function announce_alerts() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('alert revisions'));
  perform pg_notify('notices', '{"kind":"alerts"}');
  return null;
end $$;
create trigger announce before insert or update of rung_at, acknowledged_at on alert
  for each statement execute function announce_alerts();

create function revise_alert() returns trigger
language plpgsql set search_path from current as $$
begin
  -- A restored alert keeps its numbers.
  if tg_op = 'UPDATE' or new.revision is null then
    new.revision := nextval('alert_revision');
  end if;
  new.sequence := coalesce(new.sequence, new.revision);
  return new;
end $$;
create trigger revise before insert or update of rung_at, acknowledged_at on alert
  for each row execute function revise_alert();

create function announce_member() returns trigger language plpgsql as $$
begin
  perform pg_notify('notices', json_build_object(
    'kind', case tg_op when 'INSERT' then 'joined' else 'left' end,
    'trackerId', coalesce(new.tracker_id, old.tracker_id),
    'userId', coalesce(new.user_id, old.user_id))::text);
  return null;
end $$;
create trigger announce after insert or delete on tracker_member
  for each row execute function announce_member();

create function announce_geofence() returns trigger language plpgsql as $$
begin
  perform pg_notify('notices', json_build_object(
    'kind', 'geofence',
    'trackerId', coalesce(new.tracker_id, old.tracker_id),
    'id', coalesce(new.id, old.id))::text);
  return null;
end $$;
create trigger announce after insert or delete on geofence
  for each row execute function announce_geofence();
-- Apps never see the ringing or the timers, which change with every point of a quiet exit.
create trigger announce_change after update on geofence for each row
  when (to_jsonb(old) - '{ringing,deadline_at,timer_at}'::text[]
    <> to_jsonb(new) - '{ringing,deadline_at,timer_at}'::text[])
  execute function announce_geofence();

create function announce_sign_out() returns trigger language plpgsql as $$
begin
  perform pg_notify('notices', json_build_object(
    'kind', 'signedOut', 'userId', old.user_id, 'sessionId', old.id)::text);
  return null;
end $$;
create trigger announce after delete on session
  for each row execute function announce_sign_out();

-- The server passes its clock in app.now; a delete made by hand uses the database's.
create function release_device() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  insert into removed_tracker values (old.id);
  insert into released_device values (old.device_id, old.owner_id, old.owned_since,
    coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()));
  return null;
end $$;
create trigger release after delete on tracker
  for each row execute function release_device();
`;
