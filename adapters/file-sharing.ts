/** `FileSharing` on the share sheet and the document picker. */
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FileSharing } from '@/lib/services/file-sharing';

import { shareTemporaryFile } from './temporary-files';

export const fileSharing: FileSharing = {
  shareFile: ({ text, ...fileType }) => shareTemporaryFile(fileType, (file) => file.write(text)),

  async pickFile(maxByteCount) {
    // No type filter: mail and cloud apps often label a JSON file as text or as binary data.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    try {
      return { name: asset.name, bytes: cachedCopy.size > maxByteCount ? null : await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },
};
