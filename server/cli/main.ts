import { systemClock } from '../adapters/system-clock.ts';
import { connectDatabase, type DatabaseConnection } from '../src/db/database.ts';
import { createLogger } from '../src/logger.ts';
import { type CommandContext, CommandError } from './command.ts';
import { runCommand } from './run-command.ts';

async function runCli(args: string[], databaseUrl: string | undefined): Promise<void> {
  let connection: DatabaseConnection | undefined;

  // Called only for a valid command, so that the usage prints without a database.
  function createContext(): CommandContext {
    if (!databaseUrl) throw new CommandError('DATABASE_URL is not set.');
    connection = connectDatabase(databaseUrl, createLogger('warn'));
    return { db: connection.db, clock: systemClock };
  }

  try {
    const lines = await runCommand(args, createContext);
    console.log(lines.join('\n'));
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : `The command failed. ${error}`);
    process.exitCode = 1;
  } finally {
    await connection?.pool.end();
  }
}

await runCli(process.argv.slice(2), process.env.DATABASE_URL);
