export * from './distance';
export * from './durations';
export * from './limits';
export * from './status';
export * from './units';
export * from './week';

export * from './model/account';
export * from './model/alert';
export * from './model/api';
export * from './model/geofence';
export * from './model/sharing';
export * from './model/time';
export * from './model/tracker';

export * as field from './input/fields';
export * from './input/account';
export * from './input/geofence';
export * from './input/instant';
export * from './input/invite';
export * from './input/tracker';
export * from './input/report';
export * from './input/traccar';

export * from './schedule/deadlines';
export * from './schedule/monitoring';
export {isTimeZone} from './schedule/zone';

export * from './rules/geofence';
export * from './rules/judge';
export * from './rules/preview';
export type {LateRing} from './rules/ringing';
export * from './rules/state';
export * from './rules/thresholds';
export * from './rules/timers';
