export const PHOTO_SIZES = ['display', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The longest edge of each size that the server stores. */
export const PHOTO_EDGE_PIXELS: Record<PhotoSize, number> = { display: 2048, thumbnail: 480 };
