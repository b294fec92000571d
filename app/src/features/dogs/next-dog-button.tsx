import { mdiArrowRight } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/lib/use-today.ts';
import { Button } from '@/ui/button.tsx';
import { isPuppy, PACK_PREDICATES } from './pack-filters.ts';
import { usePackQuery } from './queries.ts';

/** Shows the next working dog on the same tab, so that a whole pack is rated in one pass. */
export function NextDogButton({ dogId }: { dogId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const pack = usePackQuery().data ?? [];
  const workingDogs = pack.filter((dog) => PACK_PREDICATES.mine(dog) && !isPuppy(dog, today));
  const index = workingDogs.findIndex(({ id }) => id === dogId);
  const nextDog = workingDogs[index + 1];
  if (index < 0 || !nextDog) return null;

  return (
    <Button
      variant="main"
      icon={mdiArrowRight}
      label={t('dogs.ratings.nextDog', { name: nextDog.name })}
      onPress={() => router.setParams({ id: nextDog.id })}
    />
  );
}
