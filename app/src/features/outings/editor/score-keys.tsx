import { MAX_SCORE } from '@kennel/domain/outings/score';
import type { ReactNode } from 'react';
import { NumberGrid } from './number-grid.tsx';

const SCORES = Array.from({ length: MAX_SCORE + 1 }, (_item, score) => score);

interface Props {
  label: string;
  score: number | null;
  onChange: (score: number | null) => void;
}

/** Pressing the selected key clears the score. */
export function ScoreKeys({ label, score, onChange }: Props): ReactNode {
  return (
    <NumberGrid
      label={label}
      values={SCORES}
      value={score}
      onSelect={(pressedScore) => onChange(pressedScore === score ? null : pressedScore)}
    />
  );
}
