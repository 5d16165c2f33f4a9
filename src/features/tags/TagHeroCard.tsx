import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';

type Props = {
  icon: IconName;
  overline: string;
  title: string;
  message?: string;
};

export function TagHeroCard({ icon, overline, title, message }: Props): ReactNode {
  return (
    <Card variant="hero" className="gap-3 px-5 py-5">
      <View className="flex-row items-center gap-4">
        <View className="h-12 w-12 items-center justify-center rounded-full border border-heroAccent">
          <Icon name={icon} color="heroAccent" />
        </View>
        <View className="flex-1">
          <AppText variant="overline" color="heroAccent">
            {overline}
          </AppText>
          <AppText role="heading" variant="headline" color="onHero">
            {title}
          </AppText>
        </View>
      </View>
      {message !== undefined && (
        <AppText variant="caption" color="onHeroMuted">
          {message}
        </AppText>
      )}
    </Card>
  );
}
