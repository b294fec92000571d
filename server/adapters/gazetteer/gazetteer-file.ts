import { readFile, writeFile } from 'node:fs/promises';
import type { Selectable } from 'kysely';
import Papa from 'papaparse';
import type { Communes } from '../../src/db/schema.ts';

const GAZETTEER_FILE = new URL('communes.tsv', import.meta.url);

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
