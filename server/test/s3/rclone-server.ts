import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import type { TestProject } from 'vitest/node';
import type { S3Options } from '../../adapters/s3-media-store.ts';

declare module 'vitest' {
  interface ProvidedContext {
    s3Options: S3Options;
  }
}

async function readOrigin(log: Readable) {
  const lines = [];
  for await (const line of createInterface(log)) {
    const origin = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (origin) return origin;
    lines.push(line);
  }
  throw new Error(`rclone exited before it listened:\n${lines.join('\n')}`);
}

/** Serves a temporary directory as an S3 bucket on a free loopback port. */
export default async function startRcloneServer(project: TestProject) {
  const directory = await mkdtemp(join(tmpdir(), 'kennel-s3-'));
  await mkdir(join(directory, 'media'));
  const [accessKeyId, secretAccessKey] = [randomUUID(), randomUUID()];
  const rclone = spawn('rclone', [
    'serve',
    's3',
    directory,
    '--config=',
    '--addr=127.0.0.1:0',
    `--auth-key=${accessKeyId},${secretAccessKey}`,
  ]);
  await once(rclone, 'spawn').catch((cause) => {
    throw new Error('These tests need rclone on PATH.', { cause });
  });
  const bucketUrl = `${await readOrigin(rclone.stderr)}/media`;
  rclone.stderr.resume();
  project.provide('s3Options', { bucketUrl, region: 'fr-par', accessKeyId, secretAccessKey });

  return async () => {
    rclone.kill();
    await once(rclone, 'exit');
    await rm(directory, { recursive: true });
  };
}
