import type { Visibility } from '@kennel/domain/outings/schemas';
import { mdiAccountGroup, mdiAccountMultipleOutline, mdiEarth, mdiLockOutline } from '@mdi/js';

export type Audience = Visibility | 'team';

export const AUDIENCE_ICONS: Record<Audience, string> = {
  private: mdiLockOutline,
  team: mdiAccountGroup,
  followers: mdiAccountMultipleOutline,
  public: mdiEarth,
};

/** A private outing is still seen by the team that signs it. */
export function getAudience(outing: { visibility: Visibility; teamId: string | null }): Audience {
  return outing.visibility === 'private' && outing.teamId !== null ? 'team' : outing.visibility;
}
