import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CONTENT_COLUMN_CLASS } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

type Props = {
  title: string;
  actions: ReactNode;
  /** The progress indicator below the bar. */
  progress: ReactNode;
};

/** The header of a task that has several steps. */
export function FlowHeader({ title, actions, progress }: Props): ReactNode {
  return (
    <View className="pb-4">
      <ScreenHeader leaveIcon="close" title={title} actions={actions} />
      <View className={CONTENT_COLUMN_CLASS}>{progress}</View>
    </View>
  );
}
