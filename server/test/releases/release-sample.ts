import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { ApiSnapshot } from './api-snapshot.ts';

const SAMPLE_DIRECTORY = join(import.meta.dirname, 'samples');
const EXTENSION = '.json.gz';

/** The data of an installation, as one release stored it. */
export interface ReleaseSample {
  recordedAt: string;
  /** SQL that creates and fills every table except the gazetteer's. */
  databaseDump: string;
  /** Base64, by storage key. */
  mediaFiles: Record<string, string>;
  userId: string;
  /** The responses of the release to that user. */
  snapshot: ApiSnapshot;
}

export async function listSampleVersions() {
  return (await readdir(SAMPLE_DIRECTORY)).map((fileName) => fileName.replace(EXTENSION, ''));
}

export async function readSample(version: string): Promise<ReleaseSample> {
  const bytes = await readFile(join(SAMPLE_DIRECTORY, version + EXTENSION));
  return JSON.parse(gunzipSync(bytes).toString());
}

/** Resolves to the path of the file. */
export async function writeSample(version: string, sample: ReleaseSample) {
  const path = join(SAMPLE_DIRECTORY, version + EXTENSION);
  await mkdir(SAMPLE_DIRECTORY, { recursive: true });
  await writeFile(path, gzipSync(JSON.stringify(sample, null, 2), { level: 9 }));
  return path;
}
