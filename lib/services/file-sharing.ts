/** The interface to the share sheet and the document picker. */

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileSharing {
  /** Shares a temporary file and removes it afterwards. */
  shareFile(file: TextFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
