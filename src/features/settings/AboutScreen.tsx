import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RuneRing } from '@/components/runes/RuneRing';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';

import { version } from '../../../package.json';

const TOPICS = [
  { id: 'disclaimer', icon: 'feather' },
  { id: 'privacy', icon: 'lock-outline' },
  { id: 'authorship', icon: 'text-box-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.about.title')} />}>
      <Card variant="hero" className="items-center py-6">
        <RuneRing runeId="jera" reversed={false} diameter={168} />
        <AppText variant="title" color="onHero" className="mt-3">
          {t('common.appName')}
        </AppText>
        <AppText variant="caption" color="onHeroMuted" className="text-center">
          {t('common.appSubtitle')} · {t('settings.about.version', { version })}
        </AppText>
      </Card>
      {TOPICS.map(({ id, icon }) => (
        <Card key={id} className="gap-2.5">
          <View className="flex-row items-center gap-3">
            <IconCircle icon={icon} />
            <AppText role="heading" variant="section" className="flex-1">
              {t(`settings.about.${id}.title`)}
            </AppText>
          </View>
          {t(`settings.about.${id}.paragraphs`, { returnObjects: true }).map((paragraph) => (
            <AppText key={paragraph} variant="content">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
      <ListGroup>
        <ListRow
          leading={<IconCircle icon="book-open-page-variant-outline" />}
          title={t('library.about.title')}
          subtitle={t('library.about.summary')}
          onPress={() => router.navigate('/about-runes')}
        />
        <ListRow
          leading={<IconCircle icon="format-font" />}
          title={t('settings.licences.title')}
          subtitle={t('settings.licences.summary')}
          onPress={() => router.navigate('/licences')}
        />
      </ListGroup>
    </Screen>
  );
}
