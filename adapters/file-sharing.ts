/** `FileSharing` on the cache directory, the share sheet and the document picker. */
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/lib/services/file-sharing';

export const fileSharing: FileSharing = {
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    try {
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    } finally {
      if (file.exists) file.delete();
    }
  },

  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readText: () => file.text() };
  },
};
