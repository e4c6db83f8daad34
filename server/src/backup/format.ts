import * as v from 'valibot';

// A backup is gzipped JSON, a value a line: the header, the pages, the trailer.

export const FORMAT = 'child-gps-tracker-backup';
/** Of the file's layout. The tables' layout is the header's `migration`. */
export const FORMAT_VERSION = 1;

/** In the order that foreign keys need. An import makes the `place` tables again. */
export const TABLES = [
  'account',
  'session',
  'tracker',
  'tracker_member',
  'invite',
  'geofence',
  'released_device',
  'alert',
  'position',
] as const;

export const HeaderSchema = v.object({
  format: v.literal(FORMAT),
  version: v.number(),
  migration: v.string(),
  createdAt: v.string(),
});

export const PageSchema = v.object({
  // Not one of TABLES: an older backup may hold a table that has since gone.
  table: v.pipe(v.string(), v.regex(/^[a-z_]+$/)),
  /** As PostgreSQL writes a whole row, such as `(1,"two",)`: exact for every type. */
  rows: v.array(v.string()),
  /** The partitions that positions need. */
  days: v.optional(v.array(v.number())),
});

export const TrailerSchema = v.object({
  rowCount: v.number(),
  /** The last number that `alert_revision` gave out. */
  revision: v.number(),
});

export type Header = v.InferOutput<typeof HeaderSchema>;
export type Page = v.InferOutput<typeof PageSchema>;
export type Trailer = v.InferOutput<typeof TrailerSchema>;
