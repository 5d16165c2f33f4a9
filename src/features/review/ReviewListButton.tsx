import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/states/QueryView';
import type { ReviewItem } from '@/domain/review';
import type { RuneId } from '@/domain/rune';

import { findListedOption } from './facetOptions';
import { RuneFacetSheet } from './RuneFacetSheet';
import { useReviewItems } from './useReviewItems';

type Props = {
  runeId: RuneId;
};

export function ReviewListButton({ runeId }: Props): ReactNode {
  const itemsQuery = useReviewItems();
  return (
    <QueryView query={itemsQuery} skeletonHeights={[52]}>
      {(items) => <FacetSheetButton runeId={runeId} items={items} />}
    </QueryView>
  );
}

function FacetSheetButton({ runeId, items }: Props & { items: readonly ReviewItem[] }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listedOption = findListedOption(items, runeId);

  return (
    <>
      <Button
        variant="tonal"
        icon={listedOption === null ? 'plus' : 'check'}
        label={
          listedOption === null ? t('review.rune.add') : t(`review.rune.listed.${listedOption}`)
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RuneFacetSheet
          runeId={runeId}
          listedOption={listedOption}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
