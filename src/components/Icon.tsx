import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorRole } from '@/theme/colors';
import { useThemeColors } from '@/theme/themeContext';

export const ICON_FONT_ASSETS = MaterialCommunityIcons.font;

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorRole;
};

/** A decorative icon. The control that contains it provides the accessible name. */
export function Icon({ name, size = 22, color = 'textMuted' }: Props): ReactNode {
  const colors = useThemeColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
