import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useAnnouncement } from '../useAnnouncement';

type Props = {
  message: string;
};

export function FieldError({ message }: Props): ReactNode {
  useAnnouncement(message);
  return (
    <View className="shrink flex-row gap-1.5">
      <Icon name="alert-circle-outline" size={17} color="error" />
      <AppText role="alert" variant="caption" color="error" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
