import { useState } from 'react';
import { useDevice } from '@/device/device-context.ts';

/**
 * The id under which a form saves: `savedId`, or else a new UUID. It is the same for every attempt,
 * so a retry after a lost response creates no duplicate.
 */
export function useRecordId(savedId?: string): string {
  const { createUuid } = useDevice();
  const [recordId] = useState(() => savedId ?? createUuid());
  return recordId;
}
