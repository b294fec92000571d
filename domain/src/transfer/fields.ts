import { DOG_LABELS } from '../dogs/labels.ts';
import type { Language } from '../language.ts';
import { PEDIGREE_LABELS } from '../pedigree/labels.ts';

/** In the order of the exported dogs file. */
export const IMPORT_FIELDS = [
  'name',
  'sex',
  'breed',
  'birthDate',
  'specialty',
  'studbookNo',
  'chip',
  'tattoo',
  'sire',
  'dam',
  'status',
  'restingUntil',
  'reference',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const REQUIRED_FIELDS = ['name', 'sex'] as const;

export const PARENT_FIELDS = ['sire', 'dam'] as const;
export type ParentField = (typeof PARENT_FIELDS)[number];

/** The field of each column, or null for a column that is not imported. */
export type ColumnFields = (ImportField | null)[];

const REFERENCE_LABELS = { en: 'Namesake number', fr: 'N° d’homonyme' };

export function getFieldLabel(field: ImportField, language: Language): string {
  if (field === 'sire') return PEDIGREE_LABELS[language].slots.slot1;
  if (field === 'dam') return PEDIGREE_LABELS[language].slots.slot2;
  if (field === 'reference') return REFERENCE_LABELS[language];
  return DOG_LABELS[language].fields[field];
}
