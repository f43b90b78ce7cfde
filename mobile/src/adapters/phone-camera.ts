import type { Camera } from '../ports/camera';

export const phoneCamera: Camera = {};
