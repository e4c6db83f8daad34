import type {FastifyInstance} from 'fastify';
import * as v from 'valibot';
import {ApiError, notFound} from '../errors';

export const MAX_BODY_BYTES = 64 * 1024;
const MAX_NESTING = 32;

const nestsDeeper = (value: unknown, levels: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 ||
    Object.values(value).some(each => nestsDeeper(each, levels - 1)));

/** Makes every body JSON, and every route's schema a valibot one. */
export function readInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, text: string, done) => {
      // Many clients name the type even on a request with nothing to send.
      if (text === '') {
        done(null, undefined);
        return;
      }
      parseJson(request, text, (error, body: unknown) => {
        const tooDeep = `The body nests deeper than ${MAX_NESTING} levels.`;
        done(
          nestsDeeper(body, MAX_NESTING)
            ? new ApiError('bad_input', tooDeep)
            : error,
          body,
        );
      });
    },
  );

  app.setValidatorCompiler<v.GenericSchema>(({schema, httpPart}) => input => {
    const read = v.safeParse(schema, input, {abortEarly: true});
    if (read.success) {
      return {value: read.output};
    }
    // An id that cannot exist is missing like any other.
    return {
      error:
        httpPart === 'params' ? notFound('id') : new v.ValiError(read.issues),
    };
  });
}
