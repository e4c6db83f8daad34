import type {FastifyRequest} from 'fastify';
import {asUser, type UserScope} from '../access';
import {findSession, type ActiveSession} from '../accounts/sessions';
import {ApiError} from '../errors';
import type {Services} from '../services';
import type {Api} from './api';

declare module 'fastify' {
  interface FastifyRequest {
    session: ActiveSession;
    /** Runs a transaction as the signed-in user. */
    asUser<Result>(
      work: (scope: UserScope) => Promise<Result>,
    ): Promise<Result>;
  }
}

export const bearerToken = ({headers}: FastifyRequest) =>
  /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

/** Every route added to `app` after this needs a session. */
export function requireSession(app: Api, services: Services): void {
  app.decorateRequest('session');
  app.decorateRequest('asUser', function (work) {
    return asUser(services, this.session.userId, work);
  });
  app.addHook('onRequest', async request => {
    const token = bearerToken(request);
    const session =
      token && (await findSession(services.db, token, services.clock()));
    if (!session) {
      throw new ApiError(
        'unauthorized',
        'The session is missing or has ended. Sign in.',
      );
    }
    request.session = session;
  });
}
