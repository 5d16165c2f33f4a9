import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  /** An error is announced to the screen reader. */
  isError?: boolean;
  actions?: readonly ButtonAction[];
};

/** An inline message with optional actions. */
export function Notice({ icon, title, message, isError = false, actions = [] }: Props): ReactNode {
  useAnnouncement(isError ? `${title}. ${message}` : null);
  const tone = isError ? 'error' : 'accent';

  return (
    <Card variant={tone} className="flex-row gap-3">
      <Icon name={icon} color={tone} />
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
        {actions.length > 0 && (
          <View className="-mb-2.5 -ml-3 flex-row flex-wrap">
            {actions.map((action) => (
              <Button key={action.label} variant="text" {...action} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}
