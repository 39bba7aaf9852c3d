export interface FileStore {
  put(name: string, bytes: Uint8Array): Promise<void>;
  get(name: string): Promise<Buffer | null>;
  /** Removing a missing file is not an error. */
  remove(name: string): Promise<void>;
}
