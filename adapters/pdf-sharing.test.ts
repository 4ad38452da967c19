import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { pdfSharing } from './pdf-sharing';
import { shareTemporaryFile } from './temporary-files';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('./temporary-files', () => ({ shareTemporaryFile: jest.fn() }));

const DOCUMENT = { name: 'summary.pdf', html: '<head></head><body>Mood</body>', paperSize: 'a4' };
const PRINTED_URI = 'file:///cache/Print/1.pdf';
const temporaryFile = { uri: 'file:///cache/shared-files/1/summary.pdf' };
const moveFile = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  File.mockImplementation((uri) => ({ move: async (destination) => moveFile(uri, destination.uri) }));
  printToFileAsync.mockResolvedValue({ uri: PRINTED_URI });
  shareTemporaryFile.mockImplementation((_, writeFile) => writeFile(temporaryFile));
});

it('prints at the paper size, with margins in the form that the platform reads', async () => {
  await pdfSharing.sharePdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: DOCUMENT.html, margins: { top: 36, right: 36, bottom: 36, left: 36 } },
      android: {
        html: '<head><style>@page { margin: 36pt; }</style></head><body>Mood</body>',
        textZoom: 100,
      },
    }),
  });
});

it('shares the file as a PDF under the document’s name', async () => {
  await pdfSharing.sharePdf(DOCUMENT);

  expect(shareTemporaryFile).toHaveBeenCalledWith(
    { name: 'summary.pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
    expect.any(Function),
  );
});

it('moves the printed file to the temporary one, which leaves no copy in the print cache', async () => {
  await pdfSharing.sharePdf(DOCUMENT);

  expect(moveFile).toHaveBeenCalledWith(PRINTED_URI, temporaryFile.uri);
});

it('rejects when the renderer rejects', async () => {
  printToFileAsync.mockRejectedValue(new Error('PdfWriteException'));

  await expect(pdfSharing.sharePdf(DOCUMENT)).rejects.toThrow('PdfWriteException');
});
