import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Plan } from '@/services/billingService';

// The padding makes up for the border width, so that selecting a plan moves nothing.
const STYLES_BY_STATE = {
  selected: { icon: 'radiobox-marked', className: 'border-2 border-accent bg-surface' },
  unselected: { icon: 'radiobox-blank', className: 'border border-border bg-surface p-px' },
  current: { icon: 'check-circle', className: 'bg-accentContainer p-0.5' },
} satisfies Record<string, { icon: IconName; className: string }>;

export type PlanOptionState = keyof typeof STYLES_BY_STATE;

type Props = {
  plan: Plan;
  /** "current" is the plan that the user has. It cannot be bought again. */
  state: PlanOptionState;
  isDisabled: boolean;
  onSelect: () => void;
};

export function PlanOption({ plan, state, isDisabled, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { icon, className } = STYLES_BY_STATE[state];
  const name = t(`premium.plans.${plan.id}.name`);
  const detail =
    state === 'current' ? t('premium.currentPlan') : t(`premium.plans.${plan.id}.period`);

  return (
    <Touchable
      role="radio"
      label={`${name}, ${plan.price}, ${detail}`}
      aria-checked={state === 'selected'}
      disabled={isDisabled || state === 'current'}
      onPress={onSelect}
      className={`rounded-card ${className} ${isDisabled ? 'opacity-50' : ''}`}
    >
      <View className="min-h-16 flex-row items-center gap-3 px-3.5 py-2">
        <Icon name={icon} color="accent" />
        <View className="flex-1 gap-0.5">
          <AppText variant="bodyStrong" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          >
            {detail}
          </AppText>
        </View>
        <AppText
          variant="cardTitle"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          className="max-w-[45%] text-right"
        >
          {plan.price}
        </AppText>
      </View>
    </Touchable>
  );
}
