import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../AppText';
import { Button, type ButtonAction } from '../Button';
import { ModalFrame } from './ModalFrame';

export type DialogAction = ButtonAction & { isDestructive?: boolean };

type Props = {
  title: string;
  message: string;
  /** Pressing an action calls `onClose`, then its `onPress`. */
  actions: readonly DialogAction[];
  cancelLabel?: string;
  onClose: () => void;
};

/** A confirmation. It is visible while it is mounted. */
export function Dialog({ title, message, actions, cancelLabel, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const actionLayoutClass =
    actions.length > 1 ? 'flex-col-reverse items-end' : 'flex-row flex-wrap justify-end';

  function runAction(action: DialogAction): void {
    onClose();
    action.onPress();
  }

  return (
    <ModalFrame label={title} placement="center" onClose={onClose}>
      <View className="w-full max-w-[400px] shrink rounded-modal bg-surface">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-6 pb-3 pt-6">
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </ScrollView>
        <View className={`gap-x-1 px-3 pb-3 ${actionLayoutClass}`}>
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
          {actions.map((action) => (
            <Button
              key={action.label}
              variant={action.isDestructive ? 'destructive' : 'text'}
              label={action.label}
              onPress={() => runAction(action)}
            />
          ))}
        </View>
      </View>
    </ModalFrame>
  );
}
