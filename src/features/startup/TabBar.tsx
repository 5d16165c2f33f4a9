import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useDraft } from '@/state/storeHooks';

export const TABS = [
  { routeName: 'index', id: 'today', icon: 'white-balance-sunny' },
  { routeName: 'library', id: 'library', icon: 'book-open-page-variant-outline' },
  { routeName: 'cast', id: 'cast', icon: 'sack-outline' },
  { routeName: 'journal', id: 'journal', icon: 'notebook-outline' },
  { routeName: 'more', id: 'more', icon: 'dots-horizontal' },
] as const;

const MAX_LABEL_FONT_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const hasDraft = useDraft() !== null;

  function selectTab(routeName: string): void {
    // A scroll view that uses `useScrollToTop` listens to this event.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center px-1">
        {TABS.map(({ routeName, id, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const hasDraftDot = id === 'cast' && hasDraft;
          const label = t(`startup.tabs.${id}`);
          const color = isSelected ? 'text' : 'textMuted';
          return (
            <Touchable
              key={id}
              role="tab"
              label={hasDraftDot ? `${label}, ${t('cast.unfinished.title')}` : label}
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              className="shrink grow items-center gap-0.5 py-2"
            >
              {/* Android drops the radius of a view whose background is added after it mounts. */}
              <View
                className={`h-8 w-14 items-center justify-center rounded-full ${isSelected ? 'bg-accentContainer' : 'bg-surface'}`}
              >
                <Icon name={icon} color={color} />
                {hasDraftDot && (
                  <View className="absolute right-3 top-0.5 h-2 w-2 rounded-full bg-accent" />
                )}
              </View>
              <AppText
                variant={isSelected ? 'labelStrong' : 'label'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                className="px-0.5"
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
