import {appState} from '../../../test/native/appState';
import {netInfo} from '../../../test/native/netInfo';
import {notifications, soundsFor} from '../../../test/native/notifications';
import {kill, launch, launchSignedIn, pass} from '../../../test/phone';
import {SOS} from '../../../test/samples';
import {eventText, Server} from '../../../test/server';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const STEPS = 150;
const PAUSES_MS = [0, 10, 30, 300, 2000, 20_000, 110_000];

/** Lehmer's generator, so that a failing seed can be run again. */
function seeded(seed) {
  let state = seed * 7919;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

test.each(SEEDS)(
  'every alert is shown once, however the connection breaks: seed %d',
  async seed => {
    const random = seeded(seed);
    const pick = all => all[Math.floor(random() * all.length)];
    jest.spyOn(Math, 'random').mockImplementation(seeded(seed + 100));
    const server = new Server();
    let {store} = await launchSignedIn();

    const raisedQuiet = new Set();
    // A geofence each, since crossings of one geofence share a notification.
    const cross = change =>
      server.raise({geofenceId: `g${server.revision}`, ...change});
    const changeOne = (isWanted, change) => {
      const alert = pick(server.alerts.filter(isWanted));
      return alert && change(alert);
    };
    const news = [
      () => cross(),
      () => raisedQuiet.add(cross({rungAt: null}).id),
      () => raisedQuiet.add(cross({rungAt: null}).id),
      () => server.raise(SOS),
      () =>
        changeOne(
          ({rungAt}) => rungAt === null,
          alert => server.ring(alert),
        ),
      () =>
        changeOne(
          ({type, acknowledgedAt}) => type === 'sos' && !acknowledgedAt,
          alert => server.acknowledge(alert),
        ),
    ];
    const trouble = [
      () => server.cut(),
      () => server.stall(),
      () => server.streams.forEach(stream => stream.end()),
      () => {
        server.streams.forEach(stream =>
          stream.write(eventText('alert', {id: 'half'}).slice(0, 25)),
        );
        server.cut();
      },
      () => server.breakStream(pick(['refuse', 'hang', [502, 'Bad Gateway']])),
      () => {
        server.fault = () => pick(['refuse', 'hang', null]);
        server.cut();
      },
      () => server.mend(),
      () => server.mend(),
      () => (server.latencyMs = pick([5, 200, 4000])),
      () => netInfo.become(pick(['wifi', 'cellular', 'none'])),
      () => appState.become(pick(['active', 'background'])),
      async () => {
        await kill();
        pick(news)();
        ({store} = launch());
      },
    ];

    for (let step = 0; step < STEPS; step++) {
      await pick(random() < 0.55 ? news : trouble)();
      await pass(pick(PAUSES_MS));
    }
    server.mend();
    await pass(240_000);

    const allowedFor = ({id, type, rungAt, acknowledgedAt}) => {
      if (type === 'sos') {
        return acknowledgedAt
          ? ['sos quiet', 'ringing', 'ringing quiet']
          : ['sos'];
      }
      if (rungAt === null) {
        return ['quiet'];
      }
      return raisedQuiet.has(id) ? ['quiet ringing', 'ringing'] : ['ringing'];
    };
    const wrong = server.alerts
      .map(alert => ({alert, heard: soundsFor(alert).join(' ')}))
      .filter(({alert, heard}) => !allowedFor(alert).includes(heard));
    expect(wrong).toEqual([]);
    expect(notifications.history.length).toBeGreaterThan(STEPS / 4);
    expect(store.getState().delivery.cursor).toBe(server.revision);
    expect(store.getState().alerts.entities).toEqual(
      Object.fromEntries(server.alerts.map(alert => [alert.id, alert])),
    );
  },
);
