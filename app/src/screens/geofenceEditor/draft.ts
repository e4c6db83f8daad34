import {
  GeofenceSchema,
  MINUTES_PER_DAY,
  type Circle,
  type Geofence,
  type GeofenceChange,
  type GeofenceSettings,
  type Tracker,
  type WindowTimes,
} from '@child-gps-tracker/core';
import * as v from 'valibot';
import {positionOf} from '../../components/map/scene';
import {WEEKDAYS} from '../../wording/schedule';

/** A geofence being edited, which may have no centre yet. */
export type Draft = Omit<GeofenceSettings, 'centerLat' | 'centerLng'> & {
  centerLat: number | null;
  centerLng: number | null;
};

const FIRST_RADIUS_M = 150;

export const PRESETS = {
  schoolDays: {
    weekdays: [1, 2, 3, 4, 5],
    startMinute: 8 * 60,
    endMinute: 15 * 60,
  },
  weekend: {weekdays: [6, 7], startMinute: 0, endMinute: MINUTES_PER_DAY - 1},
  overnight: {weekdays: WEEKDAYS, startMinute: 21 * 60, endMinute: 7 * 60},
  allDay: {weekdays: WEEKDAYS, startMinute: 0, endMinute: MINUTES_PER_DAY - 1},
};

export const newWindow = (timeZone: string): WindowTimes => ({
  ...PRESETS.schoolDays,
  timeZone,
  expectedByMinute: null,
});

export function newDraft(tracker: Tracker): Draft {
  const position = positionOf(tracker);
  return {
    name: '',
    centerLat: position?.lat ?? null,
    centerLng: position?.lng ?? null,
    radiusM: FIRST_RADIUS_M,
    onEnter: true,
    onExit: true,
    enabled: true,
    alwaysOn: true,
    ringEveryCrossing: false,
    pausedUntil: null,
    windows: [],
  };
}

/** A pause that is over is no longer shown. */
export function draftOf(geofence: Geofence, now: number): GeofenceSettings {
  const settings = v.parse(GeofenceSchema, geofence);
  return {
    ...settings,
    pausedUntil:
      (settings.pausedUntil ?? 0) > now ? settings.pausedUntil : null,
  };
}

export const circleOf = ({
  centerLat,
  centerLng,
  radiusM,
}: Draft): Circle | null =>
  centerLat === null || centerLng === null
    ? null
    : {centerLat, centerLng, radiusM};

/** Windows are hidden while "Always" is chosen, so a half-made one must not block saving. */
const withoutHiddenFaults = (draft: Draft): Draft =>
  draft.alwaysOn &&
  !v.is(GeofenceSchema, {...draft, name: '-', centerLat: 0, centerLng: 0})
    ? {...draft, windows: []}
    : draft;

export const DraftSchema = v.pipe(
  v.custom<Draft>(() => true),
  v.transform((draft): unknown => withoutHiddenFaults(draft)),
  v.any(),
  GeofenceSchema,
);

/** Only what the owner changed, so that saving undoes nothing done elsewhere meanwhile. */
export const changeBetween = (
  before: Draft,
  after: GeofenceSettings,
): GeofenceChange =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[name as keyof Draft]),
    ),
  );
