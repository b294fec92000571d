import type { Day } from '@kennel/domain/calendar';
import type { ReactNode } from 'react';
import { useToday } from '@/lib/use-today.ts';
import { Text } from '@/ui/text.tsx';
import { useCareText } from './use-care-text.ts';

export function DueDay({ dueOn }: { dueOn: Day }): ReactNode {
  const isOverdue = dueOn < useToday();
  const { describeDueDay } = useCareText();
  return (
    <Text variant={isOverdue ? 'label' : 'caption'} color={isOverdue ? 'error' : undefined}>
      {describeDueDay(dueOn)}
    </Text>
  );
}
