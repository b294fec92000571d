// H.264 and HEVC streams are sequences of NAL units. Those of type SEI hold a list of messages.

interface NalSyntax {
  headerBytes: number;
  readType(firstByte: number): number;
  seiTypes: number[];
  /** Whether a unit that is not SEI has a standard meaning, and so cannot hold arbitrary data. */
  isKeptType(type: number): boolean;
  /** Offset, in the configuration record, of the size of the length that precedes each unit. */
  lengthSizeOffset: number;
}

const AVC_FILLER_TYPE = 12;
const AVC_LAST_SLICE_TYPE = 21;
const HEVC_FILLER_TYPE = 38;
const DOLBY_VISION_RPU_TYPE = 62;

const SYNTAX_BY_CODEC: Record<'avc' | 'hevc', NalSyntax> = {
  avc: {
    headerBytes: 1,
    readType: (firstByte) => firstByte & 0x1f,
    seiTypes: [6],
    isKeptType: (type) => type > 0 && type <= AVC_LAST_SLICE_TYPE && type !== AVC_FILLER_TYPE,
    lengthSizeOffset: 4,
  },
  hevc: {
    headerBytes: 2,
    readType: (firstByte) => firstByte >> 1,
    seiTypes: [39, 40],
    isKeptType: (type) => type < HEVC_FILLER_TYPE || type === DOLBY_VISION_RPU_TYPE,
    lengthSizeOffset: 21,
  },
};

/** The SEI payload types that affect seeking, timing or display. Both codecs number them alike. */
const KEPT_PAYLOAD_TYPES = Object.values({
  bufferingPeriod: 0,
  pictureTiming: 1,
  recoveryPoint: 6,
  filmGrain: 19,
  framePacking: 45,
  displayOrientation: 47,
  activeParameterSets: 129,
  masteringDisplay: 137,
  contentLightLevel: 144,
  alternativeTransfer: 147,
  ambientViewing: 148,
  alphaChannel: 165,
});
const REGISTERED_USER_DATA_TYPE = 4;
const HDR10_PLUS_PREFIX = Buffer.from('b5003c000104', 'hex');
const EMULATION_PREVENTION_BYTE = 3;
const STOP_BYTE = 0x80;
const HEVC_ARRAY_COUNT_OFFSET = 22;

/** Other ITU-T T.35 payloads include captions, in which drones write their position. */
export function isHdr10Plus(t35Payload: Buffer): boolean {
  return t35Payload.subarray(0, HDR10_PLUS_PREFIX.length).equals(HDR10_PLUS_PREFIX);
}

function removeEmulationPrevention(bytes: Buffer): Buffer {
  return Buffer.from(bytes.toString('latin1').replaceAll('\0\0\x03', '\0\0'), 'latin1');
}

function addEmulationPrevention(bytes: Buffer): Buffer {
  const escapedBytes: number[] = [];
  for (const byte of bytes) {
    const followsTwoZeros = escapedBytes.at(-1) === 0 && escapedBytes.at(-2) === 0;
    if (followsTwoZeros && byte <= EMULATION_PREVENTION_BYTE) {
      escapedBytes.push(EMULATION_PREVENTION_BYTE);
    }
    escapedBytes.push(byte);
  }
  return Buffer.from(escapedBytes);
}

/** A message's type and size are each the sum of their bytes, up to the first that is not 255. */
function readSeiNumber(bytes: Buffer, start: number): { value: number; end: number } {
  let offset = start;
  while (bytes[offset] === 0xff) offset += 1;
  return { value: (offset - start) * 0xff + (bytes[offset] ?? 0), end: offset + 1 };
}

