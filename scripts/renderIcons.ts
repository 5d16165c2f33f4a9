// Renders the icons and splash images. Usage: npx tsx scripts/renderIcons.ts
import path from 'node:path';

import { chromium } from 'playwright-core';

import { findChromiumPath } from './chromiumPath';
import * as artwork from './iconArtwork';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** `size` is the side of the square image, in pixels. */
const IMAGES_BY_PATH: Record<string, { size: number; svg: string }> = {
  'assets/icon.png': { size: 1024, svg: artwork.buildAppIcon() },
  'assets/adaptive-icon-background.png': { size: 432, svg: artwork.buildAdaptiveBackground() },
  'assets/adaptive-icon-foreground.png': { size: 432, svg: artwork.buildAdaptiveForeground() },
  'assets/adaptive-icon-monochrome.png': { size: 432, svg: artwork.buildAdaptiveMonochrome() },
  'assets/notification-icon.png': { size: 96, svg: artwork.buildNotificationIcon() },
  'assets/splash-light.png': { size: 768, svg: artwork.buildSplashImage('light') },
  'assets/splash-dark.png': { size: 768, svg: artwork.buildSplashImage('dark') },
  'dev/assets/favicon.png': { size: 48, svg: artwork.buildFavicon() },
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const [outputPath, { size, svg }] of Object.entries(IMAGES_BY_PATH)) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
      // Chromium writes no alpha channel when every pixel is opaque, as the App Store requires.
      await page.screenshot({ path: path.join(REPOSITORY_ROOT, outputPath), omitBackground: true });
      console.log(`${outputPath} (${size} px)`);
    }
  } finally {
    await browser.close();
  }
}

renderIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
