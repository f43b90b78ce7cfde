import type { ImageEditor } from '../ports/image-editor';

export const phoneImageEditor: ImageEditor = {};
