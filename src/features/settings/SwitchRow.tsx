import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { useHaptics } from '@/components/useHaptics';

const THUMB_TRAVEL_DISTANCE = 20;
const THUMB_TRAVEL_DURATION_MS = 150;

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is one switch, for touch and for a screen reader. */
export function SwitchRow({ icon, title, subtitle, isOn, onChange }: Props): ReactNode {
  const playHaptic = useHaptics();

  function toggleSwitch(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={toggleSwitch}
    >
      <ListRow
        leading={<IconCircle icon={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={<SwitchIndicator isOn={isOn} />}
      />
    </Touchable>
  );
}

function SwitchIndicator({ isOn }: Pick<Props, 'isOn'>): ReactNode {
  const thumbOffset = isOn ? THUMB_TRAVEL_DISTANCE : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: THUMB_TRAVEL_DURATION_MS }) }],
  }));
  const trackClass = isOn ? 'border-accent bg-accent' : 'border-textMuted bg-surfaceMuted';
  const thumbClass = isOn ? 'm-[3px] h-6 w-6 bg-surface' : 'm-1.5 h-[18px] w-[18px] bg-textMuted';

  return (
    <View className={`h-8 w-[52px] flex-row items-center rounded-full border ${trackClass}`}>
      <Animated.View style={thumbStyle}>
        <View className={`rounded-full ${thumbClass}`} />
      </Animated.View>
    </View>
  );
}
