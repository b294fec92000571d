import { CARE_TYPE_LABELS } from '@kennel/domain/care/labels';
import { formatDayInStyle } from '@kennel/domain/day-styles';
import type { Language } from '@kennel/domain/language';
import type { NotificationText } from '@kennel/domain/notifications/views';
import { NUMBER_FORMATS } from '@kennel/domain/number-format';
import { uniq } from 'es-toolkit';
import type { DueCare, NotificationContent } from '../../notification-content.ts';
import { PHRASES } from './phrases.ts';

const MAX_NAMED_DOGS = 3;

interface Message {
  lines: string[];
  path: string;
}

function describeCare({ type, product, dogNames }: DueCare, language: Language): string {
  const { colon, kennel, countDogs } = PHRASES[language];
  const label = CARE_TYPE_LABELS[language][type];
  const dogs = dogNames.length > MAX_NAMED_DOGS ? countDogs(dogNames.length) : dogNames.join(', ');
  return `${product ? `${label} (${product})` : label}${colon}${dogs || kennel}`;
}

function composeMessage({ event, payload }: NotificationContent, language: Language): Message {
  const phrases = PHRASES[language];
  const { locale } = NUMBER_FORMATS[language];
  switch (event) {
    case 'care-reminder':
      return { lines: payload.map((care) => describeCare(care, language)), path: '/care' };
    case 'breeding-alert': {
      const dogIds = uniq(payload.map((alert) => alert.dogId));
      return {
        lines: payload.map(
          ({ dogName, type }) => `${dogName}${phrases.colon}${phrases.breedingAlerts[type]}`,
        ),
        path: dogIds.length === 1 ? `/dogs/${dogIds[0]}?tab=breeding` : '/pack',
      };
    }
    case 'meet-invite':
    case 'meet-changed':
    case 'meet-cancelled': {
      const day = formatDayInStyle(locale, payload.date, 'weekday');
      const start = payload.time ? phrases.describeTime(day, payload.time) : day;
      const path = payload.meetId ? `/meets/${payload.meetId}` : '/team';
      return { lines: [`${payload.teamName} · ${start}`], path };
    }
    case 'team-invite':
      return { lines: [phrases.describeTeamInvite(payload.teamName)], path: '/team' };
    case 'team-admin':
      return {
        lines: [phrases.describeTeamAdmin(payload.teamName)],
        path: `/teams/${payload.teamId}`,
      };
    case 'follow-request':
      return { lines: [phrases.follows[event](payload.actorName)], path: '/relations/requests' };
    case 'new-follower':
    case 'follow-approved':
      return {
        lines: [phrases.follows[event](payload.actorName)],
        path: `/hunters/${payload.actorId}`,
      };
    case 'like': {
      const day = formatDayInStyle(locale, payload.date, 'long');
      return {
        lines: [phrases.describeLike(payload.actorName, day)],
        path: `/outings/${payload.outingId}`,
      };
    }
    case 'comment':
      return {
        lines: [`${payload.actorName}${phrases.colon}${payload.excerpt}`],
        path: `/outings/${payload.outingId}`,
      };
  }
}

/** Lines after the first `maxLineCount` are replaced by their count. */
export function composeText(
  content: NotificationContent,
  language: Language,
  maxLineCount = Infinity,
): NotificationText {
  const { titles, countOmitted } = PHRASES[language];
  const { lines, path } = composeMessage(content, language);
  const omittedCount = lines.length - maxLineCount;
  const bodyLines =
    omittedCount > 0 ? [...lines.slice(0, maxLineCount), countOmitted(omittedCount)] : lines;
  return { title: titles[content.event], body: bodyLines.join('\n'), path };
}
