import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { getYear } from '@/domain/localDate';
import { useToday } from '@/state/storeHooks';

import { PickerTile } from './PickerTile';

const YEARS_PER_PAGE = 8;

type Props = {
  selectedYear: number;
  onSelect: (year: number) => void;
};

/** Pages of years. Page 0 ends on the current year, and a higher index is further in the past. */
export function YearPicker({ selectedYear, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const currentYear = getYear(useToday());
  const [pageIndex, setPageIndex] = useState(
    Math.floor((currentYear - selectedYear) / YEARS_PER_PAGE),
  );
  const lastYear = currentYear - pageIndex * YEARS_PER_PAGE;
  const firstYear = lastYear - YEARS_PER_PAGE + 1;
  const years = Array.from({ length: YEARS_PER_PAGE }, (_, index) => firstYear + index);

  return (
    <View className={`p-2 pt-1 ${CARD_CLASSES.surface}`}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          label={t('history.monthPicker.earlierYears')}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <AppText variant="captionStrong" color="accent">
          {firstYear} – {lastYear}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('history.monthPicker.laterYears')}
          isDisabled={pageIndex <= 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={t('history.monthPicker.year')}
        className="flex-row flex-wrap"
      >
        {years.map((year) => (
          <PickerTile
            key={year}
            label={String(year)}
            text={String(year)}
            isSelected={year === selectedYear}
            isCurrent={year === currentYear}
            onPress={() => onSelect(year)}
          />
        ))}
      </View>
    </View>
  );
}
