export const MAX_UPLOAD_BYTES = 2 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 25_000_000;

/** Both bind the image that the app sends and the one that the server stores. */
export const MAX_IMAGE_BYTES = 2_000_000;
export const MAX_IMAGE_SIDE = 2000;
