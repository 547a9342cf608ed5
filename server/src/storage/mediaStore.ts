/** Keeps image files by name. The server makes the names, and never reuses one. */
export interface MediaStore {
  /** Resolves once the file would survive a power cut. */
  put(name: string, bytes: Buffer): Promise<void>;
  /** Null if there is no such file. */
  get(name: string): Promise<Buffer | null>;
  /** Deleting a file that is not there succeeds. */
  delete(name: string): Promise<void>;
}
