import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '../AppText';
import { IconButton } from '../IconButton';
import { goBack } from '../navigation';

type Props = {
  title?: string;
  /** "close" is for a screen that slides up over the current task. */
  leaveIcon?: 'back' | 'close';
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
};

export function ScreenHeader({ title, leaveIcon = 'back', actions }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 w-full max-w-content flex-row items-center self-center px-1.5">
      <View className="min-w-11 flex-1">
        <IconButton
          icon={leaveIcon === 'back' ? 'chevron-left' : 'close'}
          iconSize={26}
          label={t(`common.${leaveIcon}`)}
          onPress={goBack}
        />
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="bodyStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          className="shrink text-center"
        >
          {title}
        </AppText>
      )}
      <View className="min-w-11 flex-1 flex-row justify-end">{actions}</View>
    </View>
  );
}
