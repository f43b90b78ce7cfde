export const MAX_NAME_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NOTES_LENGTH = 500;
export const MAX_LANDMARK_LENGTH = 200;
export const MAX_REFERENCE_LENGTH = 64;
export const MAX_JSON_BODY_BYTES = 64 * 1024;
export const PAGE_SIZE = 50;
