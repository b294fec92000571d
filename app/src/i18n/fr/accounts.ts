import type { accounts as english } from '../en/accounts.ts';
import { privacy } from './privacy.ts';
import { timeZones } from './time-zones.ts';

export const accounts: typeof english = {
  appName: 'Carnet de meute',
  tagline: 'Vos chiens et vos sorties,\navec ou sans réseau.',
  fields: {
    email: 'E-mail',
    newEmail: 'Nouvel e-mail',
    password: 'Mot de passe',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
    newPasswordHint: 'Au moins 10 caractères.',
    code: 'Code à 6 chiffres',
    displayName: 'Nom affiché',
    displayNameHint: 'Visible par vos équipiers, et sur ce que vous publiez.',
    handle: 'Pseudo',
    handleHint:
      'Il sert à vous trouver et à vous inviter. 3 à 20 lettres ou chiffres, sans accent ni espace.',
  },
  signIn: {
    title: 'Ouvrez votre carnet',
    submit: 'Se connecter',
    forgotPassword: 'Mot de passe oublié ?',
    createAccount: 'Créer un compte',
    sessionEnded:
      'Votre session a pris fin. Les sorties non envoyées restent sur ce téléphone et partiront dès votre reconnexion.',
  },
  signUp: {
    title: 'Commencez votre carnet',
    submit: 'S’inscrire',
    haveAccount: 'J’ai déjà un compte',
  },
  unavailable: {
    title: 'Connexion indisponible',
    message: 'Le service est injoignable. L’application continue d’essayer.',
  },
  code: {
    send: 'Envoyer le code',
    resend: 'Envoyer un nouveau code',
    resent: 'Nouveau code envoyé',
  },
  reset: {
    title: 'Mot de passe oublié',
    intro:
      'Saisissez l’adresse de votre compte. Vous recevrez un code pour choisir un nouveau mot de passe.',
    codeSent: 'Si {{email}} a un compte, un code est en route. Il est valable 15 minutes.',
    submit: 'Enregistrer et se connecter',
  },
  onboarding: {
    title: 'Bienvenue',
    intro:
      'Comment les autres chasseurs vous appellent-ils ? Rien n’est public sans que vous le décidiez.',
    submit: 'Continuer',
  },
  confirmation: {
    notice: '{{email}} est bien votre adresse ? Confirmez-la avec le code reçu.',
    title: 'Confirmer votre adresse',
    intro: 'Saisissez le code envoyé à {{email}}. Un code est valable 15 minutes.',
    submit: 'Confirmer',
    wrongAddress: 'Ce n’est pas mon adresse',
    done: 'Adresse confirmée',
  },
  profile: { title: 'Nom et pseudo' },
  emailChange: {
    title: 'Changer d’e-mail',
    intro: 'Votre adresse reste {{email}} jusqu’à la saisie du code envoyé à la nouvelle.',
  },
  passwordChange: {
    title: 'Changer de mot de passe',
    intro: 'Vos autres téléphones et navigateurs seront déconnectés.',
    done: 'Mot de passe modifié',
  },
  settings: {
    preferences: 'Préférences',
    about: 'À propos',
    language: 'Langue',
    deviceLanguage: 'Auto',
    timeZone: 'Fuseau horaire',
    timeZoneHint: 'Il fixe la date du jour, et le moment où arrivent vos rappels de 8 h.',
    deviceTimeZone: 'Fuseau de ce téléphone',
  },
  signOut: {
    action: 'Se déconnecter',
    question: 'Se déconnecter ?',
    message: 'Votre carnet reste dans votre compte. Il faudra du réseau pour vous reconnecter.',
    uploads_one: '{{count}} fichier attend encore d’être envoyé depuis ce téléphone.',
    uploads_other: '{{count}} fichiers attendent encore d’être envoyés depuis ce téléphone.',
    drafts_one:
      '{{count}} sortie n’a pas été envoyée. Elle reste sur ce téléphone seulement, jusqu’à ce que vous vous y reconnectiez.',
    drafts_other:
      '{{count}} sorties n’ont pas été envoyées. Elles restent sur ce téléphone seulement, jusqu’à ce que vous vous y reconnectiez.',
  },
  deletion: {
    title: 'Supprimer le compte',
    warningTitle: 'Cette action est définitive',
    warning:
      'Vos chiens, sorties, soins, portées, résultats, photos, vidéos et commentaires seront effacés pour toujours.',
    consequences:
      'Vos équipiers gardent leurs sorties, où vos chiens deviennent « chien supprimé ». Une équipe que vous dirigez passe à son plus ancien membre.',
    exportFirst: 'Exporter d’abord mon carnet',
    submit: 'Supprimer mon compte',
    question: 'Supprimer définitivement votre compte ?',
    done: 'Compte supprimé',
  },
  contact: 'Nous écrire',
  noMailApp: 'Aucune messagerie configurée',
  privacy,
  timeZones,
  credits: {
    title: 'Crédits',
    weather: 'Données météo, CC BY 4.0',
    climate: 'Moyennes de saison, d’après les normales 1991–2020',
    communes: 'Communes et départements, Licence Ouverte',
    coordinates: 'Position des communes, CC BY 4.0',
    font: 'Police des titres, SIL Open Font License 1.1',
    pdfFont: 'Police du texte des PDF, SIL Open Font License 1.1',
    pdfEmoji: 'Émojis des PDF, SIL Open Font License 1.1',
    icons: 'Icônes de Pictogrammers, licence Apache 2.0',
  },
  otherTab: {
    title: 'Ouvert dans un autre onglet',
    message: 'Votre carnet fonctionne dans un seul onglet à la fois. Vos brouillons vous suivent.',
    useHere: 'Utiliser ici',
  },
  notFound: { message: 'Ce lien ne mène nulle part dans l’application.', home: 'Aller à la meute' },
  crash: {
    title: 'Un problème est survenu',
    message:
      'Votre carnet et vos brouillons sont conservés. Relancez l’application pour continuer.',
    restart: 'Relancer',
  },
};
