import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import type { ReviewItem } from '@/domain/review';

import { useReviewItems } from '../useReviewItems';
import { AettSheet } from './AettSheet';
import { ClearListButton } from './ClearListButton';
import { ReviewListFooter } from './ReviewListFooter';
import { ReviewRuneList } from './ReviewRuneList';
import { ReviewStatusCard } from './ReviewStatusCard';

export function ReviewListScreen(): ReactNode {
  const { t } = useTranslation();
  const itemsQuery = useReviewItems();
  const [isAettSheetOpen, setIsAettSheetOpen] = useState(false);
  const items = itemsQuery.data ?? [];

  function openAettSheet(): void {
    setIsAettSheetOpen(true);
  }

  const headerActions = items.length > 0 && (
    <IconButton icon="plus" label={t('review.aett.add')} onPress={openAettSheet} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('review.title')} actions={headerActions} />}
      footer={itemsQuery.isSuccess && <ReviewListFooter items={items} onAddAett={openAettSheet} />}
    >
      <QueryView query={itemsQuery} skeletonHeights={[216, 110, 220]}>
        {() => <ReviewListContent items={items} />}
      </QueryView>
      {isAettSheetOpen && <AettSheet items={items} onClose={() => setIsAettSheetOpen(false)} />}
    </Screen>
  );
}

function ReviewListContent({ items }: { items: readonly ReviewItem[] }): ReactNode {
  const { t } = useTranslation();

  if (items.length === 0) {
    return (
      <EmptyState
        runeId="ansuz"
        title={t('review.empty.title')}
        message={t('review.empty.message')}
      />
    );
  }
  return (
    <>
      <ReviewStatusCard items={items} />
      <ReviewRuneList items={items} />
      <AppText variant="caption" color="textMuted" className="px-1">
        {t('review.list.scheduleNote')}
      </AppText>
      <ClearListButton />
    </>
  );
}
