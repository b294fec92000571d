/** Reads a picked file, then releases its object URL. */
export async function consumePickedFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const buffer = await (await fetch(uri)).arrayBuffer();
  URL.revokeObjectURL(uri);
  return new Uint8Array(buffer);
}
