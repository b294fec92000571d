import type { Language } from '@kennel/domain/language';
import type { FollowEvent, NotificationEvent } from '@kennel/domain/notifications/views';
import type { BreedingAlertKind } from '../../db/schema.ts';

interface Phrases {
  titles: Record<NotificationEvent, string>;
  colon: string;
  kennel: string;
  breedingAlerts: Record<BreedingAlertKind, string>;
  follows: Record<FollowEvent, (actorName: string) => string>;
  countDogs(dogCount: number): string;
  countOmitted(omittedCount: number): string;
  describeTime(day: string, time: string): string;
  describeTeamInvite(teamName: string): string;
  describeTeamAdmin(teamName: string): string;
  describeLike(actorName: string, day: string): string;
  mailFooter: string;
}

export const PHRASES: Record<Language, Phrases> = {
  en: {
    titles: {
      'care-reminder': 'Care due',
      'breeding-alert': 'Breeding',
      'meet-invite': 'New meet: are you coming?',
      'meet-changed': 'Meet changed',
      'meet-cancelled': 'Meet cancelled',
      'team-invite': 'Team invitation',
      'team-admin': 'Team handed over',
      'follow-request': 'Follow request',
      'new-follower': 'New follower',
      'follow-approved': 'Request accepted',
      like: 'New like',
      comment: 'New comment',
    },
    colon: ': ',
    kennel: 'kennel',
    breedingAlerts: {
      mating: 'the favourable mating period has begun',
      whelping: 'whelping is approaching',
      heat: 'the next heat is approaching',
    },
    follows: {
      'follow-request': (actorName) => `${actorName} asks to follow you.`,
      'new-follower': (actorName) => `${actorName} now follows you.`,
      'follow-approved': (actorName) => `You now follow ${actorName}.`,
    },
    countDogs: (dogCount) => `${dogCount} dogs`,
    countOmitted: (omittedCount) => `and ${omittedCount} more`,
    describeTime: (day, time) => `${day} at ${time}`,
    describeTeamInvite: (teamName) => `You are invited to join ${teamName}.`,
    describeTeamAdmin: (teamName) => `You are now the admin of ${teamName}.`,
    describeLike: (actorName, day) => `${actorName} liked your outing of ${day}.`,
    mailFooter:
      'You get this reminder by e-mail because notifications are not turned on for your account on any phone.',
  },
  fr: {
    titles: {
      'care-reminder': 'Soins à faire',
      'breeding-alert': 'Élevage',
      'meet-invite': 'Nouveau rendez-vous\u00a0: vous venez\u00a0?',
      'meet-changed': 'Rendez-vous modifié',
      'meet-cancelled': 'Rendez-vous annulé',
      'team-invite': 'Invitation dans une équipe',
      'team-admin': 'L’équipe vous est confiée',
      'follow-request': 'Demande d’abonnement',
      'new-follower': 'Nouvel abonné',
      'follow-approved': 'Demande acceptée',
      like: 'Nouveau «\u00a0j’aime\u00a0»',
      comment: 'Nouveau commentaire',
    },
    colon: '\u00a0: ',
    kennel: 'chenil',
    breedingAlerts: {
      mating: 'la période favorable à la saillie a commencé',
      whelping: 'la mise bas approche',
      heat: 'les prochaines chaleurs approchent',
    },
    follows: {
      'follow-request': (actorName) => `${actorName} demande à vous suivre.`,
      'new-follower': (actorName) => `${actorName} vous suit désormais.`,
      'follow-approved': (actorName) => `Vous suivez désormais ${actorName}.`,
    },
    countDogs: (dogCount) => `${dogCount} chiens`,
    countOmitted: (omittedCount) => `et ${omittedCount} de plus`,
    describeTime: (day, time) => `${day} à ${time}`,
    describeTeamInvite: (teamName) => `On vous invite à rejoindre «\u00a0${teamName}\u00a0».`,
    describeTeamAdmin: (teamName) =>
      `Vous êtes désormais responsable de «\u00a0${teamName}\u00a0».`,
    describeLike: (actorName, day) => `${actorName} a aimé votre sortie du ${day}.`,
    mailFooter:
      'Vous recevez ce rappel par e-mail car les notifications de votre compte ne sont activées sur aucun téléphone.',
  },
};
