import type {ErrorCode} from '@child-gps-tracker/core';

/** A refusal whose message is meant for the caller of the API. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** The same answer for what is missing and for what is someone else's. */
export const notFound = (what: string) =>
  new ApiError('not_found', `No such ${what}.`);

export const badInput = (field: string, problem: string) =>
  new ApiError('bad_input', `${field} ${problem}.`, field);

/** A fault that whoever runs the command can mend; shown without a stack. */
export class CommandError extends Error {}
