/** Private storage that the system never purges. Paths are relative, with `/` between directories. */
export interface FileStore {
  /** Resolves with undefined for a missing file. */
  readText(path: string): Promise<string | undefined>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** Creates missing directories. A crash never leaves the file partly written. */
  writeFile(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  /** Both do nothing when `path` is missing. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}
