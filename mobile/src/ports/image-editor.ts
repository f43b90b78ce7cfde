export type ImageEditor = object;
