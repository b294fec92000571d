import decode from 'heic-decode';

// libheif reports damaged files with console.log, which would corrupt the server's JSON log.
console.log = () => undefined;

export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** Returns the upright pixels, or null for a damaged file. Blocks its thread for seconds. */
export default async function decodeHeic(buffer: Uint8Array): Promise<RgbaImage | null> {
  try {
    return await decode({ buffer });
  } catch {
    return null;
  }
}
