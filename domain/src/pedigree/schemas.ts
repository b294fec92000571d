import { type } from 'arktype';
import { dogInputSchema } from '../dogs/schemas.ts';
import { uuidSchema } from '../fields.ts';
import { rejectWith } from '../validation.ts';
import { isSlot } from './slots.ts';

// `pick` does not carry over the rule for undeclared keys.
export const ancestorInputSchema = dogInputSchema
  .pick('name', 'sex', 'studbookNo')
  .onUndeclaredKey('delete');
export type AncestorInput = typeof ancestorInputSchema.infer;

export const slotParamSchema = type({
  id: uuidSchema,
  slot: type(/^\d{1,2}$/)
    .pipe((text) => Number(text))
    .narrow((slot, context) => isSlot(slot) || rejectWith(context, 'invalid')),
});

/** Exactly one of `name`, `ancestorId` and `dogId`. `studbookNo` goes with `name`. */
export const slotInputSchema = ancestorInputSchema
  .pick('name', 'studbookNo')
  .partial()
  .merge({ 'ancestorId?': uuidSchema, 'dogId?': uuidSchema })
  .onUndeclaredKey('delete')
  .narrow(({ name, ancestorId, dogId }, context) => {
    const choiceCount = [name, ancestorId, dogId].filter(Boolean).length;
    if (choiceCount === 0) return rejectWith(context, 'required', ['name']);
    return choiceCount === 1 || rejectWith(context, 'invalid');
  });
export type SlotInput = typeof slotInputSchema.infer;

/** With `onlyFor`, an edit that changes the pedigree of any dog but that one is refused. */
export const editScopeSchema = type({ '+': 'delete', 'onlyFor?': uuidSchema });
export type EditScope = typeof editScopeSchema.infer;

/** The body of that refusal. */
export const otherPedigreesErrorSchema = type({
  code: "'changes_other_pedigrees'",
  dogNames: 'string[]',
});
