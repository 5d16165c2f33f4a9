import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type TextColor, type TextVariant } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useFontRelativeWidth } from './useContentWidth';

const ROW_CLASS = 'min-h-[60px] flex-row items-center gap-3 px-4 py-3';

/** Below this font-relative width, the decorative `leading` gives its space to the text. */
const MIN_WIDTH_FOR_LEADING = 200;

type Props = {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: TextColor;
  subtitle?: string;
  /** Limits the lines of `title` and of `subtitle`. Set it for text that the user wrote. */
  maxLineCount?: number;
  leading?: ReactNode;
  /** A row with `onPress` shows a chevron by default. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  maxLineCount,
  leading,
  trailing,
  onPress,
}: Props): ReactNode {
  const isLeadingVisible = useFontRelativeWidth() >= MIN_WIDTH_FOR_LEADING;
  const content = (
    <>
      {isLeadingVisible && leading}
      <View className="flex-1 gap-0.5">
        <AppText variant={titleVariant} color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (onPress === undefined) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable
      label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      onPress={onPress}
      className={ROW_CLASS}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-right" />}
    </Touchable>
  );
}
