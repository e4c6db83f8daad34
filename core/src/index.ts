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
