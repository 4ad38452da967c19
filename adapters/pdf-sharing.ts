/** `PdfSharing` on expo-print and the share sheet. */
import { File } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_PT, PAPER_SIZES_PT, type PdfSharing } from '@/lib/services/pdf-sharing';

import { shareTemporaryFile } from './temporary-files';

/** iOS takes margins as an option and Android as CSS. Android's WebView also follows the system text size. */
function getPlatformOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return {
      html,
      margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
    };
  }
  const marginStyle = `<style>@page { margin: ${PAGE_MARGIN_PT}pt; }</style>`;
  return { html: html.replace('</head>', `${marginStyle}</head>`), textZoom: 100 };
}

export const pdfSharing: PdfSharing = {
  sharePdf: ({ name, html, paperSize }) =>
    shareTemporaryFile({ name, mimeType: 'application/pdf', uti: 'com.adobe.pdf' }, async (file) => {
      const { uri } = await printToFileAsync({ ...PAPER_SIZES_PT[paperSize], ...getPlatformOptions(html) });
      await new File(uri).move(file);
    }),
};
