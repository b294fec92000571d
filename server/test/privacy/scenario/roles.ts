import { without } from 'es-toolkit';

/** Each role is a user, named for their relation to the owner. */
export const USER_ROLES = [
  'owner',
  'follower',
  'pending follower',
  'removed follower',
  'blocked user',
  'stranger',
  'teammate',
  'invited member',
  'removed member',
  'member of another team',
] as const;

export type UserRole = (typeof USER_ROLES)[number];
export type Role = UserRole | 'signed out';
export type Audience = readonly Role[];

export const OWNER: Audience = ['owner'];
export const TEAM: Audience = ['owner', 'teammate'];
export const FOLLOWERS: Audience = ['owner', 'follower'];
export const PUBLIC: Audience = without(USER_ROLES, 'blocked user');
/** The other members of the owner's two teams. */
export const MEMBERS: Audience = ['teammate', 'member of another team'];
