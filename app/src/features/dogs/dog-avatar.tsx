import type { ReactNode } from 'react';
import { Avatar } from '@/ui/avatar.tsx';

interface Props {
  dog: { name: string };
  size?: number;
  ringed?: boolean;
}

export function DogAvatar({ dog, size, ringed }: Props): ReactNode {
  return <Avatar name={dog.name} size={size} ringed={ringed} />;
}
