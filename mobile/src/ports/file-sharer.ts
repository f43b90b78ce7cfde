export interface SharedFile {
  name: string;
  mediaType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface FileSharer {
  /** Opens the system's sheet, from which the file is viewed, saved or sent. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` left for other apps to read. */
  deleteSharedFiles(): Promise<void>;
}
