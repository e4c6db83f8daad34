import type {
  Absence,
  AlertType,
  Circle,
  ClockFault,
  GeofenceState,
  Role,
  ScheduleWindow,
  Thresholds,
  Units,
  Watch,
} from '@child-gps-tracker/core';
import type {ColumnType, Generated, Kysely, Selectable} from 'kysely';

type Json<Value> = ColumnType<Value, string, string>;

type AccountTable = {
  id: Generated<string>;
  email: string;
  passwordHash: string;
  displayName: string;
  units: Generated<Units>;
  pushId: string | null;
  createdAt: Date;
};

type SessionTable = {
  id: Generated<string>;
  tokenHash: Buffer;
  userId: string;
  lastUsedAt: Date;
};

type TrackerTable = {
  id: string;
  deviceId: string;
  ownerId: string;
  childName: string;
  color: string;
  lastLat: number | null;
  lastLng: number | null;
  lastAccuracyM: number | null;
  lastSpeedKmh: number | null;
  lastBattery: number | null;
  lastFixAt: Date | null;
  clockFault: ClockFault | null;
  offlineArmed: boolean;
  ownedSince: Date | null;
  thresholds: Json<Thresholds>;
  revision: number;
  createdAt: Date;
};

type TrackerMemberTable = {
  trackerId: string;
  userId: string;
  role: Role;
  addedAt: Date;
  addedRevision: Generated<number>;
};

type InviteTable = {
  code: string;
  trackerId: string;
  createdBy: string;
  expiresAt: Date;
  usedBy: string | null;
  state: Generated<'pending' | 'used' | 'revoked'>;
};

type GeofenceTable = Circle & {
  id: string;
  trackerId: string;
  name: string;
  onEnter: boolean;
  onExit: boolean;
  enabled: boolean;
  alwaysOn: boolean;
  ringEveryCrossing: boolean;
  pausedUntil: Date | null;
  windows: Json<ScheduleWindow[]>;
  lastState: GeofenceState;
  stateSince: Date | null;
  heldSince: Date | null;
  ringing: Json<Watch['ringing']>;
  deadlineAt: Date | null;
  timerAt: Date | null;
  ordinal: Generated<number>;
};

type AlertTable = {
  id: string;
  trackerId: string;
  type: AlertType;
  geofenceId: string | null;
  geofenceName: string | null;
  circle: Json<Circle | null>;
  absence: Absence | null;
  lat: number | null;
  lng: number | null;
  positionAt: Date | null;
  value: number | null;
  occurredAt: Date;
  rungAt: Date | null;
  createdAt: Date;
  acknowledgedBy: string | null;
  acknowledgedByName: string | null;
  acknowledgedAt: Date | null;
  sequence: Generated<number>;
  revision: Generated<number>;
};

export type Schema = {
  account: AccountTable;
  session: SessionTable;
  tracker: TrackerTable;
  trackerMember: TrackerMemberTable;
  invite: InviteTable;
  geofence: GeofenceTable;
  alert: AlertTable;
  removedTracker: {trackerId: string};
  releasedDevice: {deviceId: string};
};

export type Db = Kysely<Schema>;
export type Row<Table extends keyof Schema> = Selectable<Schema[Table]>;
