import type { FieldError } from '../errors.ts';
import type { Language } from '../language.ts';
import { LIMITS } from '../limits.ts';
import { getFieldLabel, type ImportField } from './fields.ts';

const en = {
  required: '{field} is missing. Fill it in, or leave this line out if it is not a dog.',
  too_long: `{field}: {value} is too long. Use at most ${LIMITS.nameLength} characters.`,
  invalid_text: '{field}: {value} has a character that cannot be saved. Type it again.',
  invalid_sex: '{value} is not a sex. Write M or F.',
  invalid_status: '{value} is not a status. Write hunting, resting, retired, rehomed or dead.',
  invalid_date: '{value} is not a whole, valid date. Write it like 25/04/2021, or leave it empty.',
  mixed_date_order:
    '{value} has the month first, but other dates have the day first. Write them all like 25/04/2021.',
  date_in_future: 'The birth date {value} is in the future. Check the year.',
  invalid_chip: '{value} is not a chip number. Write its 15 digits.',
  chip_rounded:
    'Excel rounded the chip number to {value}. Format the column as Text and type the 15 digits again.',
  value_converted:
    '{field}: Excel changed the value to {value}. Format the column as Text and type it again.',
  formula_error: '{field}: {value} is a formula error. Replace it with the value.',
  extra_cells:
    '{value} is past the last column. Put quotation marks around any value that contains the separator.',
  duplicate_chip: 'The chip number {value} is also on line {otherLine}. Correct one of the two.',
  duplicate_dog:
    '{value} is also on line {otherLine}, with other details. Keep one line, or give each dog its own birth date or chip.',
  ambiguous_parent:
    '{field}: several dogs are named {value}. Add the birth year, studbook number or chip in brackets after the name.',
  parent_wrong_sex:
    '{field}: {value} is of the other sex. Correct it, or add the kennel name if this is another dog.',
  parent_younger:
    '{field}: {value} was born after this dog. Correct it, or add the kennel name if this is another dog.',
  pedigree_loop:
    '{field}: {value} makes a dog its own ancestor. Correct it, or add the kennel name if this is another dog.',
};

const fr: typeof en = {
  required:
    '{field} : la case est vide. Remplissez-la, ou écartez la ligne si ce n’est pas un chien.',
  too_long: `{field}\u00a0: {value} est trop long. Limitez-vous à ${LIMITS.nameLength} caractères.`,
  invalid_text: '{field} : {value} contient un caractère impossible à enregistrer. Retapez-le.',
  invalid_sex: '{value} n’est pas un sexe. Écrivez M ou F.',
  invalid_status:
    '{value} n’est pas un statut. Écrivez en activité, au repos, à la retraite, cédé ou mort.',
  invalid_date:
    '{value} n’est pas une date complète et valide. Écrivez-la comme 25/04/2021, ou laissez la case vide.',
  mixed_date_order:
    '{value} commence par le mois, et d’autres dates par le jour. Écrivez-les toutes comme 25/04/2021.',
  date_in_future: 'La date de naissance {value} est dans le futur. Vérifiez l’année.',
  invalid_chip: '{value} n’est pas un numéro de puce. Écrivez ses 15 chiffres.',
  chip_rounded:
    'Excel a arrondi le numéro de puce en {value}. Mettez la colonne au format Texte et retapez les 15 chiffres.',
  value_converted:
    '{field} : Excel a transformé la valeur en {value}. Mettez la colonne au format Texte et retapez-la.',
  formula_error: '{field} : {value} est une erreur de formule. Remplacez-la par la valeur.',
  extra_cells:
    '{value} dépasse la dernière colonne. Mettez entre guillemets toute valeur qui contient le séparateur.',
  duplicate_chip: 'La puce {value} figure aussi ligne {otherLine}. Corrigez l’une des deux.',
  duplicate_dog:
    '{value} figure aussi ligne {otherLine}, avec d’autres détails. Gardez une ligne, ou donnez à chaque chien sa date de naissance ou sa puce.',
  ambiguous_parent:
    '{field} : plusieurs chiens s’appellent {value}. Ajoutez après le nom, entre parenthèses, l’année de naissance, le n° LOF ou la puce.',
  parent_wrong_sex:
    '{field} : {value} est de l’autre sexe. Corrigez, ou ajoutez l’affixe s’il s’agit d’un autre chien.',
  parent_younger:
    '{field} : {value} est plus jeune que ce chien. Corrigez, ou ajoutez l’affixe s’il s’agit d’un autre chien.',
  pedigree_loop:
    '{field} : avec {value}, un chien serait son propre ancêtre. Corrigez, ou ajoutez l’affixe s’il s’agit d’un autre chien.',
};

const TEXTS = {
  en: { messages: en, line: 'Line', quotes: ['“', '”'] },
  fr: { messages: fr, line: 'Ligne', quotes: ['«\u00a0', '\u00a0»'] },
};

export type RowErrorCode = keyof typeof en;

export interface RowError {
  code: RowErrorCode;
  field: ImportField | null;
  /** The text of the cell. */
  value: string | null;
  otherLine?: number;
}

export function toRowErrorCode({ code }: FieldError): RowErrorCode {
  const hasOwnMessage = code === 'required' || code === 'too_long' || code === 'invalid_chip';
  return hasOwnMessage ? code : 'invalid_text';
}

/** Names the line, the value and the fix. */
export function formatRowError(error: RowError, line: number, language: Language): string {
  const texts = TEXTS[language];
  const [openingQuote, closingQuote] = texts.quotes;
  const variables: Record<string, unknown> = {
    field: error.field && getFieldLabel(error.field, language),
    value: `${openingQuote}${error.value}${closingQuote}`,
    otherLine: error.otherLine,
  };
  const template = texts.messages[error.code];
  const message = template.replace(/\{(\w+)\}/g, (_match, name: string) => String(variables[name]));
  return `${texts.line} ${line}. ${message}`;
}
