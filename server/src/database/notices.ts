import {sql} from 'kysely';
import pg from 'pg';
import {logFault} from '../log';
import {clientConfig, type Address} from './connect';
import type {Db} from './schema';

/** What changed, told to every server process once the change has committed. */
export type Notice =
  | {kind: 'alerts'}
  | {kind: 'trackers'; ids: string[]}
  | {kind: 'geofence'; trackerId: string; id: string}
  | {kind: 'joined' | 'left'; trackerId: string; userId: string}
  | {kind: 'signedOut'; userId: string; sessionId: string}
  | {kind: 'test'; userId: string; sessionId: string; id: string};

/** A notice may hold 8,000 bytes. */
const IDS_PER_NOTICE = 190;
const RECONNECT_MS = 1000;
const PROBE_EVERY_MS = 20_000;

export const notifySql = (notices: Notice[]) =>
  sql`select pg_notify('notices', notice)
    from json_array_elements_text(${JSON.stringify(notices)}::json) as notice`;

export const notify = (db: Db, notices: Notice[]) =>
  notifySql(notices).execute(db);

export const trackerNotices = (ids: string[]): Notice[] =>
  Array.from({length: Math.ceil(ids.length / IDS_PER_NOTICE)}, (_, i) => ({
    kind: 'trackers',
    ids: ids.slice(i * IDS_PER_NOTICE, (i + 1) * IDS_PER_NOTICE),
  }));

export type Listener = {
  onListening: () => Promise<void>;
  onNotice: (notice: Notice) => void;
  /** Notices may be missed from now until the next `onListening`. */
  onDeaf: () => void;
};

/** Listens until the returned function is called, reconnecting as needed. */
export async function listen(address: Address, listener: Listener) {
  let stopped = false;
  let retry: NodeJS.Timeout | undefined;
  let hangUp = () => {};

  async function attempt() {
    const client = new pg.Client({
      ...clientConfig(address),
      query_timeout: PROBE_EVERY_MS,
    });
    let isLost = false;
    const lose = (error?: unknown) => {
      if (isLost) {
        return;
      }
      isLost = true;
      clearInterval(probe);
      client.end().catch(() => {});
      listener.onDeaf();
      if (!stopped) {
        logFault('listening to the database', error);
        retry = setTimeout(attempt, RECONNECT_MS);
      }
    };
    // A connection that died silently looks just like a quiet day.
    const probe = setInterval(
      () => client.query('select 1').catch(lose),
      PROBE_EVERY_MS,
    );
    hangUp = lose;
    client.on('error', lose).on('notification', ({payload = ''}) => {
      if (!isLost) {
        listener.onNotice(JSON.parse(payload) as Notice);
      }
    });
    try {
      await client.connect();
      await client.query('listen notices');
      await listener.onListening();
      if (isLost) {
        listener.onDeaf();
      }
    } catch (error) {
      lose(error);
    }
  }

  await attempt();
  return () => {
    stopped = true;
    clearTimeout(retry);
    hangUp();
  };
}
