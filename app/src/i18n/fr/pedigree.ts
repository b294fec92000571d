import { PEDIGREE_LABELS } from '@kennel/domain/pedigree/labels';
import type { pedigree as english } from '../en/pedigree.ts';

export const pedigree: typeof english = {
  ...PEDIGREE_LABELS.fr,
  add: 'Ajouter un ancêtre',
  unknown: 'non renseigné',
  repeated: 'ancêtre répété',
  emptyHint:
    'Touchez la case de votre choix. Un chien ou un ancêtre déjà saisi apporte toutes ses origines.',
  sharedEmptyTitle: 'Pas encore de pedigree',
  sharedEmptyMessage: 'Il apparaîtra ici quand son propriétaire l’aura saisi.',
  generationsKnown_one: '{{count}} génération connue',
  generationsKnown_other: '{{count}} générations connues',
  generationsComplete_zero: 'aucune complète',
  generationsComplete_one: '{{count}}\u00a0complète',
  generationsComplete_other: '{{count}}\u00a0complètes',
  commonAncestors: 'Des deux côtés :',
  actions: {
    openDog: 'Ouvrir sa fiche',
    openPedigree: 'Ouvrir son pedigree',
    edit: 'Corriger le nom ou le n° LOF',
    replace: 'Remplacer par un autre chien',
    remove: 'Retirer de cette case',
    removeTitle: 'Retirer {{name}} de cette case ?',
    removeMessage: 'Ce chien et ses origines sont conservés : vous pourrez le choisir à nouveau.',
  },
  picker: {
    search: 'Nom ou n° LOF',
    newName: 'Nouveau nom',
    addName: 'Ajouter « {{name}} »',
    ownDog: 'Ma meute',
    parentOf: { m: 'A produit {{name}}', f: 'A produit {{name}}' },
    noneKnown: { m: 'Aucun mâle à proposer', f: 'Aucune femelle à proposer' },
    noMatch: 'Pas encore saisi',
    emptyMessage: 'Ajoutez son nom ci-dessous. Il sera ensuite proposé dans tous les pedigrees.',
  },
  others: {
    title_one: 'Modifier aussi un autre pedigree ?',
    title_other: 'Modifier aussi {{count, number}} autres pedigrees ?',
    message: 'Ces origines sont communes, la modification vaut donc aussi pour : {{names}}.',
    confirm: 'Tout modifier',
  },
  ancestor: {
    delete: 'Supprimer {{name}}',
    deleteTitle: 'Supprimer {{name}} ?',
    deleteMessage:
      'Ce chien sera retiré de tous les pedigrees et de toutes les saillies où il figure.',
  },
};
