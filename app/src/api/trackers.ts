import type {
  AlertSetting,
  AlertSettingChange,
  Position,
  Tracker,
  TrackerChange,
  TrackerClaim,
} from '@child-gps-tracker/core';
import {api} from './api';

export type RoutePoint = Pick<Position, 'lat' | 'lng' | 'speedKmh'> & {
  at: number;
};

export const trackerApi = api.injectEndpoints({
  endpoints: ({query, mutation}) => ({
    trackers: query<{trackers: Tracker[]; askedAt: number}, void>({
      query: () => ({url: '/trackers'}),
      transformResponse: (trackers: Tracker[], meta) => ({
        trackers,
        askedAt: meta?.startedAt ?? 0,
      }),
    }),
    claimTracker: mutation<Tracker, TrackerClaim>({
      query: data => ({url: '/trackers', method: 'POST', data}),
    }),
    changeTracker: mutation<Tracker, TrackerChange & {id: string}>({
      query: ({id, ...data}) => ({
        url: `/trackers/${id}`,
        method: 'PATCH',
        data,
      }),
    }),
    removeTracker: mutation<null, string>({
      query: id => ({url: `/trackers/${id}`, method: 'DELETE'}),
    }),
    route: query<RoutePoint[], {id: string; from: number; to: number}>({
      query: ({id, ...params}) => ({url: `/trackers/${id}/positions`, params}),
      // Frozen and unshared, so that the store does not walk thousands of points.
      transformResponse: (positions: Position[]) =>
        Object.freeze(
          positions.map(({lat, lng, speedKmh, recordedAt}) => ({
            lat,
            lng,
            speedKmh,
            at: Date.parse(recordedAt),
          })),
        ) as RoutePoint[],
      structuralSharing: false,
    }),
    alertSetting: query<AlertSetting, string>({
      query: id => ({url: `/trackers/${id}/alert-settings`}),
    }),
    saveAlertSetting: mutation<AlertSetting, AlertSettingChange & {id: string}>(
      {
        query: ({id, ...data}) => ({
          url: `/trackers/${id}/alert-settings`,
          method: 'PUT',
          data,
        }),
      },
    ),
  }),
});
