/** ISO 8601 in UTC. */
export type Timestamp = string;

export const toTimestamp = (ms: number): Timestamp =>
  new Date(ms).toISOString();
