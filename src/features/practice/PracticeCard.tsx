import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { RuneStone } from '@/components/runes/RuneStone';
import { StepProgress } from '@/components/StepProgress';
import { Touchable } from '@/components/Touchable';
import { getPractice } from '@/content/practiceCatalog';
import { PRACTICE_STEP_COUNT, type PracticeId, type PracticeProgress } from '@/domain/practice';
import { useLanguage } from '@/i18n/useLanguage';
import { usePremiumAccess } from '@/state/premiumAccess';

import { getCoverRuneId } from './practiceSteps';
import { useIsRowLayout } from './useIsRowLayout';
import { useStatusText } from './useStatusText';

type Props = {
  practiceId: PracticeId;
  progress: PracticeProgress | undefined;
};

export function PracticeCard({ practiceId, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasPremium = usePremiumAccess();
  const isRowLayout = useIsRowLayout();
  const statusText = useStatusText(progress);
  const { names, summary } = getPractice(practiceId);
  const isStarted = progress !== undefined;
  const isLocked = !hasPremium && !isStarted;
  const labelParts = [
    names[language],
    summary[language],
    isLocked ? t('common.locked') : statusText,
  ];

  return (
    <Touchable
      label={labelParts.join(', ')}
      onPress={() => router.navigate(`/practices/${practiceId}`)}
      className={`gap-3.5 p-3 ${isRowLayout ? 'flex-row' : ''} ${CARD_CLASSES.surface}`}
    >
      <View className="min-h-[104px] min-w-20 items-center justify-center rounded-[14px] bg-hero">
        <RuneStone runeId={getCoverRuneId(practiceId)} width={48} />
      </View>
      <View className={`justify-between gap-3 py-1 pr-1 ${isRowLayout ? 'flex-1' : ''}`}>
        <View className="gap-0.5">
          <AppText variant="cardTitle">{names[language]}</AppText>
          <AppText variant="caption" color="textMuted">
            {summary[language]}
          </AppText>
        </View>
        <View aria-hidden className="gap-1.5">
          <View className="flex-row items-center justify-between gap-2">
            <AppText
              variant="overline"
              color={isStarted ? 'accent' : 'textMuted'}
              className="shrink"
            >
              {statusText}
            </AppText>
            <Icon name={isLocked ? 'lock-outline' : 'chevron-right'} size={18} />
          </View>
          <StepProgress stepNumber={getStepNumber(progress)} stepCount={PRACTICE_STEP_COUNT} />
        </View>
      </View>
    </Touchable>
  );
}

function getStepNumber(progress: PracticeProgress | undefined): number {
  if (progress === undefined) return 0;
  return progress.completed ? PRACTICE_STEP_COUNT : progress.currentStep + 1;
}
