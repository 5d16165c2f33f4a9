import { useLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useStoneLabels } from '@/components/runes/useStoneLabels';
import type { Language } from '@/domain/language';
import type { LocalDate } from '@/domain/localDate';
import type { OrientedRune } from '@/domain/rune';
import { useLanguage } from '@/i18n/useLanguage';
import { useDateFormatter } from '@/state/useDateFormatter';

import { getPageSize, type PageSize } from './pageSize';

/** What a document takes from the app's language and the device's region. */
export type DocumentLocale = {
  t: TFunction;
  language: Language;
  pageSize: PageSize;
  /** Always includes the year, because a document is also read in later years. */
  formatDate: (localDate: LocalDate) => string;
  getStoneName: (stone: OrientedRune) => string;
};

export function useDocumentLocale(): DocumentLocale {
  const { t } = useTranslation();
  const language = useLanguage();
  const [{ regionCode }] = useLocales();
  const formatDate = useDateFormatter();
  const { getStoneName } = useStoneLabels();

  return {
    t,
    language,
    pageSize: getPageSize(regionCode),
    formatDate: (localDate) => formatDate(localDate, 'dayMonthYear'),
    getStoneName,
  };
}
