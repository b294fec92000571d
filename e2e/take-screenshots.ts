// Writes docs/screenshots.webp from the sample data. Run with `npm run screenshots`.
import { fileURLToPath } from 'node:url';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { signIn } from './support/actions.ts';
import { CHROMIUM_ARGUMENTS, findChromium, PHONE_CONTEXT_OPTIONS } from './support/chromium.ts';
import { createConfirmedUser } from './support/confirmed-user.ts';
import setUpBrowserTests from './support/global-setup.ts';
import { pressScore } from './support/outings.ts';
import { addSampleData, findSampleIds, type SampleIds } from './support/sample.ts';
import { startAppServer } from './support/server.ts';

const OUTPUT_FILE = fileURLToPath(new URL('../docs/screenshots.webp', import.meta.url));
const SCALE = 1.5;
const WIDTH = PHONE_CONTEXT_OPTIONS.viewport.width * SCALE;
const HEIGHT = PHONE_CONTEXT_OPTIONS.viewport.height * SCALE;
const GAP = 30;

async function fillOutingEditor(page: Page) {
  await page.getByRole('button', { name: 'Same as last time' }).tap();
  await page.getByRole('button', { name: 'Increase' }).tap();
  await pressScore(page, 'Score them all', 3);
  await pressScore(page, 'Score of Ravageot', 5);
}

async function captureScreens(page: Page, ids: SampleIds) {
  async function captureScreen(path: string, prepare?: (page: Page) => Promise<void>) {
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    await page.waitForLoadState('networkidle');
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
    await prepare?.(page);
    // Photos fade in, and a pressed key fades back.
    await page.waitForTimeout(2000);
    return page.screenshot();
  }

  return [
    await captureScreen('/pack'),
    await captureScreen('/outings/new', fillOutingEditor),
    await captureScreen(`/outings/${ids.outing}`),
    await captureScreen(`/dogs/${ids.male}?tab=pedigree`),
    await captureScreen('/seasons'),
    await captureScreen('/feed'),
  ];
}

async function writeCompositeImage(screenshots: Buffer[]) {
  const cornerMask = Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${GAP}"/></svg>`,
  );
  const tiles = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .composite([{ input: cornerMask, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + index * (WIDTH + GAP),
      top: GAP,
    })),
  );
  const size = { width: GAP + tiles.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#CFC9B8' } })
    .composite(tiles)
    .webp({ quality: 88, smartSubsample: true })
    .toFile(OUTPUT_FILE);
}

const dropTemplateDatabase = await setUpBrowserTests();
const server = await startAppServer();
const browser = await chromium.launch({
  executablePath: findChromium(),
  args: [...CHROMIUM_ARGUMENTS, '--disable-lcd-text'],
});
try {
  const user = await createConfirmedUser(server, { displayName: 'Rallye des Cévennes' });
  await addSampleData(server, user.id);
  const page = await browser.newPage({
    baseURL: server.origin,
    ...PHONE_CONTEXT_OPTIONS,
    deviceScaleFactor: SCALE,
    serviceWorkers: 'block',
  });
  await signIn(page, user);
  await writeCompositeImage(await captureScreens(page, await findSampleIds(server, user)));
} finally {
  await browser.close();
  await server.stop();
  await dropTemplateDatabase();
}
