/** The interface to the share sheet and the document picker. */

interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

interface PickedFile {
  name: string;
  /** Null when the file is larger than `maxByteCount`, in which case it was not read. */
  bytes: Uint8Array | null;
}

export interface FileSharing {
  /** Shares a temporary file and removes it afterwards. */
  shareFile(file: TextFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
}
