import { formatChip } from '@kennel/domain/dogs/chip';
import { DOG_LABELS } from '@kennel/domain/dogs/labels';
import type { Language } from '@kennel/domain/language';
import type { PrintOptions } from '@kennel/domain/seasons/schemas';
import type { LabelledValue } from './pdf/format.ts';

export interface Identifiers {
  chip: string | null;
  tattoo: string | null;
}

/** The value of each identifier is null unless `options` ask for it. */
export function listPrintedIdentifiers(
  language: Language,
  { chip, tattoo }: Identifiers,
  options: PrintOptions,
): LabelledValue[] {
  const { fields } = DOG_LABELS[language];
  return [
    [fields.chip, options.chip && chip ? formatChip(chip) : null],
    [fields.tattoo, options.tattoo ? tattoo : null],
  ];
}
