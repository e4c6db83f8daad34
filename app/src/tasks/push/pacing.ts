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
  let isBusy = false;

  async function work() {
    const all = [...waiting.values()];
    const next = all.find(({notice}) => notice.sound === 'sos') ?? all[0];
    isBusy = next !== undefined;
    if (next) {
      waiting.delete(next.notice.id);
      const shown = display(next.notice);
      next.settle.forEach(settle => settle(shown));
      await shown.catch(() => {});
      setTimeout(work, GAP_MS);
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
        if (!isBusy) {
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
