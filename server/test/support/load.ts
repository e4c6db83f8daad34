import {expect} from 'vitest';
import {INGEST_KEY, north} from './client';

const STEP_MS = 10;

/**
 * Trackers that each cross a geofence with every point, and post as fast as
 * they are answered. `run` goes on until its server stops answering, or `stop`.
 */
export async function prepareLoad(parent, trackerCount = 8) {
  const start = Date.now() - 60_000;
  const trackers = [];
  while (trackers.length < trackerCount) {
    const tracker = await parent.addTracker();
    await tracker.addGeofence();
    trackers.push({...tracker, answered: []});
  }
  let stopped = false;

  async function keepPosting(server, {deviceId, answered}) {
    while (!stopped) {
      // As a tracker cloud would, it repeats a point that was not answered.
      const i = answered.length;
      const recordedAt = new Date(start + i * STEP_MS).toISOString();
      const point = {deviceId, ...north(i % 2 ? 2000 : 0), recordedAt};
      const answer = await server
        .call('POST', '/ingest', INGEST_KEY, point)
        .catch(() => null);
      if (answer?.status !== 200) {
        return answer?.status ?? 'gone';
      }
      answered.push(recordedAt);
    }
    return 'stopped';
  }

  return {
    /** Deals the trackers out among the servers. Gives the reason each one ended. */
    run(...servers) {
      stopped = false;
      return Promise.all(
        trackers.map((each, i) =>
          keepPosting(servers[i % servers.length], each),
        ),
      );
    },
    stop: () => (stopped = true),
    /** Waits until every tracker has had this many more points answered. */
    async progress(count) {
      const counts = () => trackers.map(({answered}) => answered.length);
      const before = counts();
      await expect
        .poll(() => counts().every((now, i) => now >= before[i] + count))
        .toBe(true);
    },
    /** Every answered point is stored, and each stored one has exactly its alert. */
    async expectNothingLost(server) {
      const get = path => server.must('GET', path, parent.token);
      for (const {id, answered} of trackers) {
        const stored = (await get(`/trackers/${id}/positions`)).map(
          ({recordedAt}) => recordedAt,
        );
        expect(stored.slice(0, answered.length)).toEqual(answered);
        const alerts = [];
        for (let page = []; page.length > 0 || alerts.length === 0;) {
          const before = page.length ? `&before=${page.at(-1).id}` : '';
          page = await get(`/alerts?trackerId=${id}&limit=1000${before}`);
          expect(alerts.push(...page)).toBeGreaterThan(0);
        }
        expect(alerts.map(({occurredAt}) => occurredAt).reverse()).toEqual(
          stored.slice(1),
        );
      }
    },
  };
}
