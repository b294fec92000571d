import type { DogView } from '@kennel/domain/dogs/views';
import type { ReactNode } from 'react';
import { PedigreeBody } from './pedigree-body.tsx';

export function PedigreeTab({ dog }: { dog: DogView }): ReactNode {
  return <PedigreeBody root={{ collection: 'dogs', id: dog.id }} />;
}
