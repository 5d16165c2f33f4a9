// Hermes has no Intl.PluralRules, without which i18next applies English rules to every language.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/language';

import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const MESSAGES_BY_LANGUAGE: Record<Language, typeof en> = { en, fr };

/** Creates an instance that is ready synchronously, so no frame renders in another language. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With inline resources and `initAsync: false`, `init` has finished when it returns.
  void instance.init({
    lng: language,
    resources: { [language]: { translation: MESSAGES_BY_LANGUAGE[language] } },
    initAsync: false,
    // React renders strings as text. Escaping would show apostrophes as HTML entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
