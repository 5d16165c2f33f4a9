import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from './AppText';
import type { ButtonAction } from './Button';
import { CARD_CLASSES } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  action: ButtonAction;
};

/** A highlighted row for a pending task. The whole row is the target of `action`. */
export function Banner({ icon, title, subtitle, action }: Props): ReactNode {
  return (
    <Touchable
      label={`${action.label}, ${title}, ${subtitle}`}
      onPress={action.onPress}
      className={`min-h-[66px] flex-row items-center gap-3 px-4 py-3 ${CARD_CLASSES.accent}`}
    >
      <Icon name={icon} color="accent" />
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
        {action.label}
      </AppText>
    </Touchable>
  );
}
