import { MAX_SCORE } from '@kennel/domain/outings/score';
import type { ReactNode } from 'react';
import { NumberGrid } from '@/ui/number-grid.tsx';

const SCORES = Array.from({ length: MAX_SCORE + 1 }, (_item, score) => String(score));

interface Props {
  label: string;
  score: number | null;
  onChange: (score: number | null) => void;
  disabled?: boolean;
}

/** Pressing the selected key clears the score. */
export function ScoreKeys({ label, score, onChange, disabled }: Props): ReactNode {
  return (
    <NumberGrid
      label={label}
      values={SCORES}
      selectedValue={score?.toString() ?? null}
      disabled={disabled}
      onPress={(value) => onChange(Number(value) === score ? null : Number(value))}
    />
  );
}
