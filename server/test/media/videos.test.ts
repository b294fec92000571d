import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { expect, test } from 'vitest';
import { readFixture, SECRET_PLACE } from '../support/media-files.ts';
import { setUpTestApi } from '../support/test-api.ts';
import { createAuthor } from './create-author.ts';

const api = setUpTestApi();

const VIDEOS = ['portrait.mp4', 'portrait.mov'];

function openVideo(bytes: Buffer) {
  return new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
}

async function describeTracks(bytes: Buffer) {
  const input = openVideo(bytes);
  const video = await input.getPrimaryVideoTrack();
  const audio = await input.getPrimaryAudioTrack();
  return {
    rotation: await video?.getRotation(),
    audioCodec: await audio?.getCodec(),
    audioSeconds: Math.round((await audio?.computeDuration()) ?? 0),
  };
}

async function readBitstream(bytes: Buffer) {
  const packets = [];
  for (const track of await openVideo(bytes).getVideoTracks()) {
    for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet.data);
  }
  return Buffer.concat(packets);
}

/** Shortens the duration in the movie header and leaves the footage, as a phone's trim tool does. */
function trimWithoutCutting(video: Buffer, seconds: number) {
  const timescaleOffset = video.indexOf('mvhd') + 16;
  video.writeUInt32BE(seconds * video.readUInt32BE(timescaleOffset), timescaleOffset + 4);
  return video;
}

test.each([
  { fileName: 'portrait.mp4', audioCodec: 'aac', audioSeconds: 2 },
  { fileName: 'portrait.mov', audioCodec: 'pcm-s16', audioSeconds: 1 },
])('$fileName keeps its rotation and its sound', async ({ fileName, ...expectedAudio }) => {
  const author = await createAuthor(api);
  const { bytes } = await author.uploadAndDownload('video', readFixture(fileName));

  expect(await describeTracks(bytes)).toEqual({ rotation: 270, ...expectedAudio });
});

test.each(VIDEOS)('%s loses its location, its titles and its data tracks', async (fileName) => {
  const author = await createAuthor(api);
  const original = readFixture(fileName);
  const { bytes } = await author.uploadAndDownload('video', original);

  const metadataPattern = new RegExp(`${SECRET_PLACE}|47\\.6161|loci|tmcd|udta`);
  expect(original.toString('latin1')).toMatch(metadataPattern);
  expect(metadataPattern.exec(bytes.toString('latin1'))?.[0]).toBeUndefined();
});

test.each(['user-data-h264.mp4', 'user-data-hevc.mp4', 'user-data-av1.mp4'])(
  '%s loses the user data inside its bitstream',
  async (fileName) => {
    const author = await createAuthor(api);
    const original = readFixture(fileName);
    const { bytes } = await author.uploadAndDownload('video', original);

    const userDataPattern = new RegExp(`${SECRET_PLACE}|MDPM|x264|x265`);
    expect(original.includes(SECRET_PLACE)).toBe(true);
    expect(userDataPattern.exec(bytes.toString('latin1'))?.[0]).toBeUndefined();
  },
);

test.each([
  { fileName: 'user-data-h264.mp4', lastUserData: SECRET_PLACE },
  { fileName: 'user-data-hevc.mp4', lastUserData: 'vbv-live-multi-pass' },
  { fileName: 'user-data-av1.mp4', lastUserData: SECRET_PLACE },
])('$fileName keeps every byte of its frames', async ({ fileName, lastUserData }) => {
  const author = await createAuthor(api);
  const original = readFixture(fileName);
  const { bytes } = await author.uploadAndDownload('video', original);

  const bitstream = await readBitstream(original);
  // The frames follow the user data and its stop byte.
  const frames = bitstream.subarray(bitstream.lastIndexOf(lastUserData) + lastUserData.length + 1);
  expect((await readBitstream(bytes)).subarray(-frames.length)).toEqual(frames);
});

test.each([
  { message: 'content light level', nalUnit: '4e01900403e8019080' },
  {
    message: 'mastering display',
    nalUnit: '4e01891833c286c41d4c0bb884d03e803d13404200989680000003000180',
  },
])('an HDR video keeps its $message', async ({ nalUnit }) => {
  const author = await createAuthor(api);
  const { bytes } = await author.uploadAndDownload('video', readFixture('user-data-hevc.mp4'));

  expect((await readBitstream(bytes)).toString('hex')).toContain(nalUnit);
});

test('the index comes before the footage, so that playback starts early', async () => {
  const author = await createAuthor(api);
  const { bytes } = await author.uploadAndDownload('video', readFixture('portrait.mov'));

  expect(bytes.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
});

test('the server measures the length and the displayed size', async () => {
  const author = await createAuthor(api);
  const { id, url } = await author.uploadFile('video', readFixture('portrait.mp4'));

  const { media } = await author.ok.get(`/outings/${author.outingId}`);
  expect(media).toEqual([{ id, url, kind: 'video', width: 48, height: 64, durationSec: 2 }]);
});

test('footage that was trimmed off the end does not come back', async () => {
  const author = await createAuthor(api);
  const { bytes } = await author.uploadAndDownload(
    'video',
    trimWithoutCutting(readFixture('vp9.mp4'), 1),
  );

  expect(await openVideo(bytes).computeDuration()).toBeCloseTo(1);
});

test('a video of 61 seconds is refused with the limit', async () => {
  const author = await createAuthor(api);
  const response = await author.attemptUpload('video', readFixture('61-seconds.mp4'));

  expect(response).toMatchObject({ status: 422, error: { code: 'video_too_long', limit: 60 } });
});

test('a video trimmed to 60 seconds is accepted', async () => {
  const author = await createAuthor(api);
  const response = await author.attemptUpload(
    'video',
    trimWithoutCutting(readFixture('61-seconds.mp4'), 60),
  );

  expect(response.status).toBe(204);
});

test('a video whose sound cannot be copied is refused rather than muted', async () => {
  const author = await createAuthor(api);
  const response = await author.attemptUpload('video', readFixture('unsupported-sound.mov'));

  expect(response).toMatchObject({ status: 415, error: { code: 'video_unsupported' } });
});
