import { isErrorCode, type FieldError } from '@kennel/domain/errors';
import type { OutingContent } from '@kennel/domain/outings/content';
import type { OutingView } from '@kennel/domain/outings/views';
import { ApiError, isRetryableError } from '@/lib/api-error.ts';

interface ParticipantRefusal {
  reason: 'participants';
  dogIds: string[];
  includesTeam: boolean;
}

export type Refusal =
  | ParticipantRefusal
  | { reason: 'conflict'; serverCopy: OutingView }
  | { reason: 'deleted' }
  | { reason: 'invalid'; error: FieldError };

/** Returns null when `error` says nothing against `submission`, which is then sent again later. */
export function toRefusal(error: unknown, submission: OutingContent): Refusal | null {
  if (!(error instanceof ApiError) || isRetryableError(error) || error.status === 401) return null;
  const { code, fields, body } = error;
  if (code === 'outing_conflict') {
    return { reason: 'conflict', serverCopy: body.current as OutingView };
  }
  if (code === 'not_found') return { reason: 'deleted' };
  if (code === 'dog_unavailable' || code === 'team_unavailable') {
    const dogIds = submission.dogs
      .filter((_dog, index) => `dogs.${index}.dogId` in fields)
      .map((dog) => dog.dogId);
    return { reason: 'participants', dogIds, includesTeam: 'teamId' in fields };
  }
  const fieldError = Object.values(fields).find((field) => isErrorCode(field.code));
  return { reason: 'invalid', error: fieldError ?? { code: 'invalid_request' } };
}

export function removeRefusedParticipants(
  content: OutingContent,
  { dogIds, includesTeam }: ParticipantRefusal,
): OutingContent {
  return {
    ...content,
    dogs: content.dogs.filter((dog) => !dogIds.includes(dog.dogId)),
    teamId: includesTeam ? null : content.teamId,
  };
}
