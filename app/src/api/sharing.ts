import type {Invite, Tracker, TrackerMember} from '@child-gps-tracker/core';
import {api} from './api';

const tags = ['Sharing' as const];

export const sharingApi = api.injectEndpoints({
  endpoints: ({query, mutation}) => ({
    members: query<TrackerMember[], string>({
      query: id => ({url: `/trackers/${id}/members`}),
      providesTags: tags,
    }),
    invites: query<Invite[], string>({
      query: id => ({url: `/trackers/${id}/invites`}),
      providesTags: tags,
    }),
    invite: mutation<Invite, string>({
      query: id => ({url: `/trackers/${id}/invites`, method: 'POST'}),
      invalidatesTags: tags,
    }),
    revokeInvite: mutation<null, string>({
      query: code => ({url: `/invites/${code}`, method: 'DELETE'}),
      invalidatesTags: tags,
    }),
    revokeViewer: mutation<null, {trackerId: string; userId: string}>({
      query: ({trackerId, userId}) => ({
        url: `/trackers/${trackerId}/members/${userId}`,
        method: 'DELETE',
      }),
      invalidatesTags: tags,
    }),
    redeem: mutation<Tracker, string>({
      query: code => ({url: `/invites/${code}/redeem`, method: 'POST'}),
    }),
  }),
});
