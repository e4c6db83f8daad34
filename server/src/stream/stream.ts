import type {ServerResponse} from 'node:http';
import {
  toTimestamp,
  type Alert,
  type StreamEvents,
} from '@child-gps-tracker/core';
import type {ActiveSession} from '../accounts/sessions';
import {Throttle} from './throttle';

const HEARTBEAT_MS = 45_000;
/**
 * A client that stays this far behind has stopped reading. It can reconnect and
 * be replayed to. Size alone does not tell: many trackers may fall due at once.
 */
const STALLED = {bytes: 1024 * 1024, forMs: 10_000};
const MAX_UNREAD_BYTES = 16 * STALLED.bytes;

export type StreamRequest = {
  session: ActiveSession;
  /** The client wants every change to its alerts after this revision. */
  cursor: number;
  /** For a phone in the background, whose radio should sleep. */
  alertsOnly: boolean;
};

/** One open `GET /trackers/stream`. */
export class Stream {
  readonly throttle = new Throttle();
  /** Only an index of what to look up. The database decides who gets an event. */
  readonly trackerIds = new Set<string>();
  /** False until it has been sent all that it missed. */
  isLive = false;
  cursor: number;
  private behindSince: number | null = null;

  constructor(
    private readonly response: ServerResponse,
    readonly request: StreamRequest,
    private heartbeatAt: number,
  ) {
    this.cursor = request.cursor;
  }

  get isOpen(): boolean {
    return !this.response.destroyed && !this.response.writableEnded;
  }

  send<Name extends keyof StreamEvents>(
    name: Name,
    data: StreamEvents[Name],
    id?: number,
  ): void {
    if (!this.isOpen) {
      return;
    }
    if (this.response.writableLength > MAX_UNREAD_BYTES) {
      this.response.destroy();
      return;
    }
    const idLine = id === undefined ? '' : `id: ${id}\n`;
    this.response.write(
      `${idLine}event: ${name}\ndata: ${JSON.stringify(data)}\n\n`,
    );
  }

  sendAlert(alert: Alert): void {
    if (alert.revision > this.cursor) {
      this.cursor = alert.revision;
      this.send('alert', alert, alert.revision);
    }
  }

  dropIfStalled(now: number): void {
    const isBehind = this.response.writableLength > STALLED.bytes;
    this.behindSince = isBehind ? (this.behindSince ?? now) : null;
    if (now - (this.behindSince ?? now) >= STALLED.forMs) {
      this.response.destroy();
    }
  }

  beatIfDue(now: number): void {
    if (Math.abs(now - this.heartbeatAt) >= HEARTBEAT_MS) {
      this.heartbeatAt = now;
      this.send('heartbeat', {serverTime: toTimestamp(now)});
    }
  }

  /** Calls back once the client has taken what was sent, or drops it if it never does. */
  whenRead(next: () => void): void {
    if (!this.response.writableNeedDrain) {
      next();
      return;
    }
    const patience = setTimeout(
      () => this.response.destroy(),
      HEARTBEAT_MS,
    ).unref();
    this.response.once('drain', () => {
      clearTimeout(patience);
      next();
    });
  }

  end(): void {
    // A polite end would wait for a client that is not reading.
    if (this.response.writableNeedDrain) {
      this.response.destroy();
    } else if (this.isOpen) {
      this.response.end();
    }
  }
}
