import type { LocalDate } from '@/domain/localDate';
import { formatLocalDate, type DateStyle } from '@/i18n/dateFormat';
import { useLocaleTag } from '@/i18n/useLocaleTag';

import { useToday } from './storeHooks';

export type DateFormatter = (localDate: LocalDate, style: DateStyle) => string;

export function useDateFormatter(): DateFormatter {
  const localeTag = useLocaleTag();
  const today = useToday();
  return (localDate, style) => formatLocalDate(localDate, style, { localeTag, today });
}
