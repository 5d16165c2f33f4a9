import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { useThemeColors } from '@/theme/themeContext';

type Props = {
  radius: number;
  /** From 0 to 1. */
  intensity?: number;
};

/** A halo centered in its parent, for a hero card. It can overflow the parent, and takes no touches. */
export function StoneGlow({ radius, intensity = 1 }: Props): ReactNode {
  const gradientId = useId();
  const { heroAccent } = useThemeColors();

  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View style={{ width: 2 * radius, height: 2 * radius }}>
        <Svg width={2 * radius} height={2 * radius}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0.25} stopColor={heroAccent} stopOpacity={0.45 * intensity} />
              <Stop offset={0.65} stopColor={heroAccent} stopOpacity={0.12 * intensity} />
              <Stop offset={1} stopColor={heroAccent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}
