import type {
  Geofence,
  GeofenceChange,
  GeofencePreview,
  GeofenceSettings,
  LatLng,
  Place,
} from '@child-gps-tracker/core';
import {api, QUIET} from './api';

type OfTracker = {trackerId: string; settings: GeofenceSettings};

export const geofenceApi = api.injectEndpoints({
  endpoints: ({query, mutation}) => ({
    addGeofence: mutation<Geofence, OfTracker>({
      query: ({trackerId, settings}) => ({
        url: `/trackers/${trackerId}/geofences`,
        method: 'POST',
        data: settings,
      }),
    }),
    changeGeofence: mutation<Geofence, GeofenceChange & {id: string}>({
      query: ({id, ...data}) => ({
        url: `/geofences/${id}`,
        method: 'PATCH',
        data,
      }),
    }),
    deleteGeofence: mutation<null, {id: string; trackerId: string}>({
      query: ({id}) => ({url: `/geofences/${id}`, method: 'DELETE'}),
    }),
    preview: query<GeofencePreview, OfTracker>({
      query: ({trackerId, settings}) => ({
        url: `/trackers/${trackerId}/geofences/preview`,
        method: 'POST',
        data: settings,
      }),
      extraOptions: QUIET,
    }),
    search: query<Place[], Partial<LatLng> & {q: string}>({
      query: params => ({url: '/geo/search', params}),
      extraOptions: QUIET,
    }),
    address: query<{label: string}, LatLng>({
      query: params => ({url: '/geo/reverse', params}),
      extraOptions: QUIET,
    }),
  }),
});
