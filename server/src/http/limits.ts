import {HOUR_MS, MINUTE_MS} from '@child-gps-tracker/core';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {ApiError} from '../errors';
import type {Settings} from '../settings';
import type {Api} from './api';

type Key = (request: FastifyRequest) => string;

const email: Key = request => (request.body as {email: string}).email;
const user: Key = request => request.session.userId;

/** Without a key, a limit counts by the client's address. Ingest has none. */
const LIMITS = {
  signUp: {max: 10, timeWindow: HOUR_MS},
  signInByAddress: {max: 10, timeWindow: 15 * MINUTE_MS},
  // Higher than the limit by address, so that one stranger cannot lock a parent out.
  signInByEmail: {max: 50, timeWindow: 15 * MINUTE_MS, keyGenerator: email},
  password: {max: 10, timeWindow: 15 * MINUTE_MS, keyGenerator: user},
  claim: {max: 30, timeWindow: HOUR_MS, keyGenerator: user},
  redeemByUser: {max: 10, timeWindow: HOUR_MS, keyGenerator: user},
  redeemByAddress: {max: 30, timeWindow: HOUR_MS},
  preview: {max: 120, timeWindow: MINUTE_MS, keyGenerator: user},
  search: {max: 300, timeWindow: MINUTE_MS, keyGenerator: user},
};

/** Counts one try, or refuses it. Gives a way to take back a try that succeeded. */
export type Limiter = (
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<{refund: () => Promise<unknown>}>;

export function createLimiter(
  app: Api,
  settings: Settings,
  ...names: (keyof typeof LIMITS)[]
): Limiter {
  const counters = settings.rateLimit
    ? names.map(name => app.createRateLimit(LIMITS[name]))
    : [];
  return async (request, reply) => {
    for (const count of counters) {
      const limit = await count(request);
      if (!limit.isAllowed && limit.isExceeded) {
        reply.header('retry-after', limit.ttlInSeconds);
        throw new ApiError(
          'too_many_tries',
          `Too many tries. Try again in ${Math.ceil(limit.ttlInSeconds / 60)} min.`,
        );
      }
    }
    return {
      refund: () =>
        Promise.all(counters.map(count => count(request, {refund: true}))),
    };
  };
}
