/** Shares unencrypted files from a cache directory that is emptied afterwards. */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const DIRECTORY_NAME = 'shared-files';
/** Where expo-print writes a PDF and expo-document-picker copies a file, on both platforms. */
const LIBRARY_DIRECTORY_NAMES = ['Print', 'DocumentPicker'];
/** On Android the receiving app can still be reading the file when the share sheet has closed. */
const ANDROID_REMOVAL_DELAY_MS = 60_000;

let shareCount = 0;

interface SharedFileType {
  name: string;
  mimeType: string;
  /** iOS's Uniform Type Identifier. */
  uti?: string;
}

function removeDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Removes what a kill during an earlier share or import left behind. */
export function removeTemporaryFiles(): void {
  for (const name of [DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    removeDirectory(new Directory(Paths.cache, name));
  }
}

export async function shareTemporaryFile(
  { name, mimeType, uti }: SharedFileType,
  writeFile: (file: File) => void | Promise<void>,
): Promise<void> {
  // Each share has its own directory, so a delayed removal cannot take a later file of the same name.
  shareCount += 1;
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, String(shareCount));
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, name);
    await writeFile(file);
    await shareAsync(file.uri, { mimeType, UTI: uti });
  } finally {
    if (Platform.OS === 'android') setTimeout(() => removeDirectory(directory), ANDROID_REMOVAL_DELAY_MS);
    else removeDirectory(directory);
  }
}
