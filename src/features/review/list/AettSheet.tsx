import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/overlays/Sheet';
import { RuneGlyph } from '@/components/runes/RuneGlyph';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Touchable } from '@/components/Touchable';
import { addReviewItems } from '@/db/reviewRepository';
import type { ReviewItem } from '@/domain/review';
import { AETT_NUMBERS, type AettNumber } from '@/domain/rune';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';
import { useRetryableAction } from '@/state/useRetryableAction';

import {
  FACET_OPTIONS,
  findListedOption,
  getOptionFacets,
  type FacetOption,
} from '../facetOptions';
import { listAettRuneIds } from './listAettRuneIds';

type Props = {
  items: readonly ReviewItem[];
  onClose: () => void;
};

/** Adds the eight runes of an aett to the review list. */
export function AettSheet({ items, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [selectedOption, setSelectedOption] = useState<FacetOption>('name');

  const addAett = useRetryableAction(async (aett: AettNumber) => {
    onClose();
    const newItems = { runeIds: listAettRuneIds(aett), facets: getOptionFacets(selectedOption) };
    await commitWrite(runtime, (executor, context) => addReviewItems(executor, newItems, context));
    showSnackbar(runtime, {
      message: t('review.aett.added', { aett: t(`runes.aetts.aett${aett}`) }),
    });
  });

  function isAettListed(aett: AettNumber): boolean {
    return listAettRuneIds(aett)
      .map((runeId) => findListedOption(items, runeId))
      .every((listedOption) => listedOption === selectedOption || listedOption === 'both');
  }

  return (
    <Sheet title={t('review.aett.add')} onClose={onClose}>
      <SegmentedControl
        label={t('review.aett.facetLabel')}
        values={FACET_OPTIONS}
        selectedValue={selectedOption}
        getLabel={(option) => t(`review.aett.facets.${option}`)}
        onChange={setSelectedOption}
      />
      <ListGroup>
        {AETT_NUMBERS.map((aett) => (
          <AettRow
            key={aett}
            aett={aett}
            isListed={isAettListed(aett)}
            onPress={() => addAett.run(aett)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

type AettRowProps = {
  aett: AettNumber;
  isListed: boolean;
  onPress: () => void;
};

function AettRow({ aett, isListed, onPress }: AettRowProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`runes.aetts.aett${aett}`);
  const detail = isListed ? t('review.aett.listed') : t(`library.aettRanges.aett${aett}`);

  return (
    <Touchable
      label={`${title}, ${detail}`}
      disabled={isListed}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-3.5"
    >
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="cardTitle">{title}</AppText>
          {isListed && (
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          )}
        </View>
        <View className="flex-row gap-2.5">
          {listAettRuneIds(aett).map((runeId) => (
            <RuneGlyph key={runeId} runeId={runeId} height={24} color="accent" />
          ))}
        </View>
      </View>
      <View className="w-10 items-center">
        {isListed ? <Icon name="check" /> : <IconCircle icon="plus" />}
      </View>
    </Touchable>
  );
}
