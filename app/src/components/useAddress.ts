import {skipToken} from '@reduxjs/toolkit/query';
import {geofenceApi} from '../api/geofences';

/** To about 10 m, so that a tracker lying still does not ask again with every fix. */
const rounded = (degrees: number) => Math.round(degrees * 1e4) / 1e4;

/** Undefined while it is unknown. Never the address of an earlier position. */
export const useAddress = (lat?: number | null, lng?: number | null) =>
  geofenceApi.useAddressQuery(
    typeof lat === 'number' && typeof lng === 'number'
      ? {lat: rounded(lat), lng: rounded(lng)}
      : skipToken,
  ).currentData?.label;
