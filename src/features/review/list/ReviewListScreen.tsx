import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { goToTab } from '@/components/navigation';
import { RecordScreen } from '@/components/screen/RecordScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import type { ReviewItem } from '@/domain/review';
import { filterDueItems } from '@/domain/reviewSchedule';
import { useToday } from '@/state/storeHooks';

import { useReviewItems } from '../useReviewItems';
import { AettSheet } from './AettSheet';
import { ClearListButton } from './ClearListButton';
import { ReviewRuneList } from './ReviewRuneList';
import { ReviewStatusCard } from './ReviewStatusCard';
import { StartButtons } from './StartButtons';

export function ReviewListScreen(): ReactNode {
  const itemsQuery = useReviewItems();
  const [isAettSheetOpen, setIsAettSheetOpen] = useState(false);

  return (
    <RecordScreen query={itemsQuery}>
      {(items) => (
        <>
          {items.length === 0 ? (
            <EmptyReviewList onAddAett={() => setIsAettSheetOpen(true)} />
          ) : (
            <ReviewList items={items} onAddAett={() => setIsAettSheetOpen(true)} />
          )}
          {isAettSheetOpen && <AettSheet items={items} onClose={() => setIsAettSheetOpen(false)} />}
        </>
      )}
    </RecordScreen>
  );
}

function EmptyReviewList({ onAddAett }: { onAddAett: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('review.title')} />}
      footer={
        <>
          <Button label={t('review.aett.add')} onPress={onAddAett} />
          <Button
            variant="tonal"
            label={t('review.empty.openLibrary')}
            onPress={() => goToTab('/library')}
          />
        </>
      }
    >
      <EmptyState
        runeId="kenaz"
        title={t('review.empty.title')}
        message={t('review.empty.message')}
      />
    </Screen>
  );
}

type ReviewListProps = {
  items: readonly ReviewItem[];
  onAddAett: () => void;
};

function ReviewList({ items, onAddAett }: ReviewListProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const dueCount = filterDueItems(items, today).length;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('review.title')}
          actions={<IconButton icon="plus" label={t('review.aett.add')} onPress={onAddAett} />}
        />
      }
      footer={<StartButtons itemCount={items.length} dueCount={dueCount} />}
    >
      <ReviewStatusCard items={items} hasDueItems={dueCount > 0} />
      <ReviewRuneList items={items} />
      <AppText variant="caption" color="textMuted" className="px-1">
        {t('review.list.scheduleNote')}
      </AppText>
      <ClearListButton />
    </Screen>
  );
}
