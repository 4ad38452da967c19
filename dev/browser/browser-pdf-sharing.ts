/** Stands in for the PDF renderer by opening the page in a new tab, from which it can be printed. */
import type { PdfSharing } from '@/lib/services/pdf-sharing';

export const browserPdfSharing: PdfSharing = {
  async sharePdf({ html }) {
    open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
