import { fstatSync, readSync, writeSync } from 'node:fs';
import { MEGABYTE } from '@kennel/domain/limits';
import { findDurationError } from '@kennel/domain/media/file-limits';
import {
  Conversion,
  CustomSource,
  EncodedVideoPacketSource,
  Input,
  type InputTrack,
  Logging,
  LogLevel,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  PCM_AUDIO_CODECS,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
  UnsupportedInputFormatError,
} from 'mediabunny';
import { type ByteSource, isTruncated, readMovieDuration } from './iso-boxes.ts';
import { filterUserData } from './video-bitstream.ts';

// Covers the rewritten index. A sample table that repeats its data would otherwise fill the disk.
const MAX_GROWTH_BYTES = 4 * MEGABYTE;
const MAX_PACKETS_PER_TRACK = 60_000;
const MAX_EDGE_PIXELS = 65_535;

Logging.level = LogLevel.Silent;

/** File descriptors, which all threads of a process share. */
export interface RemuxRequest {
  inputFd: number;
  outputFd: number;
}

export type RemuxResult =
  | { status: 'unsupported' | 'damaged' | 'too_long' }
  | { status: 'cleaned'; contentType: string; width: number; height: number; durationSec: number };

function createSource(fd: number): ByteSource {
  return {
    size: fstatSync(fd).size,
    read(start, end) {
      const bytes = Buffer.alloc(end - start);
      readSync(fd, bytes, { position: start });
      return bytes;
    },
  };
}

function createTarget(outputFd: number, maxBytes: number): StreamTarget {
  return new StreamTarget(
    new WritableStream<StreamTargetChunk>({
      write({ data, position }) {
        if (position + data.length > maxBytes) throw new Error(`Output exceeds ${maxBytes} bytes.`);
        for (let offset = 0; offset < data.length;) {
          offset += writeSync(outputFd, data, offset, data.length - offset, position + offset);
        }
      },
    }),
  );
}

// The library's own estimate assumes that the first frames' rate holds, which phones do not ensure.
async function countPackets(track: InputTrack): Promise<{ maximumPacketCount: number }> {
  const { packetCount } = await track.computePacketStats(MAX_PACKETS_PER_TRACK);
  return { maximumPacketCount: packetCount };
}

async function copyPrimaryTracks(
  input: Input,
  source: ByteSource,
  outputFd: number,
): Promise<RemuxResult> {
  await input.getFormat();
  // mediabunny converts the first half of a file without complaint.
  if (isTruncated(source)) return { status: 'damaged' };
  const videoTrack = await input.getPrimaryVideoTrack();
  const videoCodec = await videoTrack?.getCodec();
  if (!videoTrack || !videoCodec) return { status: 'unsupported' };

  // The tracks still hold any footage that the user trimmed off the end.
  const durationSec = Math.min(
    await input.computeDuration(),
    readMovieDuration(source) ?? Infinity,
  );
  if (durationSec <= 0) return { status: 'damaged' };
  if (findDurationError(durationSec)) return { status: 'too_long' };

  const width = await videoTrack.getDisplayWidth();
  const height = await videoTrack.getDisplayHeight();
  if (![width, height].every((edge) => edge > 0 && edge <= MAX_EDGE_PIXELS))
    return { status: 'damaged' };

  // Few players read uncompressed sound from an MP4 container.
  const audioCodec = await (await input.getPrimaryAudioTrack())?.getCodec();
  const Format = PCM_AUDIO_CODECS.some((codec) => codec === audioCodec)
    ? MovOutputFormat
    : Mp4OutputFormat;
  const output = new Output({
    format: new Format({ fastStart: 'reserve' }),
    target: createTarget(outputFd, source.size + MAX_GROWTH_BYTES),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    copy: { mode: 'forced' },
    trim: { end: durationSec },
    // Without `tags`, those of the input are copied, location included.
    tags: { creationTime: null },
    video: countPackets,
    audio: countPackets,
  });
  if (conversion.discardedTracks.length > 0) return { status: 'unsupported' };
  for (const track of output.tracks) {
    delete track.metadata.name;
    if (track.source instanceof EncodedVideoPacketSource) filterUserData(track.source, videoCodec);
  }
  await conversion.execute();

  return {
    status: 'cleaned',
    contentType: output.format.mimeType,
    width,
    height,
    durationSec: Math.max(1, Math.round(durationSec)),
  };
}

/** Copies the picture and the sound, without re-encoding and without their metadata. */
export default async function remuxVideo({
  inputFd,
  outputFd,
}: RemuxRequest): Promise<RemuxResult> {
  const source = createSource(inputFd);
  const input = new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({ getSize: () => source.size, read: source.read }),
  });
  try {
    return await copyPrimaryTracks(input, source, outputFd);
  } catch (error) {
    // A system error, such as a full disk, is not the file's fault.
    if (error instanceof Error && 'syscall' in error) throw error;
    return { status: error instanceof UnsupportedInputFormatError ? 'unsupported' : 'damaged' };
  } finally {
    input.dispose();
  }
}
