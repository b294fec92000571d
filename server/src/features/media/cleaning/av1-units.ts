// An AV1 packet is a sequence of open bitstream units (OBUs).
import { isHdr10Plus } from './nal-units.ts';

const EXTENSION_FLAG = 0b100;
const SIZE_FLAG = 0b10;
const METADATA_UNIT_TYPE = 5;
// Higher types are padding or reserved.
const LAST_PICTURE_UNIT_TYPE = 8;
const KEPT_METADATA_TYPES = Object.values({
  contentLightLevel: 1,
  masteringDisplay: 2,
  scalability: 3,
});
const T35_METADATA_TYPE = 4;

function readLeb128(bytes: Buffer, start: number): { value: number; end: number } {
  let value = 0;
  for (let offset = start; ; offset += 1) {
    const byte = bytes.readUInt8(offset);
    value += (byte & 0x7f) * 0x80 ** (offset - start);
    if (byte < 0x80) return { value, end: offset + 1 };
  }
}

function isKeptUnit(unitType: number, payload: Buffer): boolean {
  if (unitType !== METADATA_UNIT_TYPE) return unitType > 0 && unitType <= LAST_PICTURE_UNIT_TYPE;
  const metadataType = readLeb128(payload, 0);
  return metadataType.value === T35_METADATA_TYPE
    ? isHdr10Plus(payload.subarray(metadataType.end))
    : KEPT_METADATA_TYPES.includes(metadataType.value);
}

export function cleanAv1Packet(packet: Buffer): Buffer {
  const keptUnits: Buffer[] = [];
  for (let start = 0; start < packet.length;) {
    const header = packet.readUInt8(start);
    const headerEnd = start + (header & EXTENSION_FLAG ? 2 : 1);
    // A unit without a size runs to the end of the packet.
    const size =
      header & SIZE_FLAG
        ? readLeb128(packet, headerEnd)
        : { value: packet.length - headerEnd, end: headerEnd };
    const end = size.end + size.value;
    if (isKeptUnit(header >> 3, packet.subarray(size.end, end))) {
      keptUnits.push(packet.subarray(start, end));
    }
    start = end;
  }
  return Buffer.concat(keptUnits);
}
