import type {Passwords} from './accounts/passwords';
import type {Db} from './database/schema';
import type {IngestQueue} from './ingest/queue';
import type {Settings} from './settings';
import type {Hub} from './stream/hub';

/** Epoch milliseconds. A parameter, so that tests never sleep. */
export type Clock = () => number;

export type Services = {
  settings: Settings;
  /** Bypasses row-level security. Work for a signed-in user goes through `asUser`. */
  db: Db;
  clock: Clock;
  passwords: Passwords;
  ingest: IngestQueue;
  hub: Hub;
};
