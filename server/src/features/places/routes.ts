import { pageQuerySchema } from '@kennel/domain/paging';
import { placeQuerySchema, savedPlaceInputSchema } from '@kennel/domain/places/schemas';
import { Hono } from 'hono';
import type { ApiEnv } from '../../http/api-env.ts';
import { documentRoute, validateId, validateRequest } from '../../http/validate.ts';
import { deleteSavedPlace, listSavedPlaces, savePlace } from './saved-places.ts';
import { searchPlaces } from './search.ts';

export const placeRoutes = new Hono<ApiEnv>()
  .get(
    '/places',
    documentRoute("Search the user's places and the communes"),
    validateRequest('query', placeQuerySchema),
    async (c) => c.json(await searchPlaces(c.var.caller, c.req.valid('query'))),
  )
  .get(
    '/saved-places',
    documentRoute('List saved places'),
    validateRequest('query', pageQuerySchema),
    async (c) => c.json(await listSavedPlaces(c.var.caller, c.req.valid('query'))),
  )
  .put(
    '/saved-places/:id',
    documentRoute('Create or change a saved place'),
    validateId,
    validateRequest('json', savedPlaceInputSchema),
    async (c) =>
      c.json(await savePlace(c.var.caller, c.req.valid('param').id, c.req.valid('json'))),
  )
  .delete('/saved-places/:id', documentRoute('Delete a saved place'), validateId, async (c) => {
    await deleteSavedPlace(c.var.caller, c.req.valid('param').id);
    return c.body(null, 204);
  });
