import {isPinned, type Alert} from '@child-gps-tracker/core';

/** One alert, or a run of quiet crossings of one geofence, newest first. */
export type InboxEntry = [Alert, ...Alert[]];

/**
 * Pinned SOS alerts, then the rest, newest first. A run lasts until that
 * geofence rings, even if other children's alerts fall in between.
 */
export function foldAlerts(newestFirst: Alert[]): InboxEntry[] {
  const entries: InboxEntry[] = newestFirst
    .filter(isPinned)
    .map(alert => [alert]);
  const runs = new Map<string | null, InboxEntry>();
  for (const alert of newestFirst.filter(each => !isPinned(each))) {
    const run = alert.rungAt === null && runs.get(alert.geofenceId);
    if (run) {
      run.push(alert);
      continue;
    }
    const entry: InboxEntry = [alert];
    entries.push(entry);
    if (alert.rungAt === null) {
      runs.set(alert.geofenceId, entry);
    } else {
      runs.delete(alert.geofenceId);
    }
  }
  return entries;
}
