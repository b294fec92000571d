import type { MeetStatus } from '../../db/schema.ts';
import { ApiError } from '../../http/api-error.ts';

export function requirePlanned({ status }: { status: MeetStatus }): void {
  if (status !== 'planned') {
    throw new ApiError(409, `meet_${status}`, `The meet's status is ${status}, expected planned.`);
  }
}
