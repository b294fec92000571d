import type { Band } from '@kennel/domain/breeding/periods';
import type { ColorName } from '@/ui/theme.ts';

export const BAND_COLORS: Record<Band['kind'], ColorName> = {
  heat: 'rose',
  mating: 'gold',
  whelping: 'primary',
  next_heat: 'roseContainer',
};
