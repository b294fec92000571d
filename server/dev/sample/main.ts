import { runInTransaction } from '../../src/db/database.ts';
import { createDevServer } from '../dev-server.ts';
import { createSampleContext } from './context.ts';
import { addSampleMedia } from './media.ts';
import { addSampleRecords } from './records.ts';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const email =
  process.argv[2]?.trim().toLowerCase() ?? exitWithError('Usage: npm run dev:sample -- EMAIL');
const { services } = await createDevServer();
const { db } = services;

const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
if (!user) exitWithError(`No account has the address ${email}. Sign up in the app first.`);

await runInTransaction(services, async (transaction) => {
  const context = await createSampleContext(transaction, user);
  await addSampleRecords(context);
  await addSampleMedia(context);
});
await db.destroy();
console.log(`Filled ${email} with sample data. Reload the app.`);
