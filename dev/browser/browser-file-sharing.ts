/** Stands in for the share sheet with a download, and for the document picker with a file input. */
import { getDocumentAsync } from 'expo-document-picker';

import type { FileSharing } from '@/lib/services/file-sharing';

export const browserFileSharing: FileSharing = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile(maxByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    const bytes = file.size > maxByteCount ? null : new Uint8Array(await file.arrayBuffer());
    return { name: file.name, bytes };
  },
};
