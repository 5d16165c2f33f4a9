import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { RuneRing } from '@/components/runes/RuneRing';
import { Screen } from '@/components/screen/Screen';
import { commitAppState } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';

const STATEMENTS = [
  { id: 'purpose', icon: 'book-open-page-variant-outline' },
  { id: 'noPrediction', icon: 'feather' },
  { id: 'privacy', icon: 'lock-outline' },
] as const;

/** The approximate height of everything but the ring, which takes the remaining height. */
const TEXT_AND_BUTTON_HEIGHT = 600;
const MIN_RING_DIAMETER = 120;
const MAX_RING_DIAMETER = 300;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const remainingHeight = useWindowDimensions().height - TEXT_AND_BUTTON_HEIGHT;
  const ringDiameter = Math.min(MAX_RING_DIAMETER, Math.max(MIN_RING_DIAMETER, remainingHeight));
  const completeWelcome = useRetryableAction(() =>
    commitAppState(runtime, 'installation', { welcomeCompleted: true }),
  );

  return (
    <Screen footer={<Button label={t('startup.welcome.begin')} onPress={completeWelcome.run} />}>
      <Card variant="hero" className="mt-4 grow items-center justify-center py-6">
        <RuneRing runeId="jera" reversed={false} diameter={ringDiameter} />
        <AppText role="heading" variant="title" color="onHero" className="mt-4">
          {t('common.appName')}
        </AppText>
        <AppText variant="prompt" color="heroAccent">
          {t('common.appSubtitle')}
        </AppText>
      </Card>
      <View className="-mx-2">
        {STATEMENTS.map(({ id, icon }) => (
          <ListRow
            key={id}
            leading={<IconCircle icon={icon} />}
            titleVariant="cardTitle"
            title={t(`startup.welcome.${id}.title`)}
            subtitle={t(`startup.welcome.${id}.message`)}
          />
        ))}
      </View>
    </Screen>
  );
}
