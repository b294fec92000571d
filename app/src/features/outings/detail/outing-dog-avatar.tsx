import type { OutingDogView } from '@kennel/domain/outings/views';
import { mdiPaw } from '@mdi/js';
import type { ReactNode } from 'react';
import { DogAvatar } from '@/features/dogs/dog-avatar.tsx';
import { IconDisc } from '@/ui/icon-disc.tsx';

export function OutingDogAvatar({ dog, size }: { dog: OutingDogView; size: number }): ReactNode {
  if (dog.name === null) return <IconDisc icon={mdiPaw} tone="neutral" size={size} />;
  return <DogAvatar dog={{ ...dog, name: dog.name }} size={size} />;
}
