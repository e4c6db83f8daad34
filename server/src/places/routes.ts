import {field} from '@child-gps-tracker/core';
import * as v from 'valibot';
import {badInput} from '../errors';
import type {Api} from '../http/api';
import {createLimiter} from '../http/limits';
import type {Services} from '../services';
import {describePoint} from './reverse';
import {searchPlaces} from './search';

const MAX_QUERY_LENGTH = 200;

const SearchQuery = field.object({
  q: v.pipe(
    field.text,
    v.maxLength(
      MAX_QUERY_LENGTH,
      `must be at most ${MAX_QUERY_LENGTH} characters`,
    ),
  ),
  lat: v.optional(field.latitude),
  lng: v.optional(field.longitude),
});

const PointQuery = field.object({lat: field.latitude, lng: field.longitude});

function centreOf({lat, lng}: v.InferOutput<typeof SearchQuery>) {
  if (lat !== undefined && lng !== undefined) {
    return {lat, lng};
  }
  if (lat !== lng) {
    throw lat === undefined
      ? badInput('lat', 'is required with lng')
      : badInput('lng', 'is required with lat');
  }
}

export function placeRoutes(app: Api, {settings, db}: Services): void {
  const limit = createLimiter(app, settings, 'search');

  app.get(
    '/geo/search',
    {
      schema: {
        summary: 'Addresses, places and towns, best first',
        querystring: SearchQuery,
      },
    },
    async (request, reply) => {
      await limit(request, reply);
      return searchPlaces(db, request.query.q, centreOf(request.query));
    },
  );

  app.get(
    '/geo/reverse',
    {
      schema: {
        summary: 'The nearest address, or else the nearest town',
        querystring: PointQuery,
      },
    },
    async (request, reply) => {
      await limit(request, reply);
      return {label: await describePoint(db, request.query)};
    },
  );
}
