import {createApi} from '@reduxjs/toolkit/query/react';
import {request} from './request';

/** Each topic adds its endpoints. Trackers and alerts land in slices of their own. */
export const api = createApi({
  baseQuery: request,
  tagTypes: ['Sharing'],
  // Positions and addresses are not kept once their screen has closed.
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export const QUIET = {quiet: true};
