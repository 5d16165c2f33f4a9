import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

/** Every guard of a screen receives the same action object. Only the first one shows a dialog. */
const handledActions = new WeakSet<NavigationAction>();

type Props = {
  /** Says what leaving would discard. */
  message: string;
};

/** While it is mounted, the header's button, Android's Back and the iOS swipe ask before leaving. */
export function LeaveGuard({ message }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data: { action } }) => {
    if (handledActions.has(action)) return;
    handledActions.add(action);
    setBlockedAction(action);
  });

  if (blockedAction === null) return null;
  return (
    <Dialog
      title={t('common.leave.title')}
      message={message}
      cancelLabel={t('common.leave.stay')}
      actions={[
        {
          label: t('common.leave.confirm'),
          isDestructive: true,
          onPress: () => navigation.dispatch(blockedAction),
        },
      ]}
      onClose={() => setBlockedAction(null)}
    />
  );
}
