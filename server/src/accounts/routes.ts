import {
  AccountChangeSchema,
  AccountDeletionSchema,
  SignInSchema,
  SignUpSchema,
} from '@child-gps-tracker/core';
import {ApiError} from '../errors';
import type {Api} from '../http/api';
import {createLimiter} from '../http/limits';
import type {Services} from '../services';
import {
  changeAccount,
  confirmPassword,
  deleteAccount,
  readUser,
  signIn,
  signUp,
} from './accounts';
import {endSession} from './sessions';

export function signInRoutes(app: Api, services: Services): void {
  const {settings} = services;
  const limitSignUps = createLimiter(app, settings, 'signUp');
  const limitSignIns = createLimiter(
    app,
    settings,
    'signInByAddress',
    'signInByEmail',
  );

  app.post(
    '/auth/signup',
    {
      schema: {
        summary: 'Make an account and a session',
        body: SignUpSchema,
        security: [],
      },
    },
    async (request, reply) => {
      if (settings.signup === 'closed') {
        throw new ApiError(
          'signup_closed',
          'This server takes no new accounts.',
        );
      }
      await limitSignUps(request, reply);
      reply.code(201);
      return signUp(services, request.body);
    },
  );

  app.post(
    '/auth/signin',
    {schema: {summary: 'Start a session', body: SignInSchema, security: []}},
    async (request, reply) => {
      const {refund} = await limitSignIns(request, reply);
      const session = await signIn(services, request.body);
      await refund();
      return session;
    },
  );
}

export function accountRoutes(app: Api, services: Services): void {
  const limitGuesses = createLimiter(app, services.settings, 'password');

  app.post(
    '/auth/signout',
    {schema: {summary: 'End this session'}},
    async (request, reply) => {
      await endSession(services.db, request.session.id);
      reply.code(204);
    },
  );

  app.get('/me', {schema: {summary: 'The signed-in user'}}, request =>
    readUser(services.db, request.session.userId),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change the name, units or password',
        body: AccountChangeSchema,
      },
    },
    async (request, reply) => {
      const {session, body} = request;
      if (body.currentPassword !== undefined) {
        const {refund} = await limitGuesses(request, reply);
        await confirmPassword(
          services,
          session.userId,
          'currentPassword',
          body.currentPassword,
        );
        await refund();
      }
      return changeAccount(services, session, body);
    },
  );

  app.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account and its trackers',
        body: AccountDeletionSchema,
      },
    },
    async (request, reply) => {
      const {userId} = request.session;
      await limitGuesses(request, reply);
      await confirmPassword(
        services,
        userId,
        'password',
        request.body.password,
      );
      await deleteAccount(services, userId);
      reply.code(204);
    },
  );
}
