import type { DogView } from '@kennel/domain/dogs/views';
import type { ReactNode } from 'react';
import { CertificateCard } from '@/features/media/certificate-card.tsx';
import { PedigreeBody } from './pedigree-body.tsx';

export function PedigreeTab({ dog }: { dog: DogView }): ReactNode {
  return (
    <PedigreeBody
      root={{ collection: 'dogs', id: dog.id }}
      footer={dog.isOwn && <CertificateCard dog={dog} />}
    />
  );
}
