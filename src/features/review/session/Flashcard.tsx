import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EnterTransition } from '@/components/EnterTransition';
import { RuneRing } from '@/components/runes/RuneRing';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useContentWidth } from '@/components/useContentWidth';
import { getRune } from '@/content/runeCatalog';
import type { ReviewCard } from '@/domain/reviewQueue';
import { useLanguage } from '@/i18n/useLanguage';

const RING_TO_CONTENT_WIDTH_RATIO = 0.8;
const RING_TO_WINDOW_HEIGHT_RATIO = 0.32;

type Props = {
  card: ReviewCard;
  isRevealed: boolean;
  onReveal: () => void;
};

export function Flashcard({ card, isRevealed, onReveal }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const ringDiameter = Math.min(
    useContentWidth() * RING_TO_CONTENT_WIDTH_RATIO,
    useWindowDimensions().height * RING_TO_WINDOW_HEIGHT_RATIO,
  );
  const { order, sound } = getRune(card.runeId);
  // The label identifies the rune to a screen reader without giving either answer.
  const stoneLabel = t('review.session.stoneLabel', { order, sound: sound[language] });
  const question = t(`review.session.questions.${card.facet}`);
  useAnnouncement(`${stoneLabel}. ${question}`);

  return (
    <Card variant="hero" className="grow items-center justify-evenly gap-3">
      <EnterTransition slideDistance={12}>
        <View accessible role="img" aria-label={stoneLabel}>
          <RuneRing runeId={card.runeId} reversed={false} diameter={ringDiameter} />
        </View>
      </EnterTransition>
      <View className="min-h-[136px] w-full items-center justify-center gap-4">
        {isRevealed ? (
          <FlashcardAnswer card={card} />
        ) : (
          <>
            <View className="items-center gap-1">
              <AppText variant="overline" color="heroAccent">
                {t(`review.facets.${card.facet}`)}
              </AppText>
              <AppText role="heading" variant="quote" color="onHero" className="text-center">
                {question}
              </AppText>
            </View>
            <Button variant="onHero" label={t('review.session.reveal')} onPress={onReveal} />
          </>
        )}
      </View>
    </Card>
  );
}

function FlashcardAnswer({ card }: { card: ReviewCard }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { names, aett, sound, keywords } = getRune(card.runeId);
  const [theme, ...otherKeywords] = keywords;

  // The answer of a name card omits the theme, which a later card can ask for.
  const textsByFacet = {
    name: {
      overline: t(`runes.aetts.aett${aett}`),
      answer: names[language],
      detail: t('library.rune.sound', { sound: sound[language] }),
    },
    theme: {
      overline: names[language],
      answer: theme[language],
      detail: otherKeywords.map((keyword) => keyword[language]).join(', '),
    },
  };
  const { overline, answer, detail } = textsByFacet[card.facet];
  useAnnouncement(answer);

  return (
    <EnterTransition slideDistance={8}>
      <AppText variant="overline" color="heroAccent" className="text-center">
        {overline}
      </AppText>
      <AppText role="heading" variant="title" color="onHero" className="text-center">
        {answer}
      </AppText>
      <AppText color="onHeroMuted" className="mt-1 max-w-[300px] self-center text-center">
        {detail}
      </AppText>
    </EnterTransition>
  );
}
