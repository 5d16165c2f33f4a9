import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/overlays/Sheet';
import { RuneStone } from '@/components/runes/RuneStone';
import { useHaptics } from '@/components/useHaptics';
import { getRune } from '@/content/runeCatalog';
import { setReviewFacets } from '@/db/reviewRepository';
import type { ReviewFacet } from '@/domain/review';
import type { RuneId } from '@/domain/rune';
import { useLanguage } from '@/i18n/useLanguage';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';

import { FACET_OPTIONS, getOptionFacets, type FacetOption } from './facetOptions';

type Props = {
  runeId: RuneId;
  /** Null when the rune is not in the review list. */
  listedOption: FacetOption | null;
  onClose: () => void;
};

/** Adds a rune to the review list, changes its facets or removes it. */
export function RuneFacetSheet({ runeId, listedOption, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const runtime = useRuntime();
  const playHaptic = useHaptics();
  const name = getRune(runeId).names[language];

  const saveFacets = useRetryableAction(async (facets: readonly ReviewFacet[]) => {
    // The sheet closes first, because it would cover the snackbar of a failed write.
    onClose();
    await commitWrite(runtime, (executor, context) =>
      setReviewFacets(executor, { runeId, facets }, context),
    );
    playHaptic('selection');
  });

  return (
    <Sheet title={t('review.rune.sheetTitle', { name })} onClose={onClose}>
      <View className="flex-row items-center gap-4 px-1">
        <RuneStone runeId={runeId} width={42} />
        <AppText variant="prompt" color="accent" className="flex-1">
          {t('review.rune.question')}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={t('review.rune.question')}>
        <ListGroup>
          {FACET_OPTIONS.map((option) => (
            <OptionRow
              key={option}
              label={t(`review.facets.${option}`)}
              isSelected={option === listedOption}
              onPress={() => saveFacets.run(getOptionFacets(option))}
            />
          ))}
        </ListGroup>
      </View>
      {listedOption !== null && (
        <Button
          variant="destructive"
          label={t('review.rune.remove')}
          onPress={() => saveFacets.run([])}
        />
      )}
    </Sheet>
  );
}
