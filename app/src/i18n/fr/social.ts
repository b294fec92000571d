import type { social as english } from '../en/social.ts';

export const social: typeof english = {
  feed: {
    scope: 'Sorties affichées',
    scopes: { all: 'Tout le monde', following: 'Abonnements' },
    empty: {
      all: {
        title: 'Rien de publié pour l’instant',
        message: 'Les sorties publiques paraîtront ici, avec celles des chasseurs que vous suivez.',
      },
      following: {
        title: 'Suivez d’autres chasseurs',
        message: 'Les sorties qu’ils publient paraîtront ici.',
      },
    },
    requests_one: '{{count}} chasseur demande à vous suivre',
    requests_other: '{{count}} chasseurs demandent à vous suivre',
    answerRequests: 'Répondre',
  },
  search: {
    title: 'Trouver des chasseurs',
    label: 'Nom ou pseudo',
    promptTitle: 'Qui cherchez-vous ?',
    promptMessage: 'Saisissez le début d’un prénom, d’un nom ou d’un pseudo.',
    emptyTitle: 'Aucun chasseur trouvé',
    emptyMessage: 'Vérifiez l’orthographe, ou demandez-lui son pseudo.',
  },
  hunter: {
    title: 'Chasseur',
    you: 'Vous',
    followsYou: 'Vous suit',
    asksToFollow: '{{name}} demande à vous suivre.',
    emptyTitle: 'Aucune sortie à afficher',
    emptyMessages: {
      own: 'Les sorties que vous publiez paraîtront ici.',
      none: 'Suivez {{name}} pour voir les sorties réservées à ses abonnés.',
      pending: 'Vous verrez les sorties réservées aux abonnés quand {{name}} aura accepté.',
      approved: '{{name}} n’a encore rien publié.',
    },
  },
  follow: {
    follow: 'Suivre',
    pending: 'En attente',
    approved: 'Suivi',
    actionFor: '{{action}} : {{name}}',
    withdraw: 'Retirer la demande',
    unfollow: 'Ne plus suivre',
    unfollowTitle: 'Ne plus suivre {{name}} ?',
    unfollowMessage: 'Vous ne verrez plus les sorties réservées à ses abonnés.',
    accept: 'Accepter',
    decline: 'Refuser',
    removeFollower: 'Retirer de mes abonnés',
    removeTitle: 'Retirer {{name}} ?',
    removeMessage:
      'Cette personne ne verra plus les sorties réservées à vos abonnés. Elle ne sera pas prévenue.',
    removeMessageAcceptingAll:
      'Vous acceptez tout le monde : cette personne pourra se réabonner aussitôt. Bloquez-la pour l’en empêcher.',
  },
  block: {
    block: 'Bloquer',
    blockTitle: 'Bloquer {{name}} ?',
    blockMessage:
      'Vous ne pourrez plus vous voir, vous suivre ni vous inviter. Dans une équipe commune, seuls les « J’aime » et les commentaires cessent. Cette personne ne sera pas prévenue.',
    blocked: 'Vous avez bloqué {{name}}',
    unblock: 'Débloquer',
    unblockTitle: 'Débloquer {{name}} ?',
    unblockMessage:
      'Cette personne reverra vos sorties publiques et pourra demander à vous suivre.',
  },
  relations: {
    requests: {
      title: 'Demandes d’abonnement',
      emptyTitle: 'Aucune demande en attente',
      emptyMessage: 'Les chasseurs qui demandent à vous suivre attendent ici votre réponse.',
    },
    followers: {
      title: 'Abonnés',
      emptyTitle: 'Pas encore d’abonnés',
      emptyMessage: 'Donnez votre pseudo, @{{handle}}, aux chasseurs en qui vous avez confiance.',
    },
    following: {
      title: 'Abonnements',
      emptyTitle: 'Vous ne suivez personne',
      emptyMessage: 'Suivez des chasseurs pour voir leurs sorties dans votre fil.',
    },
    blocked: {
      title: 'Chasseurs bloqués',
      emptyTitle: 'Aucun chasseur bloqué',
      emptyMessage: 'Pour bloquer un chasseur, ouvrez le menu de son profil.',
    },
  },
  settings: {
    title: 'Communauté',
    profile: 'Mes sorties publiées',
    acceptAll: 'Accepter tout nouvel abonné',
    acceptAllHint:
      'N’importe qui pourra vous suivre et voir les sorties réservées à vos abonnés. Les demandes en attente seront acceptées.',
  },
  likes: {
    title: 'Mentions « J’aime »',
    like: 'J’aime ({{count}})',
    count_one: '{{count}} j’aime',
    count_other: '{{count}} j’aime',
    emptyTitle: 'Pas encore de « J’aime »',
  },
  comments: {
    title: 'Commentaires',
    count_one: '{{count}} commentaire',
    count_other: '{{count}} commentaires',
    empty: 'Pas encore de commentaire.',
    add: 'Ajouter un commentaire',
    label: 'Votre commentaire',
    audience: 'Tous ceux qui voient cette sortie pourront le lire.',
    send: 'Envoyer',
    edit: 'Modifier le commentaire',
    edited: 'modifié',
    showEarlier: 'Voir les commentaires précédents',
    actions: 'Commentaire écrit par {{name}}',
    deleteTitle: 'Supprimer ce commentaire ?',
    unavailable: 'Vous ne pouvez ni aimer ni commenter cette sortie.',
  },
  share: {
    action: 'Partager le lien',
    copied: 'Lien copié',
    failed: 'Le lien n’a pas pu être partagé.',
  },
  report: {
    action: 'Signaler',
    titles: {
      outing: 'Signaler cette sortie',
      comment: 'Signaler ce commentaire',
      hunter: 'Signaler ce chasseur',
    },
    reason: 'Quel est le problème ?',
    reasons: {
      harassment: 'Insultes',
      illegal: 'Braconnage, cruauté',
      graphic: 'Images choquantes',
      privacy: 'Vie privée',
      spam: 'Publicité',
      other: 'Autre chose',
    },
    details: 'Précisions (facultatif)',
    hint: 'Seul le modérateur verra votre signalement.',
    send: 'Envoyer le signalement',
    sent: 'Signalement envoyé. Merci.',
  },
  rules: {
    title: 'Règles de la communauté',
    items: {
      respect: 'Restez courtois : ni insultes, ni menaces, ni haine, ni harcèlement.',
      law: 'Ne montrez qu’une chasse légale : ni braconnage, ni cruauté, ni images choquantes ou sexuelles.',
      privacy: 'Ne dévoilez pas le territoire, l’adresse ou le visage d’autrui sans son accord.',
      spam: 'Pas de publicité ni de vente d’armes.',
    },
    enforcement:
      'Tout contenu contraire à ces règles est retiré, et le compte de son auteur peut être suspendu.',
    accept: 'J’accepte',
  },
};
