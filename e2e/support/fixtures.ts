import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '@/domain/language';
import { createI18n } from '@/i18n/i18n';

import { captureScreen, type CaptureOptions } from './captureScreen';
import { PreviewApp } from './previewApp';

type Fixtures = {
  language: Language;
  t: TFunction;
  app: PreviewApp;
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
};

export const test = baseTest.extend<Fixtures>({
  language: ({ locale }, provide) => provide(locale === 'fr-FR' ? 'fr' : 'en'),
  t: ({ language }, provide) => provide(createI18n(language).t),
  app: async ({ page, language }, provide) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    // Without Metro's sockets, editing a file cannot reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);

    await provide(new PreviewApp(page, language));
    expect(errorMessages).toEqual([]);
  },
  capture: ({ page }, provide, { project }) => {
    const outputDirectory = `screenshots/${project.name.replace('screenshots-', '')}`;
    return provide((name, options) =>
      captureScreen(page, `${outputDirectory}/${name}.png`, options),
    );
  },
});

export { expect };
