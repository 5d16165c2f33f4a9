import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/overlays/Sheet';
import { RunePicker } from '@/components/runes/RunePicker';
import { getRune } from '@/content/runeCatalog';
import { getSpread } from '@/content/spreadCatalog';
import type { JournalFilter } from '@/domain/reading';
import { useLanguage } from '@/i18n/useLanguage';
import { useDateFormatter } from '@/state/useDateFormatter';

import { DateRangeOptions } from './DateRangeOptions';
import { SpreadOptions } from './SpreadOptions';
import { TagOptions } from './TagOptions';

const CRITERIA = ['tag', 'spreadId', 'dateRange', 'runeId'] as const;

type Criterion = (typeof CRITERIA)[number];

type Props = {
  filter: JournalFilter;
  onChangeFilter: (filter: JournalFilter) => void;
};

/** One chip for each criterion of `filter`. A chip opens a sheet of its values. */
export function FilterBar({ filter, onChangeFilter }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDate = useDateFormatter();
  const [openCriterion, setOpenCriterion] = useState<Criterion | null>(null);
  const { tag, spreadId, dateRange, runeId } = filter;

  const valueLabels: Record<Criterion, string | null> = {
    tag,
    spreadId: spreadId && getSpread(spreadId).names[language],
    dateRange:
      dateRange &&
      `${formatDate(dateRange.startDate, 'shortDayMonth')} – ${formatDate(dateRange.endDate, 'shortDayMonth')}`,
    runeId: runeId && getRune(runeId).names[language],
  };

  function applyChanges(changes: Partial<JournalFilter>): void {
    setOpenCriterion(null);
    onChangeFilter({ ...filter, ...changes });
  }

  return (
    <View className="-my-1 flex-row flex-wrap gap-x-1.5">
      {CRITERIA.map((criterion) => {
        const name = t(`journal.filters.${criterion}.name`);
        const valueLabel = valueLabels[criterion];
        return (
          <Chip
            key={criterion}
            label={valueLabel ?? name}
            accessibleName={valueLabel === null ? name : `${name}, ${valueLabel}`}
            variant={valueLabel === null ? 'outlined' : 'selected'}
            trailingIcon="chevron-down"
            onPress={() => setOpenCriterion(criterion)}
          />
        );
      })}
      {openCriterion !== null && (
        <Sheet
          title={t(`journal.filters.${openCriterion}.title`)}
          onClose={() => setOpenCriterion(null)}
        >
          {filter[openCriterion] !== null && (
            <Button
              variant="tonal"
              label={t('journal.filters.clear')}
              onPress={() => applyChanges({ [openCriterion]: null })}
            />
          )}
          {openCriterion === 'tag' && (
            <TagOptions selectedTag={tag} onSelect={(value) => applyChanges({ tag: value })} />
          )}
          {openCriterion === 'spreadId' && (
            <SpreadOptions
              selectedSpreadId={spreadId}
              onSelect={(value) => applyChanges({ spreadId: value })}
            />
          )}
          {openCriterion === 'dateRange' && (
            <DateRangeOptions
              selectedRange={dateRange}
              onSelect={(value) => applyChanges({ dateRange: value })}
            />
          )}
          {openCriterion === 'runeId' && (
            <RunePicker
              selectedRuneId={runeId}
              onSelect={(value) => applyChanges({ runeId: value })}
            />
          )}
        </Sheet>
      )}
    </View>
  );
}
