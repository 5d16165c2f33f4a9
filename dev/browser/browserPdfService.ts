import { Asset } from 'expo-asset';

import type { PdfDocument, PdfService } from '@/services/pdfService';
import { FONT_ASSETS } from '@/theme/fontAssets';

function buildFontFaceRules(): string {
  return Object.entries(FONT_ASSETS)
    .map(([family, asset]) => {
      const url = new URL(Asset.fromModule(asset).uri, window.location.href);
      return `@font-face { font-family: ${family}; src: url("${url}"); }`;
    })
    .join('\n');
}

/** Gives the tab the width and the margins of the printed page. */
function buildScreenRule({ pageSize, pageMargin }: PdfDocument): string {
  const declarations = `width: ${pageSize.width}pt; margin: auto; padding: ${pageMargin}pt;`;
  return `@media screen { body { ${declarations} } }`;
}

/** Opens the document in a new tab, from which the browser prints it. */
export const browserPdfService: PdfService = {
  async sharePdf(pdfDocument) {
    const styleElement = `<style>${buildFontFaceRules()}${buildScreenRule(pdfDocument)}</style>`;
    const blob = new Blob([pdfDocument.html, styleElement], { type: 'text/html' });
    if (window.open(URL.createObjectURL(blob)) === null) {
      throw new Error(`the browser blocked the tab for fileName "${pdfDocument.fileName}"`);
    }
  },
};
