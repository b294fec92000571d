export const MAX_SCORE = 5;

export function isScore(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= MAX_SCORE;
}
