import type { ResultInput } from './schemas.ts';

export interface ResultView extends Required<ResultInput> {
  id: string;
}
