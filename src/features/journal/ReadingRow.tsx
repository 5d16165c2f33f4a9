import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { openReading } from '@/components/navigation';
import { RuneStone } from '@/components/runes/RuneStone';
import { getReadingTitle } from '@/content/readingTitle';
import type { Reading } from '@/domain/reading';
import { useLanguage } from '@/i18n/useLanguage';

type Props = {
  reading: Reading;
  subtitle: string;
};

/** A compact row of a `ListGroup` that opens `reading`. */
export function ReadingRow({ reading, subtitle }: Props): ReactNode {
  const language = useLanguage();
  const [firstStone] = reading.stones;

  return (
    <ListRow
      leading={
        <RuneStone runeId={firstStone?.runeId ?? null} reversed={firstStone?.reversed} width={32} />
      }
      title={getReadingTitle(reading, language)}
      titleVariant="content"
      subtitle={subtitle}
      maxLineCount={2}
      onPress={() => openReading(reading.id)}
    />
  );
}
