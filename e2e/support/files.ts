import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pressButton } from './controls.ts';

const MIME_TYPES = {
  csv: 'text/csv',
  jpg: 'image/jpeg',
  mp4: 'video/mp4',
  pdf: 'application/pdf',
  png: 'image/png',
};

export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  extension: keyof typeof MIME_TYPES,
  buffers: Buffer[],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  const mimeType = MIME_TYPES[extension];
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.${extension}`, mimeType, buffer })),
  );
}

/** Presses the button, and resolves to the content of the file that it downloads. */
export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}
