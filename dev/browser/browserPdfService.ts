import { Asset } from 'expo-asset';

import type { PdfService } from '@/services/pdfService';
import { FONT_ASSETS } from '@/theme/fontAssets';

function buildFontFaceRules(): string {
  return Object.entries(FONT_ASSETS)
    .map(([family, asset]) => {
      const url = new URL(Asset.fromModule(asset).uri, window.location.href);
      return `@font-face { font-family: ${family}; src: url("${url}"); }`;
    })
    .join('\n');
}

/** Opens the document in a new tab, from which the browser prints it. */
export const browserPdfService: PdfService = {
  async sharePdf({ html }) {
    const blob = new Blob([html, `<style>${buildFontFaceRules()}</style>`], { type: 'text/html' });
    window.open(URL.createObjectURL(blob));
  },
};
