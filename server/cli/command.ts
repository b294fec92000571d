import { uuidSchema } from '@kennel/domain/fields';
import type { Services } from '../src/services.ts';

export type CommandContext = Pick<Services, 'db' | 'clock'>;

export interface Command {
  name: string;
  /** The names of its positional arguments, all required. */
  argumentNames: string[];
  summary: string;
  /** Resolves to the lines to print. */
  run(context: CommandContext, ...args: string[]): Promise<string[]>;
}

/** A failure caused by the operator's input, printed without a stack trace. */
export class CommandError extends Error {}

export function parseId(text: string): string {
  if (!uuidSchema.allows(text)) throw new CommandError(`"${text}" is not a UUID.`);
  return text;
}
