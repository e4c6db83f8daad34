import type {Timestamp} from './time';

export type Units = 'kmh' | 'mph';

export type User = {
  id: string;
  email: string;
  displayName: string;
  units: Units;
  pushId: string | null;
  createdAt: Timestamp;
};

export type Session = {token: string; user: User};
