import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { goToTab } from '@/components/navigation';
import { Screen } from '@/components/screen/Screen';
import { QueryView } from '@/components/states/QueryView';
import { BackupReminder } from '@/features/backup';
import { DraftBanner } from '@/features/cast';
import { AnniversaryReading, DueRevisits } from '@/features/journal';
import { DueReviewBanner } from '@/features/review';
import { useDraft } from '@/state/storeHooks';

import { DailyNoteField } from './DailyNoteField';
import { DailyRuneCard } from './DailyRuneCard';
import { TodayTitle } from './TodayTitle';
import { useDailyRune } from './useDailyRune';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const dailyRuneQuery = useDailyRune();
  const draft = useDraft();

  return (
    <Screen>
      <TodayTitle />
      <QueryView query={dailyRuneQuery} skeletonHeights={[432, 56]}>
        {(dailyRune) => (
          <>
            <DailyRuneCard dailyRune={dailyRune} />
            <DailyNoteField dailyRune={dailyRune} />
          </>
        )}
      </QueryView>
      {draft === null ? (
        <Button
          variant="tonal"
          icon="sack-outline"
          label={t('cast.start')}
          onPress={() => goToTab('/cast')}
        />
      ) : (
        <DraftBanner draft={draft} />
      )}
      <DueRevisits />
      <DueReviewBanner />
      <AnniversaryReading />
      <BackupReminder />
    </Screen>
  );
}
