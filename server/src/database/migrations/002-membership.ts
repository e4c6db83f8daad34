export default /* sql */ `
-- Roles belong to the whole cluster, so another database may have made this one.
do $$ begin
  if to_regrole('child_gps_member') is null then
    create role child_gps_member nologin;
  end if;
exception when duplicate_object or unique_violation then null;
end $$;
do $$ begin
  perform set_config('role', 'child_gps_member', true);
  reset role;
exception when insufficient_privilege then
  execute format('grant child_gps_member to %I', current_user);
end $$;
do $$ begin
  execute format('grant usage on schema %I to child_gps_member', current_schema());
end $$;

create function caller() returns uuid language sql stable
as $$ select nullif(current_setting('app.user_id', true), '')::uuid $$;

create function followed_trackers() returns setof uuid
language plpgsql stable security definer set search_path from current rows 5 as $$
begin
  return query select tracker_id from tracker_member where user_id = caller();
end $$;

create function owned_trackers() returns setof uuid
language plpgsql stable security definer set search_path from current rows 5 as $$
begin
  return query select tracker_id from tracker_member
    where user_id = caller() and role = 'owner';
end $$;

alter table account enable row level security;
alter table session enable row level security;
alter table tracker enable row level security;
alter table tracker_member enable row level security;
alter table invite enable row level security;
alter table geofence enable row level security;
alter table alert enable row level security;
alter table position enable row level security;
alter table removed_tracker enable row level security;
alter table released_device enable row level security;

grant usage on sequence alert_revision to child_gps_member;

grant select (id, email, display_name) on account to child_gps_member;
create policy read on account for select using (
  id = caller() or exists (select from tracker_member where user_id = account.id)
);

-- Viewers see the owner, but not each other.
grant select, delete on tracker_member to child_gps_member;
create policy read on tracker_member for select using (
  user_id = caller()
  or tracker_id in (select owned_trackers())
  or (role = 'owner' and tracker_id in (select followed_trackers()))
);
create policy revoke_viewer on tracker_member for delete
  using (role = 'viewer' and tracker_id in (select owned_trackers()));

grant select, delete, update (child_name, color, thresholds, revision)
  on tracker to child_gps_member;
create policy read on tracker for select using (id in (select followed_trackers()));
create policy edit on tracker for update using (owner_id = caller());
create policy remove on tracker for delete using (owner_id = caller());

grant select, insert, update (state) on invite to child_gps_member;
create policy manage on invite using (tracker_id in (select owned_trackers()));

grant select, insert, update, delete on geofence to child_gps_member;
create policy read on geofence for select
  using (tracker_id in (select followed_trackers()));
create policy manage on geofence using (tracker_id in (select owned_trackers()));

grant select, update (acknowledged_by, acknowledged_by_name, acknowledged_at)
  on alert to child_gps_member;
create policy read on alert for select using (tracker_id in (select followed_trackers()));
create policy acknowledge on alert for update
  using (tracker_id in (select followed_trackers()))
  with check (acknowledged_by = caller());

-- On the parent only: a grant on a partition would get round the policy.
grant select on position to child_gps_member;
create policy read on position for select
  using (tracker_id in (select followed_trackers()));

-- Null if the device is taken.
create function claim_tracker(
  device text, child text, colour text, first_thresholds jsonb, at timestamptz
) returns uuid language plpgsql security definer set search_path from current as $$
declare
  claimed uuid;
  previous released_device;
begin
  insert into tracker (device_id, owner_id, child_name, color, thresholds, created_at)
    values (device, caller(), child, colour, first_thresholds, at)
    on conflict (device_id) do nothing returning id into claimed;
  if claimed is null then return null; end if;
  delete from released_device where device_id = device returning * into previous;
  update tracker set owned_since = case
      when previous.owner_id = caller() then previous.owned_since
      else previous.released_at end
    where id = claimed;
  insert into tracker_member (tracker_id, user_id, role, added_at)
    values (claimed, caller(), 'owner', at);
  return claimed;
end $$;

-- No row if the code is not good.
create function redeem_invite(typed text, max_viewers integer, at timestamptz)
returns table (shared_tracker uuid, is_full boolean)
language plpgsql security definer set search_path from current as $$
begin
  select id into shared_tracker from tracker
    where id = (select tracker_id from invite where code = typed) for update;
  perform from invite
    where code = typed and state = 'pending' and expires_at > at for update;
  if not found then return; end if;
  is_full := false;
  if shared_tracker not in (select followed_trackers()) then
    select count(*) >= max_viewers into is_full from tracker_member
      where tracker_id = shared_tracker and role = 'viewer';
    if not is_full then
      update invite set state = 'used', used_by = caller() where code = typed;
      insert into tracker_member (tracker_id, user_id, role, added_at)
        values (shared_tracker, caller(), 'viewer', at);
    end if;
  end if;
  return next;
end $$;

revoke execute on function
  followed_trackers, owned_trackers, claim_tracker, redeem_invite, add_position_day
  from public;
grant execute on function followed_trackers, owned_trackers, claim_tracker, redeem_invite
  to child_gps_member;
`;
