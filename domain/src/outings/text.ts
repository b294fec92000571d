import type { Language } from '../language.ts';
import { capitalizeFirstLetter } from '../text.ts';
import { isKnownSpecies, type KnownSpecies } from './game.ts';
import { OUTING_LABELS } from './labels.ts';
import type { BagItem } from './schemas.ts';
import type { OutingDogView, OutingSummary } from './views.ts';

export interface OutingText {
  /** "Wild boar at Les Vans" */
  getTitle: (outing: Pick<OutingSummary, 'game' | 'kind' | 'placeName'>) => string;
  /** "Formal hunt · Rallye du Tanargue", without what the title says. Empty for a plain hunt. */
  formatKind: (outing: Pick<OutingSummary, 'game' | 'kind' | 'huntName'>) => string;
  getSpeciesLabel: (species: string) => string;
  /** The noun that follows `count`: "hares". */
  getSpeciesNoun: (item: BagItem) => string;
  /** The dog's name, or "former dog" and the like. */
  getDogLabel: (dog: Pick<OutingDogView, 'display' | 'name'>) => string;
  /** "1 wild boar, 2 hares" */
  formatBag: (bag: readonly BagItem[]) => string;
  /** "08:30 – 13:00" */
  formatTimes: (outing: Pick<OutingSummary, 'start' | 'end'>) => string | null;
}

interface Vocabulary {
  species: Record<KnownSpecies, [singular: string, plural: string]>;
  isSingular: (count: number) => boolean;
  unnamedDogs: Record<Exclude<OutingDogView['display'], 'named'>, string>;
  placeSeparator: string;
  from: string;
  until: string;
}

const VOCABULARIES: Record<Language, Vocabulary> = {
  en: {
    species: {
      wild_boar: ['wild boar', 'wild boar'],
      roe_deer: ['roe deer', 'roe deer'],
      hare: ['hare', 'hares'],
      fox: ['fox', 'foxes'],
      red_deer: ['red deer', 'red deer'],
      rabbit: ['rabbit', 'rabbits'],
      fallow_deer: ['fallow deer', 'fallow deer'],
      badger: ['badger', 'badgers'],
      mouflon: ['mouflon', 'mouflons'],
    },
    isSingular: (count) => count === 1,
    unnamedDogs: { teammate: 'a teammate’s dog', former: 'former dog', deleted: 'deleted dog' },
    placeSeparator: 'at',
    from: 'from',
    until: 'until',
  },
  fr: {
    species: {
      wild_boar: ['sanglier', 'sangliers'],
      roe_deer: ['chevreuil', 'chevreuils'],
      hare: ['lièvre', 'lièvres'],
      fox: ['renard', 'renards'],
      red_deer: ['cerf', 'cerfs'],
      rabbit: ['lapin', 'lapins'],
      fallow_deer: ['daim', 'daims'],
      badger: ['blaireau', 'blaireaux'],
      mouflon: ['mouflon', 'mouflons'],
    },
    isSingular: (count) => count < 2,
    unnamedDogs: {
      teammate: 'chien d’un équipier',
      former: 'ancien chien',
      deleted: 'chien supprimé',
    },
    // No preposition: it would depend on the name (aux Vans, au Mans, en forêt d’Orléans).
    placeSeparator: '·',
    from: 'dès',
    until: 'jusqu’à',
  },
};

function createOutingText(language: Language): OutingText {
  const vocabulary = VOCABULARIES[language];

  function getSpeciesNoun({ species, count }: BagItem): string {
    if (!isKnownSpecies(species)) return species;
    const [singular, plural] = vocabulary.species[species];
    return vocabulary.isSingular(count) ? singular : plural;
  }

  function getSpeciesLabel(species: string): string {
    if (!isKnownSpecies(species)) return species;
    return capitalizeFirstLetter(getSpeciesNoun({ species, count: 1 }));
  }

  return {
    getSpeciesLabel,
    getSpeciesNoun,
    getTitle({ game, kind, placeName }) {
      const subject = game ? getSpeciesLabel(game) : OUTING_LABELS[language].kinds[kind];
      return placeName ? `${subject} ${vocabulary.placeSeparator} ${placeName}` : subject;
    },
    formatKind({ game, kind, huntName }) {
      const kindLabel = kind !== 'hunt' && game && OUTING_LABELS[language].kinds[kind];
      return [kindLabel, huntName].filter(Boolean).join(' · ');
    },
    getDogLabel: ({ display, name }) =>
      display === 'named' ? (name ?? '') : vocabulary.unnamedDogs[display],
    formatBag: (bag) =>
      bag
        .filter((item) => item.count > 0)
        .map((item) => `${item.count} ${getSpeciesNoun(item)}`)
        .join(', '),
    formatTimes({ start, end }) {
      if (start && end) return `${start} – ${end}`;
      if (start) return `${vocabulary.from} ${start}`;
      return end && `${vocabulary.until} ${end}`;
    },
  };
}

export const OUTING_TEXTS: Record<Language, OutingText> = {
  en: createOutingText('en'),
  fr: createOutingText('fr'),
};
