import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import type { ReviewItem } from '@/domain/review';
import { AETT_NUMBERS, type AettNumber, type RuneId } from '@/domain/rune';

import { findListedOption, getRuneItems } from '../facetOptions';
import { RuneFacetSheet } from '../RuneFacetSheet';
import { listAettRuneIds } from './listAettRuneIds';
import { ReviewRuneRow } from './ReviewRuneRow';

type Props = {
  items: readonly ReviewItem[];
};

/** The listed runes, grouped by aett. */
export function ReviewRuneList({ items }: Props): ReactNode {
  const { t } = useTranslation();
  const [editedRuneId, setEditedRuneId] = useState<RuneId | null>(null);
  const listedRuneIds = new Set(items.map((item) => item.runeId));

  function renderAett(aett: AettNumber): ReactNode {
    const runeIds = listAettRuneIds(aett).filter((runeId) => listedRuneIds.has(runeId));
    if (runeIds.length === 0) return null;
    return (
      <Section
        key={aett}
        title={t(`runes.aetts.aett${aett}`)}
        detail={t('review.list.runeCount', { count: runeIds.length })}
      >
        <ListGroup>
          {runeIds.map((runeId) => (
            <ReviewRuneRow
              key={runeId}
              runeId={runeId}
              runeItems={getRuneItems(items, runeId)}
              onPress={() => setEditedRuneId(runeId)}
            />
          ))}
        </ListGroup>
      </Section>
    );
  }

  return (
    <>
      {AETT_NUMBERS.map(renderAett)}
      {editedRuneId !== null && (
        <RuneFacetSheet
          runeId={editedRuneId}
          listedOption={findListedOption(items, editedRuneId)}
          onClose={() => setEditedRuneId(null)}
        />
      )}
    </>
  );
}
