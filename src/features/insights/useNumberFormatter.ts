import { useTranslation } from 'react-i18next';

/** Returns a function that writes a number with the separators of the app's language. */
export function useNumberFormatter(): (value: number) => string {
  const { t } = useTranslation();
  // The mean count of a single stone, 1 / 24, needs a second digit to differ from zero.
  return (value) => t('insights.number', { value, maximumFractionDigits: value < 1 ? 2 : 1 });
}
