const THROTTLE_MS = 10_000;

/** A tracker's first change goes at once, and its newest when ten seconds end. */
export class Throttle {
  private readonly sentAt = new Map<string, number>();
  private readonly held = new Set<string>();

  /** True if the change may go now. If not, `release` names it later. */
  admit(trackerId: string, now: number): boolean {
    // The absolute value, so that a clock set back does not freeze the marker.
    if (
      Math.abs(now - (this.sentAt.get(trackerId) ?? -Infinity)) < THROTTLE_MS
    ) {
      this.held.add(trackerId);
      return false;
    }
    this.held.delete(trackerId);
    this.sentAt.set(trackerId, now);
    return true;
  }

  release(now: number): string[] {
    return [...this.held].filter(trackerId => this.admit(trackerId, now));
  }
}
