import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const OUTPUT_DIRECTORY = 'dist';
const COMPRESSIBLE_FILE = /\.(css|html|js|json|ttf|wasm)$/;

/** Writes the `.br` and `.gz` files that the server prefers to the original. */
async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

async function compressBuild(): Promise<void> {
  const paths = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(
    paths
      .filter((path) => COMPRESSIBLE_FILE.test(path))
      .map((path) => compressFile(join(OUTPUT_DIRECTORY, path))),
  );
}

void compressBuild();
