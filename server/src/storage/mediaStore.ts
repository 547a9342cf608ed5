/** Keeps image files by name. The server makes the names, and never reuses one. */
export interface MediaStore {
  /** Resolves once the file would survive a power cut. */
  put(name: string, bytes: Buffer): Promise<void>;
  /** Null if there is no such file. */
  get(name: string): Promise<Buffer | null>;
  /** Deleting a file that is not there succeeds. */
  delete(name: string): Promise<void>;
}

/** Subfolders keep each folder small. Every store has this layout, so any tool can copy between them. */
export function pathOf(name: string): string {
  return `${name.slice(0, 2)}/${name}`;
}
