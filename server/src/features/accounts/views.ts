import type { AccountView, UserSummary } from '@kennel/domain/accounts/views';
import type { Selectable } from 'kysely';
import type { Users } from '../../db/schema.ts';

type UserRow = Selectable<Users>;

export type UserSummaryRow = Pick<UserRow, 'id' | 'handle' | 'displayName'>;

export function toAccountView(user: UserRow): AccountView {
  return {
    id: user.id,
    email: user.email,
    emailConfirmed: user.emailConfirmedAt !== null,
    handle: user.handle,
    displayName: user.displayName,
    language: user.language,
    timeZone: user.timeZone,
    acceptsAllFollowers: user.acceptsAllFollowers,
    allowsDogNaming: user.allowsDogNaming,
    allowsSocialPush: user.allowsSocialPush,
    rulesAccepted: user.rulesAcceptedAt !== null,
    createdAt: user.createdAt.toISOString(),
  };
}

export function toUserSummary(user: UserSummaryRow): UserSummary {
  return { id: user.id, handle: user.handle ?? '', displayName: user.displayName ?? '' };
}
