import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type Props = {
  /** The number of filled segments: the one-based number of the current step. */
  stepNumber: number;
  stepCount: number;
};

export function StepProgress({ stepNumber, stepCount }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.stepProgress', { stepNumber, stepCount })}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-[3px] flex-1 rounded-full ${index < stepNumber ? 'bg-accent' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}
