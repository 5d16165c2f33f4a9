import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createCacheFile, readSharedFile } from '@tests/support/deviceFiles';

import { devicePdfService } from './devicePdfService';

// expo-file-system runs on the in-memory native module that it publishes for Jest.
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// Jest gives every asset the same module id; Metro gives each its own.
jest.mock('@expo-google-fonts/lora/400Regular', () => ({ Lora_400Regular: 1 }));
jest.mock('@expo-google-fonts/lora/400Regular_Italic', () => ({ Lora_400Regular_Italic: 2 }));
jest.mock('@expo-google-fonts/inter/400Regular', () => ({ Inter_400Regular: 3 }));
jest.mock('@expo-google-fonts/inter/600SemiBold', () => ({ Inter_600SemiBold: 4 }));

const DOCUMENT = {
  fileName: 'reading-2027-01-09.pdf',
  html: '<!DOCTYPE html><html><head></head><body>Jera</body></html>',
  pageSize: { width: 595, height: 842 },
  pageMargin: 48,
};

/** Like a raw resource of an Android release build, it has no file until `downloadAsync`. */
function createFontAsset(moduleId: number) {
  return {
    localUri: null,
    downloadAsync: async () => {
      const fontFile = new File(Paths.cache, `ExponentAsset-${moduleId}.ttf`);
      fontFile.write(Uint8Array.of(0, 0, moduleId));
      return { localUri: fontFile.uri };
    },
  };
}

/** Stores `html` as the content of the PDF file. */
async function printToFile({ html }: { html: string }) {
  const pdfFile = createCacheFile('Print/5f0c.pdf', html);
  return { uri: pdfFile.uri, numberOfPages: 1 };
}

beforeEach(() => {
  jest.clearAllMocks();
  Paths.cache.create({ overwrite: true, intermediates: true });
  jest.mocked(Asset.fromModule).mockImplementation(createFontAsset);
  jest.mocked(printToFileAsync).mockImplementation(printToFile);
});

describe('sharePdf', () => {
  it('shares a PDF file named fileName', async () => {
    await devicePdfService.sharePdf(DOCUMENT);

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/Exports/reading-2027-01-09.pdf', {
      mimeType: 'application/pdf',
    });
  });

  it('prints with pageSize and pageMargin at the default text size', async () => {
    await devicePdfService.sharePdf(DOCUMENT);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: expect.any(String),
      width: 595,
      height: 842,
      margins: { top: 48, right: 48, bottom: 48, left: 48 },
      textZoom: 100,
    });
  });

  it.each([
    ['Lora_400Regular', 'AAAB'],
    ['Lora_400Regular_Italic', 'AAAC'],
    ['Inter_400Regular', 'AAAD'],
    ['Inter_600SemiBold', 'AAAE'],
  ])('embeds the file of %s as base64', async (family, expectedBase64) => {
    await devicePdfService.sharePdf(DOCUMENT);

    await expect(readSharedFile()).resolves.toContain(
      `@font-face { font-family: '${family}'; src: url(data:font/ttf;base64,${expectedBase64}); }`,
    );
  });

  it('adds only a style element, at the end of the head', async () => {
    await devicePdfService.sharePdf(DOCUMENT);

    expect((await readSharedFile()).split(/<style>.*<\/style>/s)).toEqual([
      '<!DOCTYPE html><html><head>',
      '</head><body>Jera</body></html>',
    ]);
  });

  it('replaces an earlier document with the same fileName', async () => {
    await devicePdfService.sharePdf(DOCUMENT);
    await devicePdfService.sharePdf({ ...DOCUMENT, html: '<head></head><body>Fehu</body>' });

    await expect(readSharedFile()).resolves.toContain('<body>Fehu</body>');
  });

  it('rejects html without a head', async () => {
    await expect(devicePdfService.sharePdf({ ...DOCUMENT, html: '<p>Jera</p>' })).rejects.toThrow(
      'html has no "</head>" tag',
    );
  });

  it('rejects without sharing when printing fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('render failed'));

    await expect(devicePdfService.sharePdf(DOCUMENT)).rejects.toThrow('render failed');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
