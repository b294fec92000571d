import type { OutingDogView } from '@kennel/domain/outings/views';
import { mdiTrophy } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/ui/card.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useOutingText } from '../use-outing-text.ts';
import { OutingDogAvatar } from './outing-dog-avatar.tsx';

export function BestDogCard({ dog }: { dog: OutingDogView }): ReactNode {
  const { t } = useTranslation();
  const { getDogLabel } = useOutingText();
  return (
    <Card tone="gold" aria-label={t('outings.bestDog')}>
      <Row gap="md">
        <OutingDogAvatar dog={dog} size={48} />
        <Column fill>
          <Text variant="caption" color="onGoldContainer">
            {t('outings.bestDog')}
          </Text>
          <Text variant="heading">{getDogLabel(dog)}</Text>
        </Column>
        <Icon path={mdiTrophy} size={36} color="onGoldContainer" />
      </Row>
    </Card>
  );
}
