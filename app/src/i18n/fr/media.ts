import type { media as english } from '../en/media.ts';

export const media: typeof english = {
  title: 'Photos et vidéos',
  add: 'Ajouter des photos ou vidéos',
  retry: 'Relancer l’envoi',
  unsentCount_one: '{{count}} fichier à envoyer',
  unsentCount_other: '{{count}} fichiers à envoyer',
  kinds: { photo: 'Photo', video: 'Vidéo', certificate: 'Certificat de pedigree' },
  itemLabels: {
    photo: 'Photo {{position}} sur {{total}}',
    video: 'Vidéo {{position}} sur {{total}}',
  },
  sources: { library: 'Choisir dans la galerie', photo: 'Prendre une photo', video: 'Filmer' },
  statuses: {
    held: 'Sera envoyée avec la sortie',
    queued: 'En attente',
    offline: 'En attente de réseau',
    sending: 'Envoi… {{percent}}\u00a0%',
    failed: 'Échec de l’envoi. Le fichier reste sur cet appareil.',
  },
  remove: {
    photo: 'Retirer la photo',
    video: 'Retirer la vidéo',
    certificate: 'Retirer le certificat',
  },
  removeQuestions: {
    photo: 'Retirer cette photo\u00a0?',
    video: 'Retirer cette vidéo\u00a0?',
    certificate: 'Retirer ce certificat\u00a0?',
  },
  removeWarning: 'Le fichier sera définitivement supprimé de votre carnet.',
  permission: {
    title: 'L’accès est désactivé',
    message:
      'Pour ajouter des images, autorisez l’appareil photo et les photos pour cette application dans les réglages du téléphone.',
    openSettings: 'Ouvrir les réglages',
  },
  pickErrors: {
    busy: 'Les fichiers précédents sont encore en préparation.',
    camera_unavailable: 'Aucun appareil photo disponible.',
    unreadable: 'Ce fichier est illisible.',
    storage: 'Espace insuffisant sur cet appareil.',
  },
  viewer: {
    previous: 'Précédente',
    next: 'Suivante',
    cannotPlay:
      'Cette vidéo ne peut pas être lue sur cet appareil. Téléchargez-la pour l’ouvrir dans une autre application.',
    download: 'Télécharger la vidéo',
  },
  dogPhoto: { add: 'Ajouter une photo', change: 'Changer la photo' },
  certificate: {
    attach: 'Joindre le certificat',
    attachHint: 'Un PDF visible de vous seul',
    openHint: 'Ouvrir le PDF · visible de vous seul',
    replace: 'Remplacer le PDF',
  },
};
