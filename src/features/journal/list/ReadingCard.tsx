import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { CARD_CLASSES } from '@/components/Card';
import { StoneRow } from '@/components/runes/StoneRow';
import { Touchable } from '@/components/Touchable';
import { getReadingTitle } from '@/content/readingTitle';
import { getSpread } from '@/content/spreadCatalog';
import type { JournalEntry } from '@/db/journalRepository';
import { getExcerpt } from '@/domain/text';
import { capitalizeFirstLetter } from '@/i18n/dateFormat';
import { useLanguage } from '@/i18n/useLanguage';
import { useDateFormatter } from '@/state/useDateFormatter';

const MAX_VISIBLE_TAG_COUNT = 3;

type Props = {
  entry: JournalEntry;
  /** A highlighted first line. */
  overline?: string;
  onSelect: (readingId: string) => void;
};

export const ReadingCard = memo(function ReadingCard({
  entry,
  overline,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDate = useDateFormatter();
  const title = getReadingTitle(entry, language);

  const details = [
    capitalizeFirstLetter(formatDate(entry.localDate, 'shortWeekdayDayMonth')),
    getSpread(entry.spreadId).names[language],
  ];
  if (entry.mode === 'physical') details.push(t('journal.physicalMode'));

  return (
    <Touchable
      label={[title, overline, ...details].filter(Boolean).join(', ')}
      onPress={() => onSelect(entry.id)}
      className={`gap-2 p-4 ${CARD_CLASSES.surface}`}
    >
      <View className="gap-1">
        {overline !== undefined && (
          <AppText variant="overline" color="accent">
            {overline}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {details.join(' · ')}
        </AppText>
        <AppText variant="cardTitle" numberOfLines={3}>
          {title}
        </AppText>
      </View>
      <StoneRow stones={entry.stones} />
      {entry.reflection !== null && (
        <AppText color="textMuted" numberOfLines={2}>
          {getExcerpt(entry.reflection)}
        </AppText>
      )}
      <ReadingBadges entry={entry} />
    </Touchable>
  );
});

function ReadingBadges({ entry }: { entry: JournalEntry }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { tags, followUpCount } = entry;
  const pendingRevisitOn = entry.revisitDone ? null : entry.revisitOn;
  const hiddenTagCount = tags.length - MAX_VISIBLE_TAG_COUNT;

  if (tags.length === 0 && followUpCount === 0 && pendingRevisitOn === null) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {tags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => (
        <Badge key={tag} label={tag} />
      ))}
      {hiddenTagCount > 0 && <Badge label={`+${hiddenTagCount}`} />}
      {followUpCount > 0 && (
        <Badge icon="feather" label={t('journal.followUpCount', { count: followUpCount })} />
      )}
      {pendingRevisitOn !== null && (
        <Badge
          icon="calendar-clock-outline"
          label={formatDate(pendingRevisitOn, 'shortDayMonth')}
        />
      )}
    </View>
  );
}
