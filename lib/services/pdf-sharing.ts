/** The interface to the platform's PDF renderer. */

export const PAPER_SIZES_PT = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;
export const PAGE_MARGIN_PT = 36;

export type PaperSize = keyof typeof PAPER_SIZES_PT;

export interface PdfDocument {
  name: string;
  /** Declares no page margin: the renderer adds `PAGE_MARGIN_PT` on every side. */
  html: string;
  paperSize: PaperSize;
}

export interface PdfSharing {
  /** Renders `html` to a temporary PDF, shares it and removes it afterwards. */
  sharePdf(document: PdfDocument): Promise<void>;
}
