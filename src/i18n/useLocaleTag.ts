import { createContext, useContext } from 'react';

import { DEFAULT_LANGUAGE, type Language } from '@/domain/language';

const DEFAULT_LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

type DeviceLocale = {
  languageCode: string | null;
  regionCode: string | null;
};

/** Returns the regional variant of `language` that is in `deviceLocales`, or its default variant. */
export function resolveLocaleTag(
  language: Language,
  deviceLocales: readonly DeviceLocale[],
): string {
  const regionCode = deviceLocales.find(
    ({ languageCode }) => languageCode === language,
  )?.regionCode;
  return regionCode ? `${language}-${regionCode}` : DEFAULT_LOCALE_TAGS[language];
}

export const LocaleTagContext = createContext(DEFAULT_LOCALE_TAGS[DEFAULT_LANGUAGE]);

/** Returns the BCP 47 tag to format dates and times with. */
export function useLocaleTag(): string {
  return useContext(LocaleTagContext);
}
