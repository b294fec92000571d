import type { ScoredDog } from './schemas.ts';
import type { OutingDogView } from './views.ts';

const UNRATED_STAMINA = -1;

/**
 * Returns the dog with the highest score. A tie goes to the higher stamina, then to the earlier
 * position in `dogs`, which is in selection order. Returns null when no dog has a score.
 */
export function findBestDogId(
  dogs: readonly ScoredDog[],
  getStamina: (dogId: string) => number | null | undefined,
): string | null {
  let best: { dogId: string; score: number; stamina: number } | null = null;
  for (const { dogId, score } of dogs) {
    if (score === null) continue;
    const stamina = getStamina(dogId) ?? UNRATED_STAMINA;
    if (!best || score > best.score || (score === best.score && stamina > best.stamina)) {
      best = { dogId, score, stamina };
    }
  }
  return best?.dogId ?? null;
}

/** A saved best dog stands while this holds, even if stamina ratings have changed since. */
export function haveSameScores(left: readonly ScoredDog[], right: readonly ScoredDog[]): boolean {
  return (
    left.length === right.length &&
    left.every(
      ({ dogId, score }, index) => dogId === right[index]?.dogId && score === right[index].score,
    )
  );
}

/** Orders the best dog first, then by falling score, with unscored dogs last. */
export function compareByRank(first: OutingDogView, second: OutingDogView): number {
  return Number(second.isBest) - Number(first.isBest) || (second.score ?? -1) - (first.score ?? -1);
}
