import {isPinned} from '@child-gps-tracker/core';
import {networking} from './native/networking';
import {aConfig, anAlert, aTracker, aUser, iso} from './samples';

const HEARTBEAT_MS = 45_000;
const STREAM = '/trackers/stream';
const TOKEN = 'token-1';

export const eventText = (name, data) =>
  `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

/** The server's side of the routes that the app calls by itself, with ways to break them. */
export class Server {
  trackers = [aTracker()];
  alerts = [];
  revision = 0;
  latencyMs = 20;
  isSessionValid = true;
  requests = [];
  /** Gives `refuse`, `hang` or `[status, text]` for a request that is to go wrong. */
  fault = () => null;
  openStreams = [];

  constructor() {
    networking.serve = exchange => {
      this.requests.push(exchange);
      setTimeout(() => this.take(exchange), this.latencyMs);
    };
  }

  get streams() {
    return this.openStreams.filter(each => each.isOpen());
  }

  requestsFor(path) {
    return this.requests.filter(({url}) => url.pathname === path);
  }

  breakStream(fault) {
    this.fault = ({url}) => (url.pathname === STREAM ? fault : null);
    this.cut();
  }

  mend() {
    this.fault = () => null;
  }

  cut() {
    this.streams.forEach(stream => stream.end('Connection reset'));
  }

  /** Open streams go silent for good, as when a router forgets them. */
  stall() {
    this.openStreams = [];
  }

  send(name, data) {
    this.streams.forEach(stream => stream.write(eventText(name, data)));
  }

  raise(change) {
    return this.publish(anAlert(this.revision + 1, change));
  }

  ring({id}) {
    return this.publish({...this.alertWith(id), rungAt: iso()});
  }

  acknowledge({id}) {
    return this.publish({
      ...this.alertWith(id),
      acknowledgedBy: 'user-2',
      acknowledgedByName: 'Viewer',
      acknowledgedAt: iso(),
    });
  }

  alertWith(id) {
    return this.alerts.find(each => each.id === id);
  }

  publish(changed) {
    const alert = {...changed, revision: ++this.revision};
    this.alerts = [...this.alerts.filter(({id}) => id !== alert.id), alert];
    this.send('alert', alert);
    return alert;
  }

  changedAfter(cursor) {
    return this.alerts.filter(({revision}) => revision > cursor);
  }

  take(exchange) {
    const fault = this.fault(exchange);
    const {pathname} = exchange.url;
    const isAllowed =
      pathname === '/auth/signin' ||
      (this.isSessionValid &&
        exchange.headers.authorization === `Bearer ${TOKEN}`);
    if (fault === 'refuse') {
      exchange.end('Failed to connect');
    } else if (Array.isArray(fault)) {
      exchange.answer(...fault);
    } else if (fault === 'hang' || !exchange.isOpen()) {
      return;
    } else if (!isAllowed) {
      exchange.answer(401, '{"code":"unauthorized","message":"Sign in."}');
    } else if (pathname === '/auth/signout') {
      exchange.answer(204, '');
    } else if (pathname === STREAM) {
      this.openStream(exchange);
    } else {
      // Read now and delivered later, so that an answer can be out of date.
      const text = JSON.stringify(this.bodyFor(exchange));
      setTimeout(() => exchange.answer(200, text), this.latencyMs);
    }
  }

  openStream(stream) {
    const asked = Number(stream.headers['last-event-id'] ?? Infinity);
    const cursor = Math.min(asked, this.revision);
    this.openStreams = [...this.streams, stream];
    stream.begin(200);
    stream.write(eventText('ready', {cursor, serverTime: iso()}));
    for (const alert of this.changedAfter(cursor)) {
      stream.write(eventText('alert', alert));
    }
    const beating = setInterval(
      () =>
        this.streams.includes(stream)
          ? stream.write(eventText('heartbeat', {serverTime: iso()}))
          : clearInterval(beating),
      HEARTBEAT_MS,
    );
  }

  alertsFor(query) {
    if (query.has('changedAfter')) {
      return this.changedAfter(Number(query.get('changedAfter')));
    }
    const before = this.alertWith(query.get('before'))?.sequence ?? Infinity;
    return this.alerts
      .filter(alert => !query.has('pinned') || isPinned(alert))
      .filter(({sequence}) => sequence < before)
      .sort((a, b) => b.sequence - a.sequence);
  }

  bodyFor({method, url: {pathname, searchParams}}) {
    const parts = pathname.split('/');
    const routes = {
      signin: () => ({token: TOKEN, user: aUser()}),
      me: aUser,
      config: aConfig,
      trackers: () => this.trackers,
      alerts: () =>
        this.alertsFor(searchParams).slice(0, searchParams.get('limit')),
      ack: () => this.acknowledge({id: parts[2]}),
      reverse: () => ({label: 'School Street 1'}),
      positions: () => [
        {lat: 52.5, lng: 13.4, speedKmh: 3, recordedAt: iso()},
        {lat: 52.6, lng: 13.4, speedKmh: 4, recordedAt: iso()},
      ],
      'alert-settings': () => ({
        trackerId: parts[2],
        speedEnabled: true,
        speedLimitKmh: 80,
        batteryEnabled: true,
        batteryThreshold: 20,
        speedArmed: true,
        batteryArmed: true,
      }),
      preview: () => ({
        positionCount: 0,
        alertCount: 0,
        ringCount: 0,
        alerts: [],
      }),
      members: () => [],
      invites: () =>
        method === 'POST' ? {code: 'ABCD2345', expiresAt: iso()} : [],
      search: () => [],
    };
    return routes[parts[parts.length - 1]]();
  }
}
