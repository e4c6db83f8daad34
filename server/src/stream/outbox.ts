import type {Db} from '../database/schema';
import {readMemberViews} from '../trackers/read';
import type {Audience} from './audience';
import type {Stream} from './stream';

/** Alerts wait while these are read, so a crowd of them goes a few at a time. */
const TRACKERS_AT_ONCE = 20;

type Due = {
  /** Those that are owed the tracker itself. */
  streams: Set<Stream>;
  /** These go to every stream that follows the tracker. */
  geofenceIds: Set<string>;
};

/** Tracker and geofence events that are due, to be read from the database together. */
export class Outbox {
  private readonly due = new Map<string, Due>();

  get size(): number {
    return this.due.size;
  }

  addTracker(trackerId: string, stream: Stream): void {
    this.dueOf(trackerId).streams.add(stream);
  }

  addGeofence(trackerId: string, id: string): void {
    this.dueOf(trackerId).geofenceIds.add(id);
  }

  /** Sends the oldest events as things stand now, and only to those who are members now. */
  async sendSome(db: Db, audience: Audience, now: number): Promise<void> {
    const taken = this.take();
    const trackerIds = [...taken.keys()];
    const views =
      taken.size > 0 ? await readMemberViews(db, {trackerIds}, now) : [];
    for (const {userId, tracker} of views) {
      const trackerId = tracker.id;
      const {streams, geofenceIds = []} = taken.get(trackerId) ?? {};
      for (const stream of audience.byUser.get(userId)) {
        if (streams?.has(stream)) {
          stream.send('tracker', tracker);
        }
        for (const id of stream.trackerIds.has(trackerId) ? geofenceIds : []) {
          const geofence = tracker.geofences.find(each => each.id === id);
          stream.send('geofence', geofence ?? {id, trackerId, deleted: true});
        }
      }
    }
  }

  private dueOf(trackerId: string): Due {
    const due = this.due.get(trackerId) ?? {
      streams: new Set(),
      geofenceIds: new Set(),
    };
    this.due.set(trackerId, due);
    return due;
  }

  private take(): Map<string, Due> {
    const taken = new Map<string, Due>();
    for (const [trackerId, due] of this.due) {
      if (taken.size === TRACKERS_AT_ONCE) {
        break;
      }
      taken.set(trackerId, due);
      this.due.delete(trackerId);
    }
    return taken;
  }
}
