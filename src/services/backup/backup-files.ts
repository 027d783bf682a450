export interface PickedFile {
  /** In bytes. Known before the contents are read. */
  size: number;
  /** Decodes the contents as UTF-8. Rejects if the file cannot be read. */
  readText(): Promise<string>;
}

/** The system's share sheet and document picker. */
export interface BackupFiles {
  /** Offers `text` as a UTF-8 JSON file. `name` includes the extension. Rejects on a failure. */
  shareFile(file: { name: string; text: string }): Promise<'shared' | 'cancelled'>;
  /** Accepts a file of any type. Resolves with null if the user cancels, and rejects on a failure. */
  pickFile(): Promise<PickedFile | null>;
}
