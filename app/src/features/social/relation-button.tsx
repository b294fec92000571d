import type { HunterView } from '@kennel/domain/social/views';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button.tsx';
import type { RelationChange } from './hunter-queries.ts';
import { useHunterActions } from './use-hunter-actions.ts';

interface Props extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'icon' | 'style'
> {
  hunter: HunterView;
  change: RelationChange;
}

export function RelationButton({ hunter, change, ...buttonProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { changeRelation, isPending } = useHunterActions(hunter);
  return (
    <Button
      {...buttonProps}
      aria-label={t('social.follow.actionFor', {
        action: buttonProps.label,
        name: hunter.displayName,
      })}
      loading={isPending}
      onPress={() => changeRelation(change)}
    />
  );
}
