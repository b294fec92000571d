import type { ResultView } from '@kennel/domain/results/views';
import type { Selectable } from 'kysely';
import type { Results } from '../../db/schema.ts';

export function toResultView(result: Selectable<Results>): ResultView {
  return {
    id: result.id,
    kind: result.kind,
    date: result.date,
    event: result.event,
    points: result.points,
    placing: result.placing,
    grade: result.grade,
    judgeNotes: result.judgeNotes,
  };
}
