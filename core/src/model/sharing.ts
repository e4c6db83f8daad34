import type {Timestamp} from './time';
import type {Role} from './tracker';

export type TrackerMember = {
  trackerId: string;
  userId: string;
  displayName: string;
  email: string;
  role: Role;
  addedAt: Timestamp;
};

export type InviteState = 'pending' | 'used' | 'expired' | 'revoked';

export type Invite = {
  code: string;
  trackerId: string;
  createdBy: string;
  expiresAt: Timestamp;
  usedBy: string | null;
  state: InviteState;
};
