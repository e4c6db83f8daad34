import type {LatLng} from '../distance';
import type {Alert} from './alert';
import type {Geofence} from './geofence';
import type {Timestamp} from './time';
import type {Tracker} from './tracker';

export type ServerConfig = {
  tileUrl: string;
  /** Plain text. */
  attribution: string;
  signup: 'open' | 'closed';
  /** For the zone picker: phones cannot list them. */
  timeZones: string[];
};

export type Place = LatLng & {label: string};

export const ERROR_STATUS = {
  bad_input: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  owner_only: 403,
  signup_closed: 403,
  // Not 401: a mistyped password must not end the session.
  wrong_password: 403,
  not_found: 404,
  invalid_invite: 404,
  email_taken: 409,
  already_owned: 409,
  limit_reached: 409,
  too_large: 413,
  unsupported_type: 415,
  impossible_clock: 422,
  too_many_tries: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export type ErrorBody = {
  code: ErrorCode;
  message: string;
  /** The dotted path of the field at fault, such as `windows.0.endMinute`. */
  field?: string;
};

export type DeletedGeofence = {id: string; trackerId: string; deleted: true};

/** The events of `GET /trackers/stream`, by name. */
export type StreamEvents = {
  /** Comes first. `cursor` is also the event's id; missed alerts follow. */
  ready: {cursor: number; serverTime: Timestamp};
  heartbeat: {serverTime: Timestamp};
  tracker: Tracker;
  /** Its `revision` is the event's id. */
  alert: Alert;
  geofence: Geofence | DeletedGeofence;
  removed: {trackerId: string};
  /** Answers `POST /alerts/test`, on the streams of that session. */
  test: {id: string};
};
