import { type } from 'arktype';
import {
  createNullableTextSchema,
  createRawTextSchema,
  nameSchema,
  nullableNameSchema,
} from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { rejectWith } from '../validation.ts';

const latitudeSchema = type('-90 <= number <= 90');
const longitudeSchema = type('-180 <= number <= 180');

/** The fields that locate a named place. Pair them with `hasPairedCoordinates`. */
export const locationFields = {
  'commune?': nullableNameSchema,
  'department?': createNullableTextSchema(3),
  'lat?': latitudeSchema.or('null'),
  'lon?': longitudeSchema.or('null'),
};

export function hasPairedCoordinates({
  lat,
  lon,
}: {
  lat?: number | null;
  lon?: number | null;
}): boolean {
  return typeof lat === typeof lon;
}

export const savedPlaceInputSchema = type({
  '+': 'delete',
  name: nameSchema,
  ...locationFields,
}).narrow(
  (place, context) => hasPairedCoordinates(place) || rejectWith(context, 'required', ['lon']),
);
export type SavedPlaceInput = typeof savedPlaceInputSchema.infer;

export const placeQuerySchema = type({
  '+': 'delete',
  'q?': createRawTextSchema(LIMITS.nameLength),
  'lat?': type('string.numeric.parse').to(latitudeSchema),
  'lon?': type('string.numeric.parse').to(longitudeSchema),
});
export type PlaceQuery = typeof placeQuerySchema.infer;
