import type { CareType } from '@kennel/domain/care/care-types';
import { mdiBug, mdiNeedle, mdiPill, mdiSack, mdiSprayBottle, mdiStethoscope } from '@mdi/js';

export const CARE_ICONS: Record<CareType, string> = {
  deworm: mdiPill,
  antiparasitic: mdiBug,
  vaccine: mdiNeedle,
  vet: mdiStethoscope,
  disinfection: mdiSprayBottle,
  food: mdiSack,
};
