export function getMediaFilePath(mediaId: string): string {
  return `/api/v1/media/${mediaId}/file`;
}

/** Returns the part of a signed URL that stays the same when the URL is renewed. */
export function getMediaId(signedUrl: string): string {
  const mediaId = /\/media\/([^/]+)\/file/.exec(signedUrl)?.[1];
  if (!mediaId) throw new Error('signedUrl is not a media URL.');
  return mediaId;
}
