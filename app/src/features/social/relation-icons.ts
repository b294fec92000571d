import type { RelationKind } from '@kennel/domain/social/schemas';
import {
  mdiAccountCancelOutline,
  mdiAccountCheckOutline,
  mdiAccountClockOutline,
  mdiAccountMultipleOutline,
} from '@mdi/js';

export const RELATION_ICONS: Record<RelationKind, string> = {
  requests: mdiAccountClockOutline,
  followers: mdiAccountMultipleOutline,
  following: mdiAccountCheckOutline,
  blocked: mdiAccountCancelOutline,
};
