import type { teams as english } from '../en/teams.ts';

export const teams: typeof english = {
  myTeams: 'Mes équipes',
  name: 'Nom de l’équipe',
  newTeam: 'Nouvelle équipe',
  create: 'Créer une équipe',
  createAnother: 'Créer une autre équipe',
  createHint: 'Vous en serez responsable : vous invitez les membres et rédigez les comptes rendus.',
  createSubmit: 'Créer l’équipe',
  rename: 'Renommer l’équipe',
  admin: 'Responsable',
  invited: 'Invitation envoyée',
  you: '(vous)',
  memberCount_one: '{{count}} membre',
  memberCount_other: '{{count}} membres',
  memberActions: 'Actions pour {{name}}',
  tabs: { members: 'Membres', dogs: 'Chiens partagés' },
  empty: {
    title: 'Chassez en équipe',
    message:
      'Partagez vos meutes, fixez des rendez-vous et signez vos sorties ensemble. Pour rejoindre une équipe, donnez votre pseudo à son responsable : @{{handle}}',
  },
  invitation: {
    title: 'On vous invite à rejoindre',
    accept: 'Rejoindre',
    decline: 'Refuser',
    declineTitle: 'Refuser cette invitation ?',
  },
  invite: {
    action: 'Inviter',
    actionFor: 'Inviter {{name}}',
    title: 'Inviter un chasseur',
    member: 'Déjà membre',
  },
  sharing: {
    action: 'Partager mes chiens',
    pickerLabel: 'Partagés avec « {{team}} »',
    sharedWith: 'Partage avec mes équipes',
    privacy:
      'Vos équipiers voient la fiche, les aptitudes et le pedigree d’un chien partagé. Ils ne voient jamais sa puce, son tatouage, son certificat, ses résultats, ses soins ni son suivi d’élevage.',
    emptyTitle: 'Aucun chien partagé',
    emptyMessage: 'Chaque membre peut cocher un chien partagé dans une sortie signée par l’équipe.',
  },
  naming: {
    label: 'Nommer mes chiens hors de l’équipe',
    hint: 'Sinon, dans la sortie publiée par un équipier, les autres lisent « chien d’un équipier ».',
  },
  handOver: {
    action: 'Nommer responsable',
    title: 'Confier l’équipe à {{name}} ?',
    message:
      'Vous restez membre, mais ne gérez plus les invitations, les membres ni les comptes rendus des rendez-vous.',
    confirm: 'Confier l’équipe',
  },
  remove: {
    action: 'Retirer de l’équipe',
    title: 'Retirer {{name}} ?',
    message:
      'Ses chiens ne seront plus partagés et ses réponses aux rendez-vous seront effacées. Les sorties passées sont conservées.',
    confirm: 'Retirer',
  },
  withdraw: {
    action: 'Retirer l’invitation',
    title: 'Retirer l’invitation envoyée à {{name}} ?',
    message: 'Vous pourrez en envoyer une autre plus tard.',
    confirm: 'Retirer',
  },
  leave: {
    action: 'Quitter l’équipe',
    title: 'Quitter « {{name}} » ?',
    message:
      'Vos chiens ne seront plus partagés et vos réponses aux rendez-vous seront effacées. Vous gardez vos propres sorties.',
    confirm: 'Quitter',
  },
  delete: {
    action: 'Supprimer l’équipe',
    title: 'Supprimer « {{name}} » ?',
    message:
      'Ses rendez-vous seront supprimés pour tous et les chiens ne seront plus partagés. Chaque sortie reste à son auteur.',
    confirm: 'Supprimer',
  },
};
