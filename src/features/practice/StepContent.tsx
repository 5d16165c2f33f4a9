import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { openRune } from '@/components/navigation';
import { OriginLabel } from '@/components/OriginLabel';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { getRune } from '@/content/runeCatalog';
import { PRACTICE_STEP_COUNT, type PracticeId } from '@/domain/practice';
import { useLanguage } from '@/i18n/useLanguage';

import { PracticeHero } from './PracticeHero';
import { getPracticeStep } from './practiceSteps';

type Props = {
  practiceId: PracticeId;
  stepIndex: number;
};

/** The rune, passage and instruction of a step. */
export function StepContent({ practiceId, stepIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { runeId, title, passage, instruction } = getPracticeStep(practiceId, stepIndex);
  const runeName = getRune(runeId).names[language];
  const stepText = t('common.stepProgress', {
    stepNumber: stepIndex + 1,
    stepCount: PRACTICE_STEP_COUNT,
  });
  useAnnouncement(`${stepText}. ${title[language]}`);

  return (
    <>
      <PracticeHero runeId={runeId} overline={stepText} title={title[language]}>
        <Touchable
          role="link"
          label={runeName}
          accessibilityHint={t('runes.openHint')}
          onPress={() => openRune(runeId)}
          className="-my-3 min-h-11 min-w-11 flex-row items-center self-start"
        >
          <AppText variant="caption" color="onHeroMuted">
            {runeName}
          </AppText>
          <Icon name="chevron-right" size={18} color="onHeroMuted" />
        </Touchable>
      </PracticeHero>
      <View className="my-1 gap-2 px-1">
        <OriginLabel origin="modern" />
        <AppText variant="content">{passage[language]}</AppText>
      </View>
      <Card variant="accent" className="gap-1">
        <AppText role="heading" variant="overline" color="accent">
          {t('practice.step.instruction')}
        </AppText>
        <AppText>{instruction[language]}</AppText>
      </Card>
    </>
  );
}
