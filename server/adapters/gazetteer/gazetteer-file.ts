import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Selectable } from 'kysely';
import Papa from 'papaparse';
import type { Communes } from '../../src/db/schema.ts';

// A package import, so that the compiled server finds the same file.
const GAZETTEER_FILE = createRequire(import.meta.url).resolve('#communes.tsv');

/** A commune, or a village merged into the commune `parentName`. */
export type GazetteerEntry = Omit<Selectable<Communes>, 'id'>;

type FileRow = Omit<GazetteerEntry, 'postcodes'> & { postcodes: string };

export async function readGazetteerFile(): Promise<GazetteerEntry[]> {
  const { data } = Papa.parse<FileRow>(await readFile(GAZETTEER_FILE, 'utf8'), {
    header: true,
    delimiter: '\t',
    dynamicTyping: { parentName: true, population: true, lat: true, lon: true, approximate: true },
  });
  return data.map((row) => ({ ...row, postcodes: row.postcodes.split(' ').filter(Boolean) }));
}

export function writeGazetteerFile(entries: GazetteerEntry[]): Promise<void> {
  const rows = entries.map((entry): FileRow => ({
    ...entry,
    postcodes: entry.postcodes.join(' '),
  }));
  return writeFile(GAZETTEER_FILE, Papa.unparse(rows, { delimiter: '\t', newline: '\n' }));
}
