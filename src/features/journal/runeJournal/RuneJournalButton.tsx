import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { RuneId } from '@/domain/rune';

import { useRuneReadingCount } from './useRuneReadingCount';

type Props = {
  runeId: RuneId;
};

export function RuneJournalButton({ runeId }: Props): ReactNode {
  const { t } = useTranslation();
  const readingCount = useRuneReadingCount(runeId);
  const label = t('journal.rune.open');

  return (
    <Button
      label={readingCount ? `${label} · ${readingCount}` : label}
      onPress={() => router.navigate(`/runes/${runeId}/journal`)}
    />
  );
}
