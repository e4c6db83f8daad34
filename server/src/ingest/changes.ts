import {
  type LateRing,
  type Outcome,
  type Report,
  type TimedFix,
  type TrackerState,
  type WatchedGeofence,
} from '@child-gps-tracker/core';
import type {TrackerAlert} from '../alerts/write';
import type {StoredState} from './states';

export type NewPosition = TimedFix &
  Pick<Report, 'speedKmh' | 'battery'> & {
    trackerId: string;
    receivedAt: number;
  };

type Change = {before: StoredState; state: TrackerState};

/** All that one transaction's rules decided, gathered to be written at once. */
export class Changes {
  readonly trackers = new Map<string, Change>();
  readonly alerts: TrackerAlert[] = [];
  readonly lateRings: LateRing[] = [];
  readonly positions = new Map<string, NewPosition>();

  stateOf(tracker: StoredState): TrackerState {
    return this.trackers.get(tracker.id)?.state ?? tracker.state;
  }

  add(
    before: StoredState,
    {state, alerts, lateRings}: Outcome,
    now: number,
  ): void {
    this.trackers.set(before.id, {before, state});
    this.alerts.push(
      ...alerts.map(alert => ({
        ...alert,
        trackerId: before.id,
        createdAt: now,
      })),
    );
    this.lateRings.push(...lateRings);
  }

  /** History keeps one position for each tracker and time: the last one sent. */
  addPosition(position: NewPosition): void {
    const key = position.trackerId + position.at;
    const earlier = this.positions.get(key);
    position.speedKmh ??= earlier?.speedKmh ?? null;
    position.battery ??= earlier?.battery ?? null;
    this.positions.set(key, position);
  }

  /** The rules hand back the very same object for a geofence that they left alone. */
  changedGeofences(): WatchedGeofence[] {
    return [...this.trackers.values()].flatMap(({before, state}) =>
      state.geofences.filter(
        (geofence, i) => geofence !== before.state.geofences[i],
      ),
    );
  }

  savedStates(): StoredState[] {
    return [...this.trackers.values()].map(({before, state}) => ({
      ...before,
      revision: before.revision + 1,
      state,
    }));
  }
}
