import type {WatchedGeofence} from '@child-gps-tracker/core';
import {sql} from 'kysely';
import {insertAlerts, ringAlerts} from '../alerts/write';
import {notifySql, trackerNotices} from '../database/notices';
import type {Write} from '../database/pipelined';
import {watchColumns} from '../geofences/rows';
import type {Changes} from './changes';

function updateTrackers({trackers}: Changes) {
  const rows = [...trackers.values()].map(({before, state}) => ({
    id: before.id,
    ...state.lastFix,
    speed: state.lastSpeedKmh,
    battery: state.lastBattery,
    fault: state.clockFault ?? undefined,
    armed: state.offlineArmed,
    thresholds:
      state.thresholds === before.state.thresholds
        ? undefined
        : state.thresholds,
  }));
  return sql`
    update tracker set
      last_lat = new.lat, last_lng = new.lng, last_accuracy_m = new."accuracyM",
      last_fix_at = to_timestamp(new.at / 1000), last_speed_kmh = new.speed,
      last_battery = new.battery, clock_fault = new.fault, offline_armed = new.armed,
      thresholds = coalesce(new.thresholds, tracker.thresholds), revision = revision + 1
    from json_to_recordset(${JSON.stringify(rows)}) as new(
      id uuid, lat float8, lng float8, "accuracyM" float8, at float8, speed float8,
      battery smallint, fault text, armed boolean, thresholds jsonb)
    where tracker.id = new.id`;
}

// Through float8, since a value too small for `real` would be an error, not zero.
const insertPositions = ({positions}: Changes) => sql`
  insert into position as old
  select "trackerId", to_timestamp(at / 1000), to_timestamp("receivedAt" / 1000), lat, lng,
    round("accuracyM" * 100) / 100, round("speedKmh" * 100) / 100, battery
  from json_to_recordset(${JSON.stringify([...positions.values()])}) as new(
    "trackerId" uuid, at float8, "receivedAt" float8, lat float8, lng float8,
    "accuracyM" float8, "speedKmh" float8, battery smallint)
  on conflict (tracker_id, recorded_at) do update set
    lat = excluded.lat, lng = excluded.lng, accuracy_m = excluded.accuracy_m,
    speed_kmh = coalesce(excluded.speed_kmh, old.speed_kmh),
    battery = coalesce(excluded.battery, old.battery)`;

function updateGeofences(geofences: WatchedGeofence[]) {
  const rows = geofences.map(each => ({id: each.id, ...watchColumns(each)}));
  return sql`
    update geofence set
      last_state = new."lastState", state_since = new."stateSince",
      held_since = new."heldSince", ringing = new.ringing::jsonb,
      deadline_at = new."deadlineAt", timer_at = new."timerAt"
    from json_to_recordset(${JSON.stringify(rows)}) as new(
      id uuid, "lastState" text, "stateSince" timestamptz, "heldSince" timestamptz,
      ringing text, "deadlineAt" timestamptz, "timerAt" timestamptz)
    where geofence.id = new.id`;
}

const ifAny = <Item>(items: Item[], write: (items: Item[]) => Write) =>
  items.length > 0 ? [write(items)] : [];

/** A few statements, however many points there were. The trackers must be locked. */
export const writesOf = (changes: Changes): Write[] => [
  ...ifAny(
    [...changes.trackers.keys()],
    ids => sql`
      with trackers as (${updateTrackers(changes)}), positions as (${insertPositions(changes)})
      ${notifySql(trackerNotices(ids))}`,
  ),
  ...ifAny(changes.changedGeofences(), updateGeofences),
  // Last, because writing an alert holds up other processes' alerts until commit.
  ...ifAny(changes.alerts, insertAlerts),
  ...ifAny(changes.lateRings, ringAlerts),
];
