import { LIMITS } from '@kennel/domain/limits';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { Device } from '@/device/device.ts';
import type { PickedFile } from '@/device/picked-file.ts';
import { DogAvatar } from '@/features/dogs/dog-avatar.tsx';
import { CertificateCard } from '@/features/media/certificate-card.tsx';
import { MediaGallery } from '@/features/media/media-gallery.tsx';
import { Button } from '@/ui/button.tsx';
import { advanceTime, pressButton } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createErrorResponse, type StubResponses } from '../support/stub-api.ts';
import {
  createMediaView,
  createSignedUrl,
  DraftMedia,
  OUTING_ID,
  PICKED_PHOTO,
  pickFromLibrary,
  TICKET,
} from './fixtures.tsx';

const TICKET_ROUTE = 'PUT /media/:id';
const HELD_TEXT = 'Will be sent with the outing';
const RENEWAL_RESPONSES = { 'GET /media/:id': { url: createSignedUrl('a', 'renewed') } };

async function renderAndPick(
  placement: 'editor' | 'detail',
  device: Partial<Device> = {},
  api: StubResponses = {},
) {
  const view = await renderScreen(<DraftMedia placement={placement} />, {
    api: { [TICKET_ROUTE]: TICKET, 'DELETE /media/:id': null, ...api },
    device: { pickMedia: async () => [PICKED_PHOTO], ...device },
  });
  await pickFromLibrary();
  return view;
}

const waitForEmptyQueue = () =>
  waitFor(() => expect(screen.queryAllByText('Photo').length).toBe(0));
const failOnce = () =>
  jest.fn().mockRejectedValueOnce(new Error('No response')).mockResolvedValue({ status: 204 });

test("a draft's photo is uploaded, without its file name, only once the draft is accepted", async () => {
  const { api, device } = await renderAndPick('editor');
  await screen.findByText(HELD_TEXT);
  await pressButton('Submit draft');
  await screen.findByText(HELD_TEXT);
  expect(api.getRequests(TICKET_ROUTE)).toEqual([]);

  await pressButton('Accept draft');
  await waitForEmptyQueue();
  expect(api.getRequests(TICKET_ROUTE).map(({ body }) => body)).toEqual([
    { outingId: OUTING_ID, kind: 'photo', bytes: 1000 },
  ]);
  expect(device.sendUploadFile).toHaveBeenCalledTimes(1);
});

test('a photo added after the last save does not go with that save', async () => {
  await renderAndPick('editor');
  await screen.findByText(HELD_TEXT);
  await pressButton('Accept draft');

  expect(screen.getByText(HELD_TEXT)).toBeOnTheScreen();
});

test('a photo that the picker delivers after the save is still sent', async () => {
  let deliverFiles = (_files: PickedFile[]) => {};
  const { device } = await renderAndPick('editor', {
    pickMedia: () => new Promise((resolve) => (deliverFiles = resolve)),
  });
  await pressButton('Submit draft');
  await pressButton('Accept draft');
  await act(async () => deliverFiles([PICKED_PHOTO]));

  await waitFor(() => expect(device.sendUploadFile).toHaveBeenCalledTimes(1));
});

test('the button is busy until the picker delivers its files', async () => {
  await renderAndPick('editor', { pickMedia: () => new Promise(() => {}) });

  await waitFor(() => expect(screen.getByRole('button', { name: /^Add photos/ })).toBeBusy());
});

test('discarding a draft deletes its files', async () => {
  const { device } = await renderAndPick('editor', { deleteUploadFile: jest.fn() });
  await screen.findByText(HELD_TEXT);
  await pressButton('Discard draft');

  await waitForEmptyQueue();
  expect(device.deleteUploadFile).toHaveBeenCalledTimes(1);
});

test('an upload shows its progress', async () => {
  await renderAndPick('detail', {
    sendUploadFile: ({ onProgress }) => new Promise(() => onProgress(420)),
  });

  expect(await screen.findByText('Sending… 42%')).toBeOnTheScreen();
});

test('a retry after a lost response keeps the id and does not send the file again', async () => {
  const { api, device } = await renderAndPick('detail', { sendUploadFile: failOnce() });
  await screen.findByText(/Sending failed/);
  api.responses[TICKET_ROUTE] = { ...TICKET, isUploaded: true };
  await pressButton('Retry sending');

  await waitForEmptyQueue();
  const [first, second] = api.getRequests(TICKET_ROUTE);
  expect(second.params).toEqual(first.params);
  expect(device.sendUploadFile).toHaveBeenCalledTimes(1);
});

test('a failed upload is retried without the user', async () => {
  const { device } = await renderAndPick('detail', { sendUploadFile: failOnce() });
  await screen.findByText(/Sending failed/);
  await advanceTime(60_000);

  await waitForEmptyQueue();
  expect(device.sendUploadFile).toHaveBeenCalledTimes(2);
});

