import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { Section } from '@/components/Section';

import { PlanCard } from './PlanCard';

const ICONS_BY_ROUTE_NAME = {
  history: 'calendar-month-outline',
  insights: 'chart-box-outline',
  tags: 'tag-outline',
  comparisons: 'compare-horizontal',
  review: 'cards-outline',
  practices: 'compass-outline',
  settings: 'tune-variant',
  backup: 'archive-outline',
  about: 'information-outline',
} satisfies Record<string, IconName>;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenTitle overline={t('common.appName')} title={t('startup.tabs.more')} />
      <LinkGroup
        title={t('settings.more.groups.journal')}
        routeNames={['history', 'insights', 'tags', 'comparisons']}
      />
      <LinkGroup title={t('settings.more.groups.learning')} routeNames={['review', 'practices']} />
      <PlanCard />
      <LinkGroup
        title={t('settings.more.groups.app')}
        routeNames={['settings', 'backup', 'about']}
      />
    </Screen>
  );
}

type LinkGroupProps = {
  title: string;
  routeNames: readonly (keyof typeof ICONS_BY_ROUTE_NAME)[];
};

function LinkGroup({ title, routeNames }: LinkGroupProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <ListGroup>
        {routeNames.map((routeName) => (
          <ListRow
            key={routeName}
            leading={<IconCircle icon={ICONS_BY_ROUTE_NAME[routeName]} />}
            title={t(`settings.more.links.${routeName}.title`)}
            subtitle={t(`settings.more.links.${routeName}.summary`)}
            onPress={() => router.navigate(`/${routeName}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
