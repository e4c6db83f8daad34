import type {Alert} from '@child-gps-tracker/core';
import {api} from './api';

export const INBOX_PAGE = 100;
export const CHANGES_PAGE = 1000;

const alerts = (params: object) => ({url: '/alerts', params});

export const alertApi = api.injectEndpoints({
  endpoints: ({query, mutation}) => ({
    inboxPage: query<Alert[], {before?: string}>({
      query: ({before}) => alerts({before, limit: INBOX_PAGE}),
    }),
    pinnedAlerts: query<Alert[], void>({
      query: () => alerts({pinned: true, limit: CHANGES_PAGE}),
    }),
    changedAlerts: query<Alert[], number>({
      query: changedAfter => alerts({changedAfter, limit: CHANGES_PAGE}),
    }),
    acknowledge: mutation<Alert, string>({
      query: id => ({url: `/alerts/${id}/ack`, method: 'POST'}),
    }),
    sendTestAlert: mutation<{id: string}, void>({
      query: () => ({url: '/alerts/test', method: 'POST'}),
    }),
  }),
});
