import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { getSpread } from '@/content/spreadCatalog';
import type { Reading } from '@/domain/reading';
import { useLanguage } from '@/i18n/useLanguage';

type Props = {
  draft: Reading;
};

export function DraftBanner({ draft }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { names, positionCount } = getSpread(draft.spreadId);
  const progress = t('cast.unfinished.progress', { count: draft.stones.length, positionCount });

  return (
    <Banner
      icon="progress-clock"
      title={t('cast.unfinished.title')}
      subtitle={`${names[language]} · ${progress}`}
      action={{ label: t('cast.unfinished.resume'), onPress: () => router.navigate('/casting') }}
    />
  );
}
