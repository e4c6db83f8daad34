import swagger from '@fastify/swagger';
import {toJsonSchema} from '@valibot/to-json-schema';
import type {FastifyInstance, FastifySchema} from 'fastify';
import type * as v from 'valibot';
import {VERSION} from '../version';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a route that reads its own body. */
    describedBody?: v.GenericSchema;
  }
}

const ERROR_RESPONSE = {
  description: 'A refusal',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: {type: 'string'},
    message: {type: 'string'},
    field: {type: 'string'},
  },
};

function describe(schema: FastifySchema): FastifySchema {
  const inputs = (['params', 'querystring', 'body'] as const).flatMap(part => {
    const input = schema[part] as v.GenericSchema | undefined;
    return input
      ? [[part, toJsonSchema(input, {typeMode: 'input', errorMode: 'ignore'})]]
      : [];
  });
  return {
    ...schema,
    ...Object.fromEntries(inputs),
    response: {'2xx': {description: 'Done'}, default: ERROR_RESPONSE},
  };
}

/** Describes the routes from the schemas that check their input. */
export const describeApi = (app: FastifyInstance) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Child GPS Tracker', version: VERSION},
      components: {
        securitySchemes: {
          session: {type: 'http', scheme: 'bearer'},
          ingestKey: {type: 'http', scheme: 'bearer'},
        },
      },
      security: [{session: []}],
    },
    transform: ({schema, url, route}) => ({
      url,
      schema: describe({body: route.config?.describedBody, ...schema}),
    }),
  });
