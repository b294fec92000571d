import type { EncodedVideoPacketSource, VideoCodec } from 'mediabunny';
import { cleanAv1Packet } from './av1-units.ts';
import { cleanHevcConfiguration, cleanNalPacket } from './nal-units.ts';

function cleanPacket(packet: Buffer, codec: VideoCodec, configuration: Buffer): Buffer {
  switch (codec) {
    case 'avc':
    case 'hevc':
      return cleanNalPacket(packet, codec, configuration);
    case 'av1':
      return cleanAv1Packet(packet);
    // These formats define no user data.
    case 'vp8':
    case 'vp9':
    case 'prores':
      return packet;
  }
}

/**
 * Removes user data, in which cameras write their position and model, from every packet added to
 * `source`. It wraps `add` because a `Conversion` has no callback for the packets that it copies.
 */
export function filterUserData(source: EncodedVideoPacketSource, codec: VideoCodec): void {
  const addPacket = source.add.bind(source);
  source.add = (packet, { decoderConfig } = {}) => {
    const configuration = Buffer.from((decoderConfig?.description ?? []) as Uint8Array);
    const { buffer, byteOffset, byteLength } = packet.data;
    const data = cleanPacket(Buffer.from(buffer, byteOffset, byteLength), codec, configuration);
    const cleanedConfig =
      decoderConfig && codec === 'hevc'
        ? { ...decoderConfig, description: cleanHevcConfiguration(configuration) }
        : decoderConfig;
    return addPacket(packet.clone({ data }), { decoderConfig: cleanedConfig });
  };
}
