import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { useContentWidth } from '@/components/useContentWidth';
import { getSpread } from '@/content/spreadCatalog';
import {
  attachPositions,
  findSharedRunes,
  isRuneShared,
  type PositionedStone,
  type ReadingPair,
} from '@/domain/comparison';
import type { Reading } from '@/domain/reading';

import { ReadingColumns } from './ReadingColumns';
import { SharedRuneRow } from './SharedRuneRow';
import { SpreadPairCard } from './SpreadPairCard';
import { StoneListItem } from './StoneListItem';

/** Below this content width, a column holds too few words of the "content" variant on a line. */
const MIN_WIDTH_FOR_CONTENT_VARIANT = 480;

type Props = {
  readings: ReadingPair;
  /** Rendered between the two spreads and the details. */
  children?: ReactNode;
};

function listPositionedStones({ spreadId, stones }: Reading): PositionedStone[] {
  return attachPositions(getSpread(spreadId), stones);
}

/** Two readings side by side, with the earlier one on the left. */
export const ComparisonView = memo(function ComparisonView({
  readings,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const reflectionVariant =
    useContentWidth() < MIN_WIDTH_FOR_CONTENT_VARIANT ? 'tileTitle' : 'content';
  const [earlierReading, laterReading] = readings;
  const sharedRunes = findSharedRunes(
    listPositionedStones(earlierReading),
    listPositionedStones(laterReading),
  );

  function renderStones(reading: Reading): ReactNode {
    return listPositionedStones(reading).map((stone) => (
      <StoneListItem
        key={stone.runeId}
        stone={stone}
        isShared={isRuneShared(readings, stone.runeId)}
      />
    ));
  }

  function renderReflection({ reflection }: Reading): ReactNode {
    return (
      <AppText variant={reflectionVariant} color={reflection === null ? 'textMuted' : 'text'}>
        {reflection ?? t('compare.reflections.empty')}
      </AppText>
    );
  }

  return (
    <>
      <SpreadPairCard readings={readings} />
      {children}
      {sharedRunes.length > 0 && (
        <Section title={t('compare.shared.title')}>
          <ListGroup>
            {sharedRunes.map((sharedRune) => (
              <SharedRuneRow key={sharedRune.runeId} sharedRune={sharedRune} />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title={t('runes.stones_other')}>
        <ReadingColumns readings={readings} renderColumn={renderStones} />
      </Section>
      <Section title={t('compare.reflections.title')}>
        <ReadingColumns readings={readings} renderColumn={renderReflection} />
      </Section>
    </>
  );
});
