import type { Rectangle, Size } from '@vos/domain/documents/box';

export interface LocalImage extends Size {
  uri: string;
}

/** Applied to the upright image in the order of these fields. */
export interface ImageEdit {
  crop?: Rectangle;
  size: Size;
  clockwiseDegrees?: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1. PNG ignores it. */
  quality: number;
}

export interface ImageEditor {
  /** The size after EXIF orientation is applied. Rejects when the file is not a readable image. */
  measureImage(uri: string): Promise<Size>;
  /** Writes the result to a temporary file. */
  editImage(uri: string, edit: ImageEdit): Promise<LocalImage>;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  deleteTemporaryFiles(): Promise<void>;
}
