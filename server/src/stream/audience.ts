import {Groups} from './groups';
import type {Stream} from './stream';

export const MAX_STREAMS_PER_ACCOUNT = 20;

/** This process's open streams, by user and by tracker. */
export class Audience {
  readonly all = new Set<Stream>();
  readonly byUser = new Groups<Stream>();
  readonly byTracker = new Groups<Stream>();

  add(stream: Stream): void {
    const {userId} = stream.request.session;
    // The oldest goes, not the newest: it is likeliest to be a dead connection.
    const [oldest] = this.byUser.get(userId);
    if (oldest && this.byUser.get(userId).size >= MAX_STREAMS_PER_ACCOUNT) {
      this.drop(oldest);
    }
    this.all.add(stream);
    this.byUser.add(userId, stream);
  }

  drop(stream: Stream): void {
    stream.end();
    this.all.delete(stream);
    this.byUser.delete(stream.request.session.userId, stream);
    stream.trackerIds.forEach(trackerId => this.unfollow(stream, trackerId));
  }

  follow(stream: Stream, trackerId: string): void {
    if (this.all.has(stream) && !stream.request.alertsOnly) {
      stream.trackerIds.add(trackerId);
      this.byTracker.add(trackerId, stream);
    }
  }

  unfollow(stream: Stream, trackerId: string): void {
    stream.trackerIds.delete(trackerId);
    this.byTracker.delete(trackerId, stream);
  }

  ofSession({
    userId,
    sessionId,
  }: {
    userId: string;
    sessionId: string;
  }): Stream[] {
    return [...this.byUser.get(userId)].filter(
      ({request}) => request.session.id === sessionId,
    );
  }
}
