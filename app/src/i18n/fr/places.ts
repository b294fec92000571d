import type { places as english } from '../en/places.ts';

export const places: typeof english = {
  title: 'Lieu',
  search: 'Commune, code postal ou lieu',
  searchHint: 'Saisissez une commune, ou le nom que vous donnez à un bois ou à un vallon.',
  searchUnavailable:
    'La recherche de communes est indisponible. Saisissez un nom, vous choisirez sa commune plus tard.',
  noCommune:
    'Aucune commune de ce nom. Saisissez le nom du village le plus proche, ou son code postal.',
  department: 'Département {{code}}',
  nearMe: 'Les plus proches d’abord',
  positionUnavailable: 'Votre position n’est pas disponible',
  useAsTyped: 'Garder « {{name}} » tel quel',
  useAsTypedHint: 'Sans météo ni heures du soleil',
  saveAs: 'Ajouter « {{name}} » à mes lieux',
  saveAsHint: 'Un bois ou un vallon, rattaché à une commune',
  saved: 'Mes lieux',
  add: 'Ajouter un lieu',
  edit: 'Modifier le lieu',
  name: 'Nom',
  commune: 'Commune',
  communeHint: 'Elle donne la météo et les heures du soleil de vos sorties.',
  chooseCommune: 'Choisir la commune',
  delete: 'Supprimer {{name}}',
  deleteTitle: 'Supprimer {{name}} ?',
  deleteMessage: 'Les sorties passées gardent ce lieu.',
  emptyTitle: 'Nommez votre premier lieu',
  emptyMessage:
    'Vos bois et vos vallons passent en tête de la recherche. Cette liste n’est visible que par vous.',
};
