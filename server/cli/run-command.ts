import { parseArgs } from 'node:util';
import { type Command, type CommandContext, CommandError } from './command.ts';
import { dismissCommand } from './commands/dismiss.ts';
import { loadCentresCommand } from './commands/load-centres.ts';
import { reinstateCommand } from './commands/reinstate.ts';
import { reportsCommand } from './commands/reports.ts';
import { restoreCommand } from './commands/restore.ts';
import { suspendCommand } from './commands/suspend.ts';
import { takeDownCommand } from './commands/take-down.ts';

const COMMANDS: Command[] = [
  reportsCommand,
  dismissCommand,
  takeDownCommand,
  restoreCommand,
  suspendCommand,
  reinstateCommand,
  loadCentresCommand,
];

// Escape sequences, line breaks and bidirectional overrides, with which users' text could drive
// the terminal or forge a line of output.
const CONTROL_CHARACTERS = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]+/gu;

function formatSyntax({ name, argumentNames }: Command): string {
  return [name, ...argumentNames.map((argumentName) => `<${argumentName}>`)].join(' ');
}

const USAGE = [
  'Usage: DATABASE_URL=postgres://… npm run operator -- <command>',
  '',
  ...COMMANDS.map((command) => `  ${formatSyntax(command).padEnd(34)}${command.summary}`),
];

/** Resolves to the lines to print, none of which contains a control character. */
export async function runCommand(
  args: string[],
  getContext: () => CommandContext,
): Promise<string[]> {
  const { values, positionals } = parseArgs({
    args,
    strict: false,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return USAGE;

  const [name, ...commandArgs] = positionals;
  const command = COMMANDS.find((candidate) => candidate.name === name);
  const hasUnknownOption = Object.keys(values).length > 0;
  if (!command || commandArgs.length !== command.argumentNames.length || hasUnknownOption) {
    throw new CommandError(USAGE.join('\n'));
  }
  const lines = await command.run(getContext(), ...commandArgs);
  return lines.map((line) => line.replace(CONTROL_CHARACTERS, ' '));
}
