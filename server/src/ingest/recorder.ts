import {randomUUID} from 'node:crypto';
import {
  historyNeededFrom,
  judgeReport,
  judgeTime,
  type Report,
} from '@child-gps-tracker/core';
import type pg from 'pg';
import {readThenWrite} from '../database/pipelined';
import type {Db} from '../database/schema';
import {addDays, dayOf} from '../positions/days';
import {readFixes} from '../positions/read';
import {Changes} from './changes';
import {writesOf} from './save';
import {TrackerStates, type StoredState} from './states';

export type Arrival = {report: Report; arrivedAt: number};
export type Verdict = 'stored' | 'unknown_device' | 'impossible_clock';

/** Runs the rules on locked trackers, and commits all that follows from them at once. */
export class Recorder {
  private readonly states = new TrackerStates();
  private readonly knownDays = new Set<number>();

  constructor(private readonly pool: pg.Pool) {}

  /** Judges the points in the order given, and gives a verdict for each. */
  recordPoints(arrivals: Arrival[]): Promise<Verdict[]> {
    const deviceIds = arrivals.map(({report}) => report.deviceId);
    return this.record(deviceIds, (trackers, changes) => {
      const byDevice = new Map(
        trackers.map(tracker => [tracker.deviceId, tracker]),
      );
      return arrivals.map(({report, arrivedAt: now}): Verdict => {
        const tracker = byDevice.get(report.deviceId);
        if (!tracker) {
          return 'unknown_device';
        }
        const judgement = judgeReport(changes.stateOf(tracker), report, {
          now,
          newAlertId: randomUUID,
        });
        changes.add(tracker, judgement, now);
        if (judgement.position) {
          const {at, lat, lng, accuracyM} = judgement.position;
          const {speedKmh, battery} = report;
          changes.addPosition({
            trackerId: tracker.id,
            at,
            receivedAt: now,
            lat,
            lng,
            accuracyM,
            speedKmh,
            battery,
          });
        }
        return judgement.refusal ?? 'stored';
      });
    });
  }

  /** Runs the rules that need no point. Under the lock, so each fires once. */
  recordTime(deviceIds: string[], now: number): Promise<void> {
    return this.record(deviceIds, async (trackers, changes, db) => {
      for (const tracker of trackers) {
        const from = historyNeededFrom(tracker.state, now);
        const history =
          from === null
            ? []
            : await readFixes(db, tracker.id, {from, to: now + 1});
        // The last fix may be stamped a little ahead of our clock, and still counts.
        const {lastFix} = tracker.state;
        const fixes =
          lastFix && lastFix.at > now ? [...history, lastFix] : history;
        changes.add(
          tracker,
          judgeTime(tracker.state, fixes, {now, newAlertId: randomUUID}),
          now,
        );
      }
    });
  }

  private async record<Result>(
    deviceIds: string[],
    judge: (
      trackers: StoredState[],
      changes: Changes,
      db: Db,
    ) => Result | Promise<Result>,
  ): Promise<Result> {
    const changes = new Changes();
    const newDays = new Set<number>();
    const {result} = await readThenWrite(this.pool, async db => {
      const judged = await judge(
        await this.states.lock(db, deviceIds),
        changes,
        db,
      );
      for (const {at} of changes.positions.values()) {
        if (!this.knownDays.has(dayOf(at))) {
          newDays.add(dayOf(at));
        }
      }
      if (newDays.size > 0) {
        await addDays(db, [...newDays]);
      }
      return {result: judged, writes: writesOf(changes)};
    });
    this.states.remember(changes.savedStates());
    newDays.forEach(day => this.knownDays.add(day));
    return result;
  }
}
