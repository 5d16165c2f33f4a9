export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

export const DEFAULT_LANGUAGE: Language = 'en';

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}

/** Resolves "system" to the first supported entry of `deviceLanguageCodes`, or `DEFAULT_LANGUAGE`. */
export function resolveLanguage(
  preference: Language | 'system',
  deviceLanguageCodes: readonly (string | null)[],
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
