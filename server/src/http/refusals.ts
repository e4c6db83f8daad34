import {ERROR_STATUS, type ErrorBody} from '@child-gps-tracker/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import * as v from 'valibot';
import {isOutage} from '../database/connect';
import {ApiError, badInput} from '../errors';
import {logFault} from '../log';
import {MAX_BODY_BYTES} from './input';

function toRefusal(error: unknown, route: string): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (v.isValiError(error)) {
    const [issue] = error.issues;
    return badInput(v.getDotPath(issue) ?? 'body', issue.message);
  }
  const {statusCode = 500, message} = error as FastifyError;
  if (statusCode === 413) {
    return new ApiError(
      'too_large',
      `The body is larger than ${MAX_BODY_BYTES} bytes.`,
    );
  }
  if (statusCode === 415) {
    return new ApiError(
      'unsupported_type',
      'Content-Type must be application/json.',
    );
  }
  if (statusCode < 500) {
    return new ApiError('bad_input', message);
  }
  logFault(route, error);
  return isOutage(error)
    ? new ApiError(
        'unavailable',
        'The database is not available. Try again shortly.',
      )
    : new ApiError('internal', 'The server failed. The cause is in its log.');
}

/** Answers any failure as `{code, message}`. */
export function refuse(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  // The route's pattern, since the real URL may hold a code or coordinates.
  const {code, message, field} = toRefusal(
    error,
    `${request.method} ${request.routeOptions.url}`,
  );
  if (code === 'unavailable') {
    reply.header('retry-after', 1);
  }
  reply
    .code(ERROR_STATUS[code])
    .send({code, message, field} satisfies ErrorBody);
}
