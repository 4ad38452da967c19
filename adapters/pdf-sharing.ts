/** `PdfSharing` on expo-print and the share sheet. */
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfSharing } from '@/lib/services/pdf-sharing';

export const pdfSharing: PdfSharing = {
  async sharePdf({ name, html }) {
    const file = new File((await printToFileAsync({ html })).uri);
    try {
      file.rename(name);
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    } finally {
      file.delete();
    }
  },
};
