import type {Notice} from './types';

/** Android silently drops a package's notification updates beyond five a second. */
const GAP_MS = 250;

type Waiting = {notice: Notice; settle: ((shown: Promise<void>) => void)[]};

/**
 * Spaces notices out after a time without a connection. An SOS goes first, and
 * a notice that is replaced while it waits hands its ring on to the newer one.
 */
export function paced(display: (notice: Notice) => Promise<void>) {
  const waiting = new Map<string, Waiting>();
  // Android stops timers in the background unless the service runs. Going by the
  // clock too keeps a new notice from waiting on a timer that will not fire.
  let freeAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function work() {
    const all = [...waiting.values()];
    const next = all.find(({notice}) => notice.sound === 'sos') ?? all[0];
    clearTimeout(timer);
    freeAt = next ? Infinity : 0;
    if (next) {
      waiting.delete(next.notice.id);
      const shown = display(next.notice);
      next.settle.forEach(settle => settle(shown));
      await shown.catch(() => {});
      freeAt = Date.now() + GAP_MS;
      timer = setTimeout(work, GAP_MS);
    }
  }

  return {
    show: (notice: Notice) =>
      new Promise<void>(resolve => {
        const earlier = waiting.get(notice.id);
        const inheritsRing =
          earlier &&
          earlier.notice.sound !== 'quiet' &&
          notice.sound === 'quiet';
        waiting.set(notice.id, {
          notice: inheritsRing ? {...notice, sound: 'ringing'} : notice,
          settle: [...(earlier?.settle ?? []), resolve],
        });
        if (Date.now() >= freeAt) {
          work();
        }
      }),

    drop(isUnwanted: (notice: Notice) => boolean) {
      for (const {notice, settle} of waiting.values()) {
        if (isUnwanted(notice)) {
          waiting.delete(notice.id);
          settle.forEach(each => each(Promise.resolve()));
        }
      }
    },
  };
}
