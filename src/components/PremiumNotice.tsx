import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

type Props = {
  title: string;
  message: string;
};

/** Explains a Premium lock and links to the plans. */
export function PremiumNotice({ title, message }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="lock-outline"
      title={title}
      message={message}
      actions={[{ label: t('common.seePlans'), onPress: () => router.navigate('/plans') }]}
    />
  );
}
