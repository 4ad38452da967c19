/** Stands in for the PDF renderer by opening the page at paper width in a new tab, from which it can be printed. */
import { PAGE_MARGIN_PT, PAPER_SIZES_PT, type PdfSharing } from '@/lib/services/pdf-sharing';

export const browserPdfSharing: PdfSharing = {
  async sharePdf({ html, paperSize }) {
    const contentWidthPt = PAPER_SIZES_PT[paperSize].width - 2 * PAGE_MARGIN_PT;
    const pageStyle = `<style>
      @page { margin: ${PAGE_MARGIN_PT}pt; }
      @media screen { body { width: ${contentWidthPt}pt; margin: ${PAGE_MARGIN_PT}pt auto; } }
    </style>`;
    const page = html.replace('</head>', `${pageStyle}</head>`);
    open(URL.createObjectURL(new Blob([page], { type: 'text/html' })));
  },
};
