import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { goBack, openRune } from '@/components/navigation';
import { RuneStone } from '@/components/runes/RuneStone';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Section } from '@/components/Section';
import { useAnnouncement } from '@/components/useAnnouncement';
import { getRune } from '@/content/runeCatalog';
import type { ReviewItem, ReviewResult } from '@/domain/review';
import { toReviewSession, type ReviewCard, type ReviewQueue } from '@/domain/reviewQueue';
import { useLanguage } from '@/i18n/useLanguage';

import { ReviewHero } from '../ReviewHero';
import { useScheduleText } from '../useScheduleText';

type Props = {
  queue: ReviewQueue;
  /** The whole review list, which gives the date of the next review. */
  items: readonly ReviewItem[];
};

export function SessionSummary({ queue, items }: Props): ReactNode {
  const { t } = useTranslation();
  const scheduleText = useScheduleText(items);
  const { knownCount, totalCount } = toReviewSession(queue);
  const score = t('review.summary.score', { knownCount, totalCount });
  useAnnouncement(score);

  function renderAnswers(result: ReviewResult): ReactNode {
    const answers = queue.firstAnswers.filter((answer) => answer.result === result);
    if (answers.length === 0) return null;
    return (
      <Section title={t(`review.summary.results.${result}`)}>
        <ListGroup>
          {answers.map(({ runeId, facet }) => (
            <AnswerRow key={`${runeId}:${facet}`} runeId={runeId} facet={facet} />
          ))}
        </ListGroup>
      </Section>
    );
  }

  return (
    <Screen
      header={<ScreenHeader leaveIcon="close" title={t('review.title')} />}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <ReviewHero
        runeId="jera"
        overline={t('review.summary.overline')}
        title={score}
        message={scheduleText}
      />
      {renderAnswers('missed')}
      {renderAnswers('knew')}
    </Screen>
  );
}

function AnswerRow({ runeId, facet }: ReviewCard): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { names, keywords } = getRune(runeId);

  return (
    <ListRow
      leading={<RuneStone runeId={runeId} width={32} />}
      title={names[language]}
      titleVariant="cardTitle"
      subtitle={t(`review.summary.facets.${facet}`, { theme: keywords[0][language] })}
      onPress={() => openRune(runeId)}
    />
  );
}
