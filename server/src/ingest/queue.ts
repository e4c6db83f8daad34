import {SECOND_MS} from '@child-gps-tracker/core';
import {isOutage, isUnwritable} from '../database/connect';
import {ApiError} from '../errors';
import type {Clock} from '../services';
import type {Arrival, Recorder, Verdict} from './recorder';

const MAX_BATCH = 1000;
/** Past this, waiting would only add delay: the tracker cloud should retry. */
export const MAX_WAITING = 5000;
/** A load balancer sends a failing server no points, so it must get well without one. */
const FAILING_FOR_MS = 30 * SECOND_MS;

type Waiting = Arrival & {
  resolve: (verdict: Verdict) => void;
  reject: (error: unknown) => void;
};

/** Group commit: whatever arrived during one transaction becomes the next. */
export class IngestQueue {
  private waiting: Waiting[] = [];
  private isDraining = false;
  private failedAt = -Infinity;

  constructor(
    private readonly recorder: Pick<Recorder, 'recordPoints'>,
    private readonly clock: Clock,
  ) {}

  /** The database refused the latest points. On a full disk it does, and still answers reads. */
  get isFailing(): boolean {
    return this.clock() - this.failedAt < FAILING_FOR_MS;
  }

  /** Settles once the point and its alerts are on disk. An SOS is never turned away. */
  submit({report, arrivedAt}: Arrival): Promise<Verdict> {
    if (this.waiting.length >= MAX_WAITING && !report.sos) {
      return Promise.reject(
        new ApiError(
          'unavailable',
          'Too many points are waiting. Try again shortly.',
        ),
      );
    }
    return new Promise((resolve, reject) => {
      this.waiting.push({report, arrivedAt, resolve, reject});
      if (!this.isDraining) {
        this.drain();
      }
    });
  }

  private async drain() {
    this.isDraining = true;
    while (this.waiting.length > 0) {
      await this.commit(this.takeBatch());
    }
    this.isDraining = false;
  }

  /** An SOS jumps the queue, with its device's other points, to keep their order. */
  private takeBatch(): Waiting[] {
    if (this.waiting.length > MAX_BATCH) {
      const urgent = new Set(
        this.waiting
          .filter(({report}) => report.sos)
          .map(({report}) => report.deviceId),
      );
      const rank = ({report}: Waiting) => (urgent.has(report.deviceId) ? 0 : 1);
      this.waiting.sort((a, b) => rank(a) - rank(b));
    }
    return this.waiting.splice(0, MAX_BATCH);
  }

  private async commit(batch: Waiting[]): Promise<void> {
    try {
      const verdicts = await this.recorder.recordPoints(batch);
      if (verdicts.includes('stored')) {
        this.failedAt = -Infinity;
      }
      verdicts.forEach((verdict, i) => batch[i]?.resolve(verdict));
    } catch (error) {
      if (isUnwritable(error)) {
        this.failedAt = this.clock();
      }
      if (batch.length === 1 || isOutage(error)) {
        batch.forEach(({reject}) => reject(error));
        return;
      }
      // One bad point must not fail the others, so halve until it stands alone.
      const middle = Math.ceil(batch.length / 2);
      await this.commit(batch.slice(0, middle));
      await this.commit(batch.slice(middle));
    }
  }
}
