import type {Db} from '../database/schema';
import {readMemberViews} from '../trackers/read';
import type {Audience} from './audience';
import {Groups} from './groups';
import type {Stream} from './stream';

/** Tracker and geofence events that are due, to be read from the database together. */
export class Outbox {
  readonly trackers = new Groups<Stream>();
  /** Geofence ids, by tracker. */
  readonly geofences = new Groups<string>();

  get trackerIds(): string[] {
    return [...new Set([...this.trackers.keys(), ...this.geofences.keys()])];
  }

  /** Sends each event as things stand now, and only to those who are members now. */
  async send(db: Db, audience: Audience, now: number): Promise<void> {
    const views = await readMemberViews(db, {trackerIds: this.trackerIds}, now);
    for (const {userId, tracker} of views) {
      const trackerId = tracker.id;
      for (const stream of audience.byUser.get(userId)) {
        if (this.trackers.get(trackerId).has(stream)) {
          stream.send('tracker', tracker);
        }
        for (const id of stream.trackerIds.has(trackerId)
          ? this.geofences.get(trackerId)
          : []) {
          const geofence = tracker.geofences.find(each => each.id === id);
          stream.send('geofence', geofence ?? {id, trackerId, deleted: true});
        }
      }
    }
  }
}
