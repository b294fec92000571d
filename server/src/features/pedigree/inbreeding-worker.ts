import { summarizeInbreeding } from '@kennel/domain/pedigree/ancestry';
import type { Lineage, Parents } from '@kennel/domain/pedigree/lineage';
import type { InbreedingView } from '@kennel/domain/pedigree/views';
import type { AncestorRow } from '../../access/ancestors.ts';

export interface InbreedingRequest {
  lineage: Lineage<AncestorRow>;
  mates: Parents;
}

export default function handleRequest({ lineage, mates }: InbreedingRequest): InbreedingView {
  return summarizeInbreeding(lineage, mates);
}
