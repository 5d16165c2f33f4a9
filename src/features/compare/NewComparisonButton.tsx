import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

export function NewComparisonButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button icon="plus" label={t('compare.create')} onPress={() => router.navigate('/compare')} />
  );
}
