import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OriginLabel } from '@/components/OriginLabel';
import { PremiumNotice } from '@/components/PremiumNotice';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { QueryView } from '@/components/states/QueryView';
import { PRACTICE_IDS } from '@/domain/practice';
import { usePremiumAccess } from '@/state/premiumAccess';

import { PracticeCard } from './PracticeCard';
import { usePracticeProgressList } from './usePracticeProgressList';

export function PracticeListScreen(): ReactNode {
  const { t } = useTranslation();
  const hasPremium = usePremiumAccess();
  const progressQuery = usePracticeProgressList();

  return (
    <Screen header={<ScreenHeader />}>
      <View className="-mt-4 mb-1 gap-2">
        <ScreenTitle
          overline={t('practice.list.overline')}
          title={t('practice.list.title')}
          emphasis={t('practice.list.emphasis')}
        />
        <AppText color="textMuted">{t('practice.list.introduction')}</AppText>
      </View>
      <QueryView query={progressQuery}>
        {(progressList) =>
          PRACTICE_IDS.map((practiceId) => (
            <PracticeCard
              key={practiceId}
              practiceId={practiceId}
              progress={progressList.find((progress) => progress.practiceId === practiceId)}
            />
          ))
        }
      </QueryView>
      {!hasPremium && (
        <PremiumNotice title={t('practice.locked.title')} message={t('practice.locked.message')} />
      )}
      <View className="mt-2 gap-1 px-1">
        <OriginLabel origin="modern" />
        <AppText variant="caption" color="textMuted">
          {t('practice.list.modernNote')}
        </AppText>
      </View>
    </Screen>
  );
}
