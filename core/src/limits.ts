import {DAY_MS, HOUR_MS, MINUTE_MS} from './durations';

export const MAX_GEOFENCES = 20;
export const MAX_WINDOWS = 7;
export const MAX_VIEWERS = 10;

export const RADIUS_M = {min: 50, max: 5000} as const;
export const SPEED_LIMIT_KMH = {min: 5, max: 200} as const;
export const BATTERY_THRESHOLD = {min: 5, max: 50} as const;

export const CHILD_NAME_LENGTH = 30;
export const GEOFENCE_NAME_LENGTH = 40;
export const DISPLAY_NAME_LENGTH = 60;
export const PASSWORD_LENGTH = {min: 8, max: 200} as const;

export const RETENTION_DAYS = 60;
export const RETENTION_MS = RETENTION_DAYS * DAY_MS;
export const MAX_HISTORY_RANGE_MS = 48 * HOUR_MS;
export const PREVIEW_DAYS = 7;
export const INVITE_LIFETIME_MS = 72 * HOUR_MS;

/** Older than this, a fix no longer says where the child is now. */
export const STALE_AFTER_MS = 5 * MINUTE_MS;
export const OFFLINE_AFTER_MS = 10 * MINUTE_MS;
