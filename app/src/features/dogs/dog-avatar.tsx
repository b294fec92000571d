import type { ReactNode } from 'react';
import { usePhotoQuery } from '@/features/media/use-photo.ts';
import { Avatar } from '@/ui/avatar.tsx';

interface Props {
  dog: { name: string; photoUrl?: string | null };
  size?: number;
  ringed?: boolean;
}

export function DogAvatar({ dog, size, ringed }: Props): ReactNode {
  const uri = usePhotoQuery(dog.photoUrl, 'thumbnail').data;
  return <Avatar name={dog.name} image={uri ? { uri } : null} size={size} ringed={ringed} />;
}
