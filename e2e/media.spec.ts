import { randomBytes } from 'node:crypto';
import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { createDog } from '../server/test/support/dogs.ts';
import { createPhoto, PDF, readFixture, WEB_PAGE } from '../server/test/support/media-files.ts';
import { listStoredKeys, uploadMedia } from '../server/test/support/media.ts';
import { createOuting } from '../server/test/support/outings.ts';
import { goOffline, signIn } from './support/actions.ts';
import { fillField, pressButton, pressDialogButton } from './support/controls.ts';
import { startCuttingProxy } from './support/cutting-proxy.ts';
import { downloadFile, pickFiles } from './support/files.ts';
import { expect, test } from './support/fixtures.ts';
import { dropSaveResponses, getSavedOutings } from './support/outings.ts';

const ADD_MEDIA = /^Add photos or videos/;
const PAST_OUTING = { date: '2024-11-09' };

async function expectLoadedPhoto(container: Locator) {
  await expect(container.locator('img').last()).toHaveJSProperty('naturalHeight', 128);
}

function createNoisePhoto() {
  const raw = { width: 600, height: 600, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .png()
    .toBuffer();
}

test('an upload cut by the network is retried and ends with one copy', async ({
  page,
  user,
  server,
}) => {
  const outing = await createOuting(user, PAST_OUTING);
  const photo = await createNoisePhoto();
  const proxy = await startCuttingProxy(server.origin, photo.length / 2);
  await signIn(page, user, `${proxy.origin}/outings/${outing.id}`);

  await pickFiles(page, ADD_MEDIA, 'png', [photo]);
  await expect(page.getByText('Sending failed')).toBeVisible();
  expect(await listStoredKeys(server, user.id)).toEqual([]);
  // Offline, the automatic retry cannot remove the button before it is pressed.
  await page.context().setOffline(true);
  await pressButton(page, 'Retry sending');
  await expect(page.getByText('Waiting for a signal')).toBeVisible();
  proxy.stopCutting();
  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  expect((await user.ok.get(`/outings/${outing.id}`)).media).toHaveLength(1);
  expect(await listStoredKeys(server, user.id)).toHaveLength(2);
});

test('an outing whose response is lost twice ends with one set of media', async ({
  page,
  user,
  server,
}) => {
  let saveCount = 0;
  await dropSaveResponses(page, () => ++saveCount <= 2);
  await signIn(page, user, '/outings/new');
  await pickFiles(page, ADD_MEDIA, 'jpg', [await createPhoto(), await createPhoto()]);

  await pressButton(page, 'Save');

  await expectLoadedPhoto(page.getByRole('button', { name: 'Photo 2 of 2' }));
  expect(saveCount).toBe(3);
  expect(await getSavedOutings(user)).toMatchObject([
    { media: [{ kind: 'photo' }, { kind: 'photo' }] },
  ]);
  // Each photo is stored with its thumbnail.
  expect(await listStoredKeys(server, user.id)).toHaveLength(4);
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test("a draft's two photos survive a restart and both upload", async ({ page, user }) => {
    await signIn(page, user, '/outings/new');
    await expect(page.getByRole('button', { name: ADD_MEDIA })).toBeVisible();
    await goOffline(page);
    await pickFiles(page, ADD_MEDIA, 'jpg', [await createPhoto(), await createPhoto()]);
    await pressButton(page, 'Save');
    await expect(page.getByText('Not sent yet')).toBeVisible();
    await expect(page.locator('img[src^="blob:"]')).toHaveCount(2);

    // Reloading drops the picker's files, as emptying a phone's cache does.
    await page.reload();
    await expect(page.getByText('Will be sent with the outing')).toHaveCount(2);
    await page.context().setOffline(false);

    await expectLoadedPhoto(page.getByRole('button', { name: 'Photo 2 of 2' }));
    expect(await getSavedOutings(user)).toMatchObject([
      { media: [{ kind: 'photo' }, { kind: 'photo' }] },
    ]);
  });

  test("a new dog's photo still shows after a restart", async ({ page, user }) => {
    await signIn(page, user, '/pack');
    await page
      .getByRole('button', { name: /^Add .*dog$/ })
      .first()
      .click();
    await fillField(page, 'Name', 'Tambour');
    await page.getByRole('radio', { name: 'Male', exact: true }).click();
    await pickFiles(page, /^Add a photo/, 'jpg', [await createPhoto()]);
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
    await expectLoadedPhoto(page.getByRole('button', { name: /Tambour/ }));

    await goOffline(page);
    await page.reload();
    await expectLoadedPhoto(page.getByRole('button', { name: /Tambour/ }));
  });
});

test('signing out removes the cached photos', async ({ page, user, server }) => {
  const dog = await createDog(user);
  await uploadMedia(server, user, { kind: 'photo', dogId: dog.id }, await createPhoto());
  await signIn(page, user, '/pack');
  await expectLoadedPhoto(page.getByRole('button', { name: /Tambour/ }));
  const listCaches = () => page.evaluate(() => caches.keys());
  expect(await listCaches()).toContain('photos-thumbnail');

  await page.goto('/settings');
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');

  await expect.poll(listCaches).toEqual([]);
});

test('the viewer shows photos, plays videos, and explains one that it cannot play', async ({
  page,
  user,
  server,
}) => {
  const { id: outingId } = await createOuting(user, PAST_OUTING);
  await uploadMedia(server, user, { kind: 'video', outingId }, readFixture('vp9.mp4'));
  await uploadMedia(server, user, { kind: 'video', outingId }, readFixture('prores.mov'));
  await uploadMedia(server, user, { kind: 'photo', outingId }, await createPhoto());
  await signIn(page, user, `/outings/${outingId}`);
  const viewer = page.getByRole('dialog');

  await pressButton(page, 'Photo 3 of 3');
  // expo-image keeps the thumbnail's element until the full photo has loaded after it.
  const photo = viewer.getByRole('img', { name: 'Photo 3 of 3' }).last();
  await expect(photo).toBeInViewport({ ratio: 0.9 });
  await pressButton(page, 'Previous');
  await expect(viewer.getByText('This video cannot be played on this device')).toBeInViewport();
  await pressButton(page, 'Previous');
  await expect(viewer.locator('video')).toHaveJSProperty('ended', true);
});

test('the tile of a video shows its first frame', async ({ page, user, server }) => {
  const { id: outingId } = await createOuting(user, PAST_OUTING);
  await uploadMedia(server, user, { kind: 'video', outingId }, readFixture('vp9.mp4'));

  await signIn(page, user, `/outings/${outingId}`);

  const frame = page.getByRole('button', { name: 'Video 1 of 1' }).locator('img');
  await expect(frame).toHaveAttribute('src', /^data:image\/jpeg/);
});

test('a video of 61 seconds is refused before any upload', async ({ page, user }) => {
  await signIn(page, user, '/outings/new');
  await pickFiles(page, ADD_MEDIA, 'mp4', [readFixture('61-seconds.mp4')]);

  await expect(page.getByText('This video is too long. Trim it to 60 seconds.')).toBeVisible();
  await expect(page.getByText('Will be sent with the outing')).toBeHidden();
});

test('a web page renamed .pdf is refused, and a real certificate then opens', async ({
  page,
  user,
}) => {
  const dog = await createDog(user);
  await signIn(page, user, `/dogs/${dog.id}?tab=pedigree`);

  await pickFiles(page, /^Attach the certificate/, 'pdf', [WEB_PAGE]);
  await expect(page.getByRole('main').getByText('This file is not a PDF.')).toBeVisible();
  await pressButton(page, 'Remove the certificate');
  await pressButton(page, 'Remove');
  await pickFiles(page, /^Attach the certificate/, 'pdf', [PDF]);

  expect(await downloadFile(page, /Open the PDF/)).toEqual(PDF);
});
