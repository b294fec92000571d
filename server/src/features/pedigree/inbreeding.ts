import { summarizeInbreeding } from '@kennel/domain/pedigree/ancestry';
import type { Lineage, Parents } from '@kennel/domain/pedigree/lineage';
import type { InbreedingView } from '@kennel/domain/pedigree/views';
import type { AncestorRow } from '../../access/ancestors.ts';
import { LoggableError } from '../../logger.ts';
import { createWorkerTask } from '../../worker-task.ts';
import type { InbreedingRequest } from './inbreeding-worker.ts';

// The time is quadratic: a few milliseconds at this size, and a second at an account's limits.
const MAX_INLINE_LINEAGE_SIZE = 500;

const summarizeInWorker = createWorkerTask<InbreedingRequest, InbreedingView>({
  moduleUrl: new URL('inbreeding-worker', import.meta.url),
  timeoutMs: 60_000,
  idleTimeoutMs: 60_000,
  createLimitError: () => new LoggableError('The inbreeding worker exceeded its limits.'),
});

/** A large lineage goes to a worker thread, so that it delays no other request. */
export async function getInbreeding(
  lineage: Lineage<AncestorRow>,
  mates: Parents,
): Promise<InbreedingView> {
  return lineage.size > MAX_INLINE_LINEAGE_SIZE
    ? summarizeInWorker({ lineage, mates })
    : summarizeInbreeding(lineage, mates);
}
