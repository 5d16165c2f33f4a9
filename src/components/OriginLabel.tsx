import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';

const ORIGINS = {
  historical: { icon: 'bank-outline', color: 'onHistorical' },
  modern: { icon: 'feather', color: 'accent' },
  personal: { icon: 'account-edit-outline', color: 'textMuted' },
} satisfies Record<string, { icon: IconName; color: TextColor }>;

type Props = {
  origin: keyof typeof ORIGINS;
};

/** Says whether the text below it is history, modern practice or the user's own. */
export function OriginLabel({ origin }: Props): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = ORIGINS[origin];
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} color={color} />
      <AppText role="heading" variant="overline" color={color} className="shrink">
        {t(`common.origins.${origin}`)}
      </AppText>
    </View>
  );
}
