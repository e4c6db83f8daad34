import {SECOND_MS, type ErrorBody} from '@child-gps-tracker/core';
import {CommandError} from '../errors';

const PATIENCE_MS = 30 * SECOND_MS;

/** The server understood, and said no. */
export class Refusal extends CommandError {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export type Call = <Answer = unknown>(
  method: string,
  path: string,
  body?: unknown,
) => Promise<Answer>;

function parseAnswer(url: string, status: number, text: string): unknown {
  try {
    return status === 204 ? null : JSON.parse(text);
  } catch {
    throw new Refusal(
      status >= 500 ? status : 0,
      `${url} answered ${status}, but not as a Child GPS Tracker server does.`,
    );
  }
}

/** Calls a server's public API, with a session token or the ingest key. */
export const clientOf =
  (url: string, secret?: string): Call =>
  async <Answer>(method: string, path: string, body?: unknown) => {
    const {ok, status, text} = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(secret && {authorization: `Bearer ${secret}`}),
      },
      body: JSON.stringify(body),
      // The secret and the positions go only where the user said.
      redirect: 'manual',
      signal: AbortSignal.timeout(PATIENCE_MS),
    })
      .then(async response => ({
        ok: response.ok,
        status: response.status,
        text: await response.text(),
      }))
      .catch((error: Error & {cause?: NodeJS.ErrnoException}) => {
        const {code, message} = error.cause ?? {message: error.message};
        throw new CommandError(
          `No server answers at ${url} (${code ?? message}). Start it, or check its address.`,
        );
      });
    const answer = parseAnswer(url, status, text);
    if (!ok) {
      const {message = ''} = (answer ?? {}) as Partial<ErrorBody>;
      throw new Refusal(status, `${url} answered ${status}: ${message}`);
    }
    return answer as Answer;
  };
