import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PremiumNotice } from '@/components/PremiumNotice';
import { PagedList } from '@/components/screen/PagedList';
import { CONTENT_COLUMN_CLASS, ScreenFrame, useBottomInset } from '@/components/screen/ScreenFrame';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { listComparisonPage } from '@/db/comparisonRepository';
import { usePremiumAccess } from '@/state/premiumAccess';
import { usePagedQuery } from '@/state/usePagedQuery';
import { GUTTER } from '@/theme/metrics';

import { CompareIntroScreen } from './CompareIntroScreen';
import { ComparisonCard } from './ComparisonCard';
import { DeleteComparisonDialog } from './DeleteComparisonDialog';
import { NewComparisonButton } from './NewComparisonButton';

export function ComparisonListScreen(): ReactNode {
  const { t } = useTranslation();
  const hasPremium = usePremiumAccess();
  const bottomInset = useBottomInset();
  const query = usePagedQuery(['comparisons'], listComparisonPage);
  const [comparisonIdToDelete, setComparisonIdToDelete] = useState<string | null>(null);

  if (query.data?.length === 0) return <CompareIntroScreen />;

  return (
    <ScreenFrame>
      <ScreenHeader title={t('compare.title')} />
      <PagedList
        query={query}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <ComparisonCard entry={entry} onDelete={() => setComparisonIdToDelete(entry.id)} />
        )}
        header={
          !hasPremium && (
            <PremiumNotice
              title={t('compare.locked.title')}
              message={t('compare.locked.message')}
            />
          )
        }
        emptyState={null}
      />
      {hasPremium && (
        <View
          className={`pt-2 ${CONTENT_COLUMN_CLASS}`}
          style={{ paddingBottom: bottomInset + GUTTER }}
        >
          <NewComparisonButton />
        </View>
      )}
      {comparisonIdToDelete !== null && (
        <DeleteComparisonDialog
          comparisonId={comparisonIdToDelete}
          onClose={() => setComparisonIdToDelete(null)}
        />
      )}
    </ScreenFrame>
  );
}
