/** The interface to the platform's PDF renderer. */
export interface PdfSharing {
  /** Renders `html` to a temporary PDF, shares it and removes it afterwards. */
  sharePdf(document: { name: string; html: string }): Promise<void>;
}
