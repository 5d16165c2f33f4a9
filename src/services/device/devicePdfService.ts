import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { FONT_ASSETS } from '@/theme/fontAssets';

import type { PdfDocument, PdfService } from '../pdfService';
import { prepareExportFile } from './temporaryFiles';

const HEAD_END_TAG = '</head>';

export const devicePdfService: PdfService = { sharePdf };

async function sharePdf({ fileName, html, pageSize, pageMargin }: PdfDocument): Promise<void> {
  const { uri } = await printToFileAsync({
    html: await embedFonts(html),
    width: pageSize.width,
    height: pageSize.height,
    margins: { top: pageMargin, right: pageMargin, bottom: pageMargin, left: pageMargin },
    // Android's WebView otherwise applies the system font scale to the page.
    textZoom: 100,
  });

  // expo-print names its output with a UUID, which the recipient would see.
  const exportFile = prepareExportFile(fileName);
  await new File(uri).move(exportFile, { overwrite: true });
  await shareAsync(exportFile.uri, { mimeType: 'application/pdf' });
}

/** Adds a `@font-face` rule per face to `html`. The printing web view cannot load app assets. */
async function embedFonts(html: string): Promise<string> {
  if (!html.includes(HEAD_END_TAG)) throw new Error(`html has no "${HEAD_END_TAG}" tag`);

  const rules = await Promise.all(
    Object.entries(FONT_ASSETS).map(([family, moduleId]) => buildFontFaceRule(family, moduleId)),
  );
  return html.replace(HEAD_END_TAG, `<style>${rules.join('\n')}</style>${HEAD_END_TAG}`);
}

async function buildFontFaceRule(family: string, moduleId: number): Promise<string> {
  // In an Android release build a font is a raw resource, which `downloadAsync` copies to a file.
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`asset of font family "${family}" has no localUri`);

  const base64 = await new File(localUri).base64();
  return `@font-face { font-family: '${family}'; src: url(data:font/ttf;base64,${base64}); }`;
}
