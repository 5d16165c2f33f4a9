import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Centers content between the gutters, at no more than `MAX_CONTENT_WIDTH`. */
export const CONTENT_COLUMN_CLASS = 'w-full max-w-content self-center px-4';

/** Returns the height that content must clear at the bottom. In a tab, the tab bar clears it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTab ? 0 : insets.bottom;
}

type Props = {
  children: ReactNode;
};

/** The background and the top and side safe areas. Use it directly only around a `PagedList`. */
export function ScreenFrame({ children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {children}
    </View>
  );
}
