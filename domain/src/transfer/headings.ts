import { LANGUAGES } from '../language.ts';
import { normalizeSearchText } from '../text.ts';
import { getFieldLabel, IMPORT_FIELDS, type ImportField } from './fields.ts';

/** Comma-separated headings that name a field, besides its labels. */
const SYNONYMS: Record<ImportField, string> = {
  name: 'noms, nom du chien, nom des chiens, chien, chiens, nom usuel, nom d’usage, dog, hound, dog name, hound name, call name',
  sex: 'gender, genre, m/f, f/m, mâle/femelle, male/female, dog/bitch',
  breed: 'races, race du chien, race ou type, type racial',
  birthDate:
    'naissance, né le, née le, date naiss, naiss, ddn, année de naissance, date of birth, birthdate, birthday, birth, born, dob, d.o.b., whelped',
  specialty: 'spécialités, speciality, gibier, voie, créance, quarry',
  studbookNo: 'l.o.f., livre des origines, stud book, registration, reg',
  chip: 'puce électronique, transpondeur, insert, identification, i-cad, icad, microchip, chip id, transponder',
  tattoo: 'tatouages, tatoo, tat',
  sire: 'nom du père, étalon, father, sire name, father name',
  dam: 'nom de la mère, lice, mother, dam name, mother name',
  status: 'état, situation',
  restingUntil: 'repos jusqu’au, rest until, resting until',
  reference: 'homonyme',
};

const FILLER_WORDS = new Set('n no nr num numero number de du des d la le of the s'.split(' '));
const BRACKETED_TEXT = /\([^()]*\)|\[[^[\]]*\]/g;

/** Reduces `N° de puce (15 chiffres)` to `puce`, and `birth_date` to `birthdate`. */
function toHeadingKey(heading: string): string {
  const text = heading
    .normalize('NFKC')
    .replace(BRACKETED_TEXT, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  const words = normalizeSearchText(text).split(' ');
  return words.filter((word) => !FILLER_WORDS.has(word)).join('');
}

const fieldsByKey = new Map(
  IMPORT_FIELDS.flatMap((field) => {
    const labels = LANGUAGES.map((language) => getFieldLabel(field, language));
    const headings = [...labels, ...SYNONYMS[field].split(',')];
    return headings.map((heading) => [toHeadingKey(heading), field] as const);
  }),
);

export function recognizeHeading(heading: string): ImportField | null {
  return fieldsByKey.get(toHeadingKey(heading)) ?? null;
}