function listKeptMessages(seiContent: Buffer): Buffer[] {
  const keptMessages: Buffer[] = [];
  for (let start = 0; ;) {
    const type = readSeiNumber(seiContent, start);
    const size = readSeiNumber(seiContent, type.end);
    const end = size.end + size.value;
    // What remains is the stop byte, or a malformed message.
    if (end > seiContent.length) return keptMessages;
    const isKept =
      type.value === REGISTERED_USER_DATA_TYPE
        ? isHdr10Plus(seiContent.subarray(size.end, end))
        : KEPT_PAYLOAD_TYPES.includes(type.value);
    // Zero padding reads as empty messages.
    if (isKept && size.value > 0) keptMessages.push(seiContent.subarray(start, end));
    start = end;
  }
}

/** Returns null if nothing of `unit` is kept. */
function cleanUnit(unit: Buffer, syntax: NalSyntax): Buffer | null {
  if (unit.length < syntax.headerBytes) return null;
  const type = syntax.readType(unit.readUInt8(0));
  if (!syntax.seiTypes.includes(type)) return syntax.isKeptType(type) ? unit : null;

  const messages = listKeptMessages(removeEmulationPrevention(unit.subarray(syntax.headerBytes)));
  if (messages.length === 0) return null;
  const content = addEmulationPrevention(Buffer.concat([...messages, Buffer.of(STOP_BYTE)]));
  return Buffer.concat([unit.subarray(0, syntax.headerBytes), content]);
}

function readPrefixedUnit(bytes: Buffer, offset: number, lengthSize: number): Buffer {
  const start = offset + lengthSize;
  return bytes.subarray(start, start + bytes.readUIntBE(offset, lengthSize));
}

function encodeLength(unit: Buffer, lengthSize: number): Buffer {
  const length = Buffer.alloc(lengthSize);
  length.writeUIntBE(unit.length, 0, lengthSize);
  return length;
}

/** `configuration` is the content of the track's `avcC` or `hvcC` box (ISO/IEC 14496-15). */
export function cleanNalPacket(
  packet: Buffer,
  codec: 'avc' | 'hevc',
  configuration: Buffer,
): Buffer {
  const syntax = SYNTAX_BY_CODEC[codec];
  const lengthSize = (configuration.readUInt8(syntax.lengthSizeOffset) & 0b11) + 1;
  const parts: Buffer[] = [];
  for (let offset = 0; offset + lengthSize < packet.length;) {
    const unit = readPrefixedUnit(packet, offset, lengthSize);
    const cleanedUnit = cleanUnit(unit, syntax);
    if (cleanedUnit) parts.push(encodeLength(cleanedUnit, lengthSize), cleanedUnit);
    offset += lengthSize + unit.length;
  }
  return Buffer.concat(parts);
}

/** An `hvcC` box ends with one array of units per type, SEI included. An `avcC` box has no SEI. */
export function cleanHevcConfiguration(configuration: Buffer): Buffer {
  const arrays: Buffer[] = [];
  let offset = HEVC_ARRAY_COUNT_OFFSET + 1;
  for (let index = 0; index < configuration.readUInt8(HEVC_ARRAY_COUNT_OFFSET); index += 1) {
    // One byte of unit type, then two of unit count.
    const header = Buffer.from(configuration.subarray(offset, offset + 3));
    offset += header.length;
    const units: Buffer[] = [];
    for (let unitIndex = 0; unitIndex < header.readUInt16BE(1); unitIndex += 1) {
      const unit = readPrefixedUnit(configuration, offset, 2);
      const cleanedUnit = cleanUnit(unit, SYNTAX_BY_CODEC.hevc);
      if (cleanedUnit) units.push(Buffer.concat([encodeLength(cleanedUnit, 2), cleanedUnit]));
      offset += 2 + unit.length;
    }
    header.writeUInt16BE(units.length, 1);
    if (units.length > 0) arrays.push(Buffer.concat([header, ...units]));
  }
  const fixedFields = configuration.subarray(0, HEVC_ARRAY_COUNT_OFFSET);
  return Buffer.concat([fixedFields, Buffer.of(arrays.length), ...arrays]);
}
