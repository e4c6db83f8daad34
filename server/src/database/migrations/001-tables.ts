export default /* sql */ `
-- Starting from the clock keeps revisions growing across a restore from backup,
-- so no phone is left with a cursor from the future.
create sequence alert_revision;
select setval('alert_revision', (extract(epoch from now()) * 1000000)::bigint);

create table account (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  display_name text not null,
  units text not null default 'kmh' check (units in ('kmh', 'mph')),
  push_id text,
  created_at timestamptz not null
);

create table session (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references account on delete cascade,
  last_used_at timestamptz not null
);
create index on session (user_id);

-- Every point rewrites its tracker's row. The spare room, and having no index
-- on what changes, let that happen in place.
create table tracker (
  id uuid primary key default gen_random_uuid(),
  device_id text collate "C" not null unique check (device_id ~ '^[0-9]{15}$'),
  owner_id uuid not null references account on delete cascade,
  child_name text not null,
  color text not null,
  last_lat float8,
  last_lng float8,
  last_accuracy_m float8,
  last_speed_kmh float8,
  last_battery smallint,
  last_fix_at timestamptz,
  clock_fault text,
  offline_armed boolean not null default true,
  owned_since timestamptz,
  thresholds jsonb not null,
  revision bigint not null default 0,
  created_at timestamptz not null
) with (fillfactor = 50);
create index on tracker (owner_id);

create table tracker_member (
  tracker_id uuid not null references tracker on delete cascade,
  user_id uuid not null references account on delete cascade,
  role text not null check (role in ('owner', 'viewer')),
  added_at timestamptz not null,
  -- Alerts from before this are in the member's Inbox, but are not news to them.
  added_revision bigint not null default nextval('alert_revision'),
  primary key (tracker_id, user_id)
);
create index on tracker_member (user_id);

create table invite (
  code text primary key,
  tracker_id uuid not null references tracker on delete cascade,
  created_by uuid not null,
  expires_at timestamptz not null,
  used_by uuid,
  state text not null default 'pending' check (state in ('pending', 'used', 'revoked'))
);
create index on invite (tracker_id);

create table geofence (
  id uuid primary key,
  tracker_id uuid not null references tracker on delete cascade,
  name text not null,
  center_lat float8 not null,
  center_lng float8 not null,
  radius_m integer not null,
  on_enter boolean not null,
  on_exit boolean not null,
  enabled boolean not null,
  always_on boolean not null,
  ring_every_crossing boolean not null,
  paused_until timestamptz,
  windows jsonb not null,
  last_state text not null check (last_state in ('inside', 'outside', 'unknown')),
  state_since timestamptz,
  held_since timestamptz,
  ringing jsonb not null,
  deadline_at timestamptz,
  timer_at timestamptz,
  ordinal bigint not null default nextval('alert_revision')
);
create index on geofence (tracker_id);
create index on geofence (timer_at) where timer_at is not null;

-- geofence_id is no foreign key: alerts outlive their geofence.
create table alert (
  id uuid primary key,
  tracker_id uuid not null references tracker on delete cascade,
  type text not null,
  geofence_id uuid,
  geofence_name text,
  circle jsonb,
  absence text,
  lat float8,
  lng float8,
  position_at timestamptz,
  value float8,
  occurred_at timestamptz not null,
  rung_at timestamptz,
  created_at timestamptz not null,
  acknowledged_by uuid,
  acknowledged_by_name text,
  acknowledged_at timestamptz,
  sequence bigint not null,
  revision bigint not null unique
);
create index on alert (tracker_id, sequence);
create index on alert (tracker_id, revision);
create index on alert (created_at);
create index on alert (acknowledged_by) where acknowledged_by is not null;
create index on alert (tracker_id) where type = 'sos' and acknowledged_at is null;

-- A partition a UTC day, so that retention drops tables instead of deleting rows.
-- No foreign key: a removed tracker's positions go a day at a time, by way of
-- removed_tracker, so that half a million deletes never hold up an SOS.
create table position (
  tracker_id uuid not null,
  recorded_at timestamptz not null,
  received_at timestamptz not null,
  lat float8 not null,
  lng float8 not null,
  accuracy_m real,
  speed_kmh real,
  battery smallint,
  primary key (tracker_id, recorded_at)
) partition by range (recorded_at);

create table removed_tracker (tracker_id uuid primary key);

-- Lets the next owner of a device be kept from what it recorded for the last.
create table released_device (
  device_id text primary key,
  owner_id uuid not null,
  owned_since timestamptz,
  released_at timestamptz not null
);

-- Attaching, unlike "create table ... partition of", blocks no reader or writer.
create function add_position_day(day integer) returns void
language plpgsql set search_path from current as $$
declare
  name text := 'position_' || day;
begin
  if to_regclass(name) is not null then return; end if;
  perform pg_advisory_xact_lock(hashtext('position days'));
  if exists (
    select from pg_class
    where relname = name and relnamespace = current_schema()::regnamespace
  ) then return; end if;
  execute format('create table %I (like position including all)', name);
  execute format('alter table position attach partition %I for values from (%L) to (%L)',
    name, to_timestamp(day * 86400::bigint), to_timestamp((day + 1) * 86400::bigint));
end $$;
`;
