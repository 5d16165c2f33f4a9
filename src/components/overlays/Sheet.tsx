import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '@/theme/metrics';

import { AppText } from '../AppText';
import { EnterTransition } from '../EnterTransition';
import { IconButton } from '../IconButton';
import { ModalFrame } from './ModalFrame';

const SLIDE_DISTANCE = 96;

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
};

/** A bottom sheet for choices. It is visible while it is mounted, and holds no text input. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ModalFrame label={title} placement="bottom" onClose={onClose}>
      <EnterTransition
        slideDistance={SLIDE_DISTANCE}
        style={{ width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexShrink: 1 }}
      >
        <View
          className="shrink rounded-t-modal bg-background"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-2 pb-2 pl-5 pr-2.5 pt-3.5">
            <AppText role="heading" variant="section" className="flex-1">
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4 pb-4"
          >
            {children}
          </ScrollView>
        </View>
      </EnterTransition>
    </ModalFrame>
  );
}