test('a refused upload says why and is not retried', async () => {
  const { api } = await renderAndPick(
    'detail',
    {},
    { [TICKET_ROUTE]: () => createErrorResponse(413, 'media_quota_exceeded', { limit: 5 }) },
  );
  await screen.findByText(/Your 5 GB of storage is full/);
  await advanceTime(60_000);

  expect(api.getRequests(TICKET_ROUTE)).toHaveLength(1);
});

test('a failed upload removed offline is later deleted from the server', async () => {
  const { api, setOnline } = await renderAndPick('detail', { sendUploadFile: failOnce() });
  await screen.findByText(/Sending failed/);
  await setOnline(false);
  await pressButton('Remove the photo');
  await pressButton('Remove');
  await waitForEmptyQueue();
  await setOnline(true);

  const [{ params }] = api.getRequests(TICKET_ROUTE);
  await waitFor(() => expect(api.getRequests('DELETE /media/:id')).toMatchObject([{ params }]));
});

test.each([
  [{ bytes: 0 }, 'This file is damaged or incomplete.'],
  [{ bytes: LIMITS.photoBytes + 1 }, 'This photo is too big. The limit is 15 MB.'],
  [{ kind: 'video', durationSec: 61 }, 'This video is too long. Trim it to 60 seconds.'],
] as const)('a file with %j is refused when picked', async (fields, message) => {
  const { api, device } = await renderAndPick('detail', {
    pickMedia: async () => [{ ...PICKED_PHOTO, ...fields }],
  });

  await waitFor(() => expect(device.showToast).toHaveBeenCalledWith(message, 'error'));
  expect(api.getRequests(TICKET_ROUTE)).toEqual([]);
});

test('a denied permission offers the settings', async () => {
  const { device } = await renderAndPick('editor', { pickMedia: async () => 'permission_denied' });
  await pressButton('Open settings');

  await waitFor(() => expect(device.openSystemSettings).toHaveBeenCalled());
});

test('a cached photo is not downloaded again under a renewed URL', async () => {
  const getCachedPhotoUri = jest.fn(async () => 'file:///cached');
  const dog = { name: 'Tambour', photoUrl: createSignedUrl('a', 'renewed') };
  const { device } = await renderScreen(<DogAvatar dog={dog} />, { device: { getCachedPhotoUri } });

  await waitFor(() =>
    expect(
      JSON.stringify(screen.UNSAFE_getByProps({ accessibilityLabel: '' }).props.source),
    ).toContain('file:///cached'),
  );
  expect(getCachedPhotoUri).toHaveBeenCalledWith({ mediaId: 'a', size: 'thumbnail' });
  expect(device.downloadPhoto).not.toHaveBeenCalled();
});

test('an expired photo URL is renewed', async () => {
  const downloadPhoto = jest
    .fn()
    .mockRejectedValueOnce(new Error('403'))
    .mockResolvedValue('file:///a');
  await renderScreen(<DogAvatar dog={{ name: 'Tambour', photoUrl: createSignedUrl('a') }} />, {
    api: RENEWAL_RESPONSES,
    device: { downloadPhoto },
  });

  await waitFor(() => expect(downloadPhoto.mock.calls[1]?.[1]).toContain('signature=renewed'));
});

test('a video that cannot play shows a message', async () => {
  await renderScreen(<MediaGallery media={[createMediaView('a', 'video')]} canDelete={false} />, {
    api: RENEWAL_RESPONSES,
    device: { VideoPlayer: ({ onError }) => <Button label="Fail to decode" onPress={onError} /> },
  });
  await pressButton('Video 1 of 1');
  await pressButton('Fail to decode');

  expect(await screen.findByText(/This video cannot be played/)).toBeOnTheScreen();
});

test('the author removes the photo that the viewer is showing', async () => {
  const { api } = await renderScreen(
    <MediaGallery media={[createMediaView('a'), createMediaView('b')]} canDelete />,
    { api: { 'DELETE /media/:id': null } },
  );
  await pressButton('Photo 1 of 2');
  await pressButton('Next');
  await pressButton('Remove the photo');
  await pressButton('Remove');

  await waitFor(() =>
    expect(api.getRequests('DELETE /media/:id')).toMatchObject([{ params: { id: 'b' } }]),
  );
});

test('a certificate opens from a fresh URL', async () => {
  const { device } = await renderScreen(
    <CertificateCard dog={{ id: 'dog-1', certificateUrl: createSignedUrl('a') }} />,
    { api: RENEWAL_RESPONSES },
  );
  await pressButton(/Open the PDF/);

  const url = `https://kennel.example${createSignedUrl('a', 'renewed')}`;
  await waitFor(() =>
    expect(device.saveFile).toHaveBeenCalledWith(
      expect.objectContaining({ url, mimeType: 'application/pdf' }),
    ),
  );
});
