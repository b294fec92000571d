import { unzipArchive } from '../../support/transfer.ts';
import type { RouteCases } from '../harness/route-case.ts';

const file = Buffer.from('Name;Sex;Sire\nImported;F;Outsider\n');

/** Returns the path and the content of every entry. A workbook is a ZIP archive too. */
async function decodeArchive(bytes: Buffer) {
  return Object.entries(await unzipArchive(bytes))
    .map(([path, content]) => `${path}\n${content.toString('latin1')}`)
    .join('\n');
}

export const transferCases: RouteCases = {
  'GET /imports/dogs/template': { decode: decodeArchive },
  'POST /imports/dogs/preview': { file },
  'POST /imports/dogs': { file },
  'GET /export/summary': {},
  'GET /export': { decode: decodeArchive, opensTransaction: true },
};
