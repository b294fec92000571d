// MP4, MOV and HEIC files are sequences of boxes (ISO/IEC 14496-12).
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const ESSENTIAL_BOX_TYPES = ['moov', 'moof', 'mdat'];
// Far more than a video of one fragment per frame has.
const MAX_BOX_COUNT = 100_000;

interface Box {
  type: string;
  contentStart: number;
  end: number;
}

export interface ByteSource {
  size: number;
  read(start: number, end: number): Buffer;
}

function listBoxes(source: ByteSource, start = 0, end = source.size): Box[] {
  const boxes: Box[] = [];
  let offset = start;
  while (offset + LARGE_HEADER_BYTES <= end && boxes.length < MAX_BOX_COUNT) {
    const header = source.read(offset, offset + LARGE_HEADER_BYTES);
    // Size 1 means that a 64-bit size follows the type, and size 0 that the box runs to the end.
    const isLarge = header.readUInt32BE(0) === 1;
    const size = isLarge
      ? Number(header.readBigUInt64BE(8))
      : header.readUInt32BE(0) || end - offset;
    if (size < HEADER_BYTES) break;
    const contentStart = offset + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
    offset += size;
    boxes.push({ type: header.toString('latin1', 4, 8), contentStart, end: offset });
  }
  return boxes;
}

/** Only essential boxes count, since some cameras append a trailer that is not a box. */
export function isTruncated(source: ByteSource): boolean {
  return listBoxes(source).some(
    (box) => box.end > source.size && ESSENTIAL_BOX_TYPES.includes(box.type),
  );
}

/** Returns the seconds declared in the `mvhd` box, which honours edit lists, or null if unknown. */
export function readMovieDuration(source: ByteSource): number | null {
  const movie = listBoxes(source).find((box) => box.type === 'moov');
  const children = movie ? listBoxes(source, movie.contentStart, movie.end) : [];
  const movieHeader = children.find((box) => box.type === 'mvhd');
  const isFragmented = children.some((box) => box.type === 'mvex');
  if (!movieHeader || isFragmented) return null;

  const fields = source.read(movieHeader.contentStart, movieHeader.contentStart + 32);
  const has64BitTimes = fields.readUInt8(0) === 1;
  const timescale = fields.readUInt32BE(has64BitTimes ? 20 : 12);
  const duration = has64BitTimes ? Number(fields.readBigUInt64BE(24)) : fields.readUInt32BE(16);
  return duration > 0 ? duration / timescale : null;
}
