export type JsonFile = {
  fileName: string;
  text: string;
};

export type PickedFile = {
  fileName: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy that the picker made. */
  dispose(): void;
};

export type FileService = {
  /** Opens the share sheet. It resolves alike whether the user kept the file or cancelled. */
  shareFile(file: JsonFile): Promise<void>;
  /**
   * Writes `file` into a directory that the user picks, and rejects unless it reads back
   * unchanged. It is null where the share sheet already offers a directory.
   */
  saveFileToDirectory: ((file: JsonFile) => Promise<'saved' | 'cancelled'>) | null;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the backups and PDF documents that earlier calls left in the cache directory. */
  deleteTemporaryFiles(): Promise<void>;
};
