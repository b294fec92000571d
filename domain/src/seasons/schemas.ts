import { type } from 'arktype';
import { seasonSchema, uuidSchema } from '../fields.ts';
import { LANGUAGES } from '../language.ts';

export const seasonParamSchema = type({ season: seasonSchema });

export const dogOutingsParamSchema = type({ id: uuidSchema, season: seasonSchema });

/** Without `teamId`, the figures are the user's own. */
export const seasonQuerySchema = type({ '+': 'delete', 'teamId?': uuidSchema });

export type SeasonScope = typeof seasonParamSchema.infer & typeof seasonQuerySchema.infer;

const flagSchema = type("'true' | 'false'").pipe((text) => text === 'true');

/** Each private field is printed only when its flag is set. `language` defaults to the account's. */
export const printQuerySchema = type({
  '+': 'delete',
  'language?': type.enumerated(...LANGUAGES),
  'chip?': flagSchema,
  'tattoo?': flagSchema,
  'privateNotes?': flagSchema,
});
export type PrintQuery = typeof printQuerySchema.inferIn;
export type PrintOptions = typeof printQuerySchema.infer;

export const bookQuerySchema = printQuerySchema.merge({ '+': 'delete', 'teamId?': uuidSchema });
