export type SpreadsheetProblem =
  { kind: 'unreadable' | 'too_large' } | { kind: 'unbalanced_quote'; line: number };

export class SpreadsheetError extends Error {
  readonly problem: SpreadsheetProblem;

  constructor(problem: SpreadsheetProblem) {
    super(`The spreadsheet was refused: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
