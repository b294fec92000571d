import { kebabCase } from 'es-toolkit';
import type { Caller } from '../../../services.ts';
import { getAccount } from '../../accounts/profile.ts';
import { selectVisibleMeets } from '../../meets/select.ts';
import { toMeetDetails } from '../../meets/views.ts';
import type { MediaFile } from './media-files.ts';
import { selectOwnRecords } from './own-records.ts';
import { readBatches } from './read-batches.ts';
import { selectSocialRecords } from './social-records.ts';
import type { TextDocument } from './spool.ts';
import { selectTeamRecords } from './team-records.ts';

/** Writes an array with one record per line. */
async function* formatRecords<Row extends object>(
  batches: AsyncIterable<Row[]> | Row[][],
  toRecord: (row: Row) => object = (row) => row,
): AsyncGenerator<string> {
  yield '[';
  let separator = '';
  for await (const rows of batches) {
    yield separator + rows.map((row) => `\n${JSON.stringify(toRecord(row))}`).join(',');
    separator = ',';
  }
  yield '\n]\n';
}

async function* formatAccount(caller: Caller): AsyncGenerator<string> {
  yield `${JSON.stringify(await getAccount(caller), null, 2)}\n`;
}

export function listJsonDocuments(caller: Caller, mediaFiles: MediaFile[]): TextDocument[] {
  const { db, viewerId } = caller;
  const chunksByName: Record<string, AsyncIterable<string>> = {
    account: formatAccount(caller),
    media: formatRecords([mediaFiles], ({ storageKey, ...record }) => record),
    meets: formatRecords(readBatches(db, selectVisibleMeets(db, viewerId)), toMeetDetails),
  };
  for (const selectRecords of [selectOwnRecords, selectTeamRecords, selectSocialRecords]) {
    for (const [name, query] of Object.entries(selectRecords(caller))) {
      chunksByName[name] = formatRecords(readBatches(db, query));
    }
  }
  return Object.entries(chunksByName).map(([name, chunks]) => ({
    path: `json/${kebabCase(name)}.json`,
    chunks,
  }));
}
