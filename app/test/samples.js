/** A Wednesday, 09:00 in the tests' zone. */
export const NOW = Date.parse('2027-01-06T08:00:00Z');
export const SERVER_URL = 'https://tracker.test';
export const MARKUP = '<img src=x onerror=alert(1)>';

export const iso = (ms = Date.now()) => new Date(ms).toISOString();

export const aUser = () => ({
  id: 'user-1',
  email: 'parent@example.org',
  displayName: 'Parent',
  units: 'kmh',
  pushId: null,
  createdAt: iso(NOW),
});

export const aConfig = () => ({
  tileUrl: 'http://127.0.0.1/{z}/{x}/{y}.png',
  attribution: 'Test tiles',
  signup: 'open',
  timeZones: ['Europe/Berlin', 'Europe/Kyiv', 'America/New_York'],
});

export const aWindow = change => ({
  weekdays: [1, 2, 3, 4, 5],
  startMinute: 480,
  endMinute: 900,
  timeZone: 'Europe/Berlin',
  expectedByMinute: null,
  ...change,
});

export const aGeofence = change => ({
  id: 'school',
  trackerId: 'tracker-1',
  name: 'School',
  centerLat: 52.5,
  centerLng: 13.4,
  radiusM: 150,
  onEnter: true,
  onExit: true,
  enabled: true,
  alwaysOn: true,
  ringEveryCrossing: false,
  pausedUntil: null,
  windows: [],
  lastState: 'inside',
  stateSince: iso(NOW),
  decidedAt: iso(NOW),
  stretches: [{from: null, until: null}],
  ...change,
});

export const aTracker = change => ({
  id: 'tracker-1',
  deviceId: '123456789012345',
  ownerId: 'user-1',
  ownerName: 'Parent',
  role: 'owner',
  childName: 'Mia',
  color: '#7B3FA0',
  lastLat: 52.5,
  lastLng: 13.4,
  lastAccuracyM: null,
  lastSpeedKmh: 0,
  lastBattery: 80,
  lastFixAt: iso(NOW),
  status: 'online',
  clockFault: null,
  geofences: [],
  revision: 1,
  createdAt: iso(NOW),
  ...change,
});

export const SOS = {type: 'sos', geofenceId: null, geofenceName: null};

/** A ringing exit, unless changed. */
export const anAlert = (sequence, change) => ({
  id: `alert-${sequence}`,
  trackerId: 'tracker-1',
  childName: 'Mia',
  type: 'geofence_exit',
  geofenceId: 'school',
  geofenceName: 'School',
  circle: null,
  absence: null,
  lat: 52.5,
  lng: 13.4,
  positionAt: iso(),
  value: null,
  occurredAt: iso(),
  rungAt: iso(),
  createdAt: iso(),
  acknowledgedBy: null,
  acknowledgedByName: null,
  acknowledgedAt: null,
  sequence,
  revision: sequence,
  ...change,
});
