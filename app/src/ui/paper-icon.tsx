import {
  mdiCalendar,
  mdiCalendarBlank,
  mdiChevronLeft,
  mdiChevronRight,
  mdiClose,
  mdiEyeOffOutline,
  mdiEyeOutline,
  mdiMenuDown,
  mdiMenuUp,
  mdiPencilOutline,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { IconShape } from './icon.tsx';

/** The icons that Paper's components and the calendar request by name. */
const PATHS_BY_NAME: Record<string, string> = {
  calendar: mdiCalendar,
  'calendar-blank': mdiCalendarBlank,
  'chevron-left': mdiChevronLeft,
  'chevron-right': mdiChevronRight,
  close: mdiClose,
  'eye-off-outline': mdiEyeOffOutline,
  'eye-outline': mdiEyeOutline,
  'menu-down': mdiMenuDown,
  'menu-up': mdiMenuUp,
  'pencil-outline': mdiPencilOutline,
};

export function renderPaperIcon(icon: { name: string; size: number; color?: string }): ReactNode {
  return <IconShape path={PATHS_BY_NAME[icon.name]} size={icon.size} fill={icon.color} />;
}
