import {field, InviteCodeSchema} from '@child-gps-tracker/core';
import {IdParams, type Api} from '../http/api';
import {createLimiter} from '../http/limits';
import type {Services} from '../services';
import {
  createInvite,
  readPendingInvites,
  redeemInvite,
  revokeInvite,
  trackerOfInvite,
} from './invites';
import {readMembers, revokeViewer} from './members';

const MemberParams = field.object({id: field.uuid, userId: field.uuid});

export function sharingRoutes(app: Api, {settings, db}: Services): void {
  const limitGuesses = createLimiter(
    app,
    settings,
    'redeemByUser',
    'redeemByAddress',
  );

  app.get(
    '/trackers/:id/invites',
    {schema: {summary: 'Pending invites', params: IdParams}},
    request =>
      request.asUser(scope => readPendingInvites(scope, request.params.id)),
  );

  app.post(
    '/trackers/:id/invites',
    {schema: {summary: 'Make an invite code', params: IdParams}},
    (request, reply) => {
      reply.code(201);
      return request.asUser(scope => createInvite(scope, request.params.id));
    },
  );

  app.delete(
    '/invites/:code',
    {schema: {summary: 'Revoke an invite', params: InviteCodeSchema}},
    async (request, reply) => {
      const {code} = request.params;
      const trackerId = await trackerOfInvite(db, code);
      await request.asUser(scope => revokeInvite(scope, trackerId, code));
      reply.code(204);
    },
  );

  app.post(
    '/invites/:code/redeem',
    {schema: {summary: 'Join a tracker as a viewer', params: InviteCodeSchema}},
    async (request, reply) => {
      const {refund} = await limitGuesses(request, reply);
      const tracker = await request.asUser(scope =>
        redeemInvite(scope, request.params.code),
      );
      await refund();
      return tracker;
    },
  );

  app.get(
    '/trackers/:id/members',
    {schema: {summary: 'The owner and viewers', params: IdParams}},
    request => request.asUser(scope => readMembers(scope, request.params.id)),
  );

  app.delete(
    '/trackers/:id/members/:userId',
    {schema: {summary: 'Revoke a viewer', params: MemberParams}},
    async (request, reply) => {
      await request.asUser(scope =>
        revokeViewer(scope, request.params.id, request.params.userId),
      );
      reply.code(204);
    },
  );
}
