import {toTimestamp} from '@child-gps-tracker/core';
import {asUser} from '../access';
import {sessionExists} from '../accounts/sessions';
import {latestRevision, readAlerts, readChanges} from '../alerts/read';
import type {Listener, Notice} from '../database/notices';
import {logFault} from '../log';
import type {Services} from '../services';
import {Audience} from './audience';
import {Outbox} from './outbox';
import type {Stream} from './stream';

const ALERTS_AT_ONCE = 200;

/**
 * Turns the database's notices into stream events. It does one thing at a time,
 * so that nothing read before a revocation can be sent after it.
 */
export class Hub implements Listener {
  isListening = false;
  private readonly audience = new Audience();
  private notices: Notice[] = [];
  private outbox = new Outbox();
  private catchUps: (() => Promise<void>)[] = [];
  private hasNewAlerts = false;
  private alertCursor = 0;
  private isWorking = false;

  constructor(private readonly services: Pick<Services, 'db' | 'clock'>) {}

  async onListening(): Promise<void> {
    this.alertCursor = await latestRevision(this.services.db);
    this.isListening = true;
  }

  onNotice(notice: Notice): void {
    this.notices.push(notice);
    this.work();
  }

  /** A stream that may miss an alert must not look healthy. Its client comes back for a replay. */
  onDeaf(): void {
    this.isListening = false;
    this.dropAll();
    // Nobody is left to tell, and the database may be closing.
    this.notices = [];
    this.outbox = new Outbox();
    this.hasNewAlerts = false;
  }

  open(stream: Stream): void {
    this.audience.add(stream);
    this.queueCatchUp(stream, () => this.greet(stream));
  }

  close(stream: Stream): void {
    this.audience.drop(stream);
  }

  get sessionIds(): string[] {
    return [...this.audience.all].map(({request}) => request.session.id);
  }

  /** Sends heartbeats, and the tracker updates whose ten seconds have ended. */
  tick(): void {
    const now = this.services.clock();
    for (const stream of this.audience.all) {
      stream.dropIfStalled(now);
      stream.beatIfDue(now);
      stream.throttle
        .release(now)
        .forEach(id => this.outbox.addTracker(id, stream));
    }
    this.work();
  }

  private dropAll() {
    this.audience.all.forEach(stream => this.audience.drop(stream));
  }

  private queueCatchUp(stream: Stream, step: () => Promise<void>) {
    this.catchUps.push(async () => (stream.isOpen ? step() : undefined));
    this.work();
  }

  private get hasWork() {
    const queued =
      this.notices.length + this.catchUps.length + this.outbox.size;
    return queued > 0 || this.hasNewAlerts;
  }

  private async work() {
    if (this.isWorking) {
      return;
    }
    this.isWorking = true;
    while (this.hasWork) {
      try {
        // One catch-up a round, so that a crowd reconnecting does not delay an SOS.
        this.notices.splice(0).forEach(notice => this.route(notice));
        await this.sendNewAlerts();
        await this.outbox.sendSome(
          this.services.db,
          this.audience,
          this.services.clock(),
        );
        await this.catchUps.shift()?.();
      } catch (error) {
        logFault('sending stream events', error);
        this.dropAll();
      }
    }
    this.isWorking = false;
  }

  private route(notice: Notice) {
    const {audience, outbox} = this;
    switch (notice.kind) {
      case 'alerts':
        this.hasNewAlerts = true;
        break;
      case 'trackers':
        for (const id of notice.ids) {
          for (const stream of audience.byTracker.get(id)) {
            if (stream.throttle.admit(id, this.services.clock())) {
              outbox.addTracker(id, stream);
            }
          }
        }
        break;
      case 'geofence':
        if (audience.byTracker.get(notice.trackerId).size > 0) {
          outbox.addGeofence(notice.trackerId, notice.id);
        }
        break;
      case 'joined':
        for (const stream of audience.byUser.get(notice.userId)) {
          audience.follow(stream, notice.trackerId);
          outbox.addTracker(notice.trackerId, stream);
        }
        break;
      case 'left':
        for (const stream of audience.byUser.get(notice.userId)) {
          audience.unfollow(stream, notice.trackerId);
          stream.send('removed', {trackerId: notice.trackerId});
        }
        break;
      case 'signedOut':
        audience.ofSession(notice).forEach(stream => audience.drop(stream));
        break;
      case 'test':
        audience
          .ofSession(notice)
          .forEach(stream => stream.send('test', {id: notice.id}));
        break;
    }
  }

  private async sendNewAlerts() {
    if (!this.hasNewAlerts) {
      return;
    }
    this.hasNewAlerts = false;
    const {db} = this.services;
    if (this.audience.all.size === 0) {
      this.alertCursor = await latestRevision(db);
      return;
    }
    const changes = await readChanges(db, this.alertCursor, ALERTS_AT_ONCE);
    this.hasNewAlerts = changes.length === ALERTS_AT_ONCE;
    for (const {alert, userIds} of changes) {
      this.alertCursor = alert.revision;
      // A stream that is still catching up will read this alert for itself.
      userIds
        .flatMap(userId => [...this.audience.byUser.get(userId)])
        .filter(({isLive}) => isLive)
        .forEach(stream => stream.sendAlert(alert));
    }
  }

  private async greet(stream: Stream) {
    const {db, clock} = this.services;
    const {session} = stream.request;
    // It may have ended between the request's check and this stream joining the audience.
    if (!(await sessionExists(db, session.id))) {
      this.audience.drop(stream);
      return;
    }
    const memberships = await db
      .selectFrom('trackerMember')
      .select('trackerId')
      .where('userId', '=', session.userId)
      .execute();
    memberships.forEach(({trackerId}) =>
      this.audience.follow(stream, trackerId),
    );
    const {cursor} = stream;
    stream.send('ready', {cursor, serverTime: toTimestamp(clock())}, cursor);
    await this.replay(stream);
  }

  private async replay(stream: Stream) {
    const missed = await asUser(
      this.services,
      stream.request.session.userId,
      scope =>
        readAlerts(scope, {changedAfter: stream.cursor, limit: ALERTS_AT_ONCE}),
    );
    missed.forEach(alert => stream.sendAlert(alert));
    stream.isLive = missed.length < ALERTS_AT_ONCE;
    if (!stream.isLive) {
      stream.whenRead(() =>
        this.queueCatchUp(stream, () => this.replay(stream)),
      );
    }
  }
}
