import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';

import { LicenceCard } from './LicenceCard';
import licences from './licences.json';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.licences.title')} />}>
      <AppText variant="content" color="textMuted" className="px-1">
        {t('settings.licences.introduction')}
      </AppText>
      {licences.map((licence) => (
        <LicenceCard key={licence.name} {...licence} />
      ))}
    </Screen>
  );
}
