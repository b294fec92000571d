import type { LocalCollection } from './local-collection.ts';
import { createRetryLoop, type RetryLoop } from './retry-loop.ts';

export interface CollectionWriter {
  /** Holds an error for as long as a change is in memory only. */
  state: RetryLoop['state'];
  /** Resolves after the first attempt to write the current value of `key`. Never rejects. */
  writeKey(key: string): Promise<void>;
  /** Resolves after an attempt to write every pending change. Never rejects. */
  flush(): Promise<void>;
  /** Drops the pending writes. */
  stop(): void;
}

/**
 * Copies in-memory values to `collection`, and deletes the keys for which `getValue` returns
 * undefined. A failed write, as on a full disk, is retried until it succeeds.
 */
export function createCollectionWriter<Value>(
  collection: LocalCollection<Value>,
  getValue: (key: string) => Value | undefined,
): CollectionWriter {
  const dirtyKeys = new Set<string>();
  const retryLoop = createRetryLoop(writeDirtyKeys);

  // One statement at a time, so that a draft never queues behind a burst of cache writes.
  async function writeDirtyKeys(): Promise<void> {
    for (const key of dirtyKeys) {
      dirtyKeys.delete(key);
      const value = getValue(key);
      try {
        await (value === undefined ? collection.delete(key) : collection.set(key, value));
      } catch (error) {
        dirtyKeys.add(key);
        throw error;
      }
    }
  }

  return {
    state: retryLoop.state,
    writeKey(key) {
      // Moved to the end, since a collection lists its values in the order of their writes.
      dirtyKeys.delete(key);
      dirtyKeys.add(key);
      return retryLoop.run();
    },
    flush: retryLoop.run,
    stop() {
      dirtyKeys.clear();
      retryLoop.stop();
    },
  };
}
