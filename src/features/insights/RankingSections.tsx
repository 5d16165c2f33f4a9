import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { SpreadThumbnail } from '@/components/runes/SpreadThumbnail';
import { Section } from '@/components/Section';
import { getSpread } from '@/content/spreadCatalog';
import { getMaxReadingCount, type SpreadUsage } from '@/domain/insights';
import type { TagUsage } from '@/domain/tag';
import { openTagReadings } from '@/features/tags';
import { useLanguage } from '@/i18n/useLanguage';

import { RankingRow } from './RankingRow';

export function TopTagsSection({ tags }: { tags: readonly TagUsage[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('insights.topTags')}>
      {tags.length === 0 ? (
        <AppText color="textMuted">{t('insights.noTags')}</AppText>
      ) : (
        <ListGroup>
          {tags.map(({ label, readingCount }) => (
            <RankingRow
              key={label}
              leading={<IconCircle icon="tag-outline" />}
              title={label}
              readingCount={readingCount}
              maxReadingCount={getMaxReadingCount(tags)}
              onPress={() => openTagReadings(label)}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

export function TopSpreadsSection({ spreads }: { spreads: readonly SpreadUsage[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section title={t('insights.topSpreads')}>
      <ListGroup>
        {spreads.map(({ spreadId, readingCount }) => (
          <RankingRow
            key={spreadId}
            leading={<SpreadThumbnail spread={getSpread(spreadId)} size={40} />}
            title={getSpread(spreadId).names[language]}
            readingCount={readingCount}
            maxReadingCount={getMaxReadingCount(spreads)}
            onPress={() => router.navigate({ pathname: '/readings', params: { spreadId } })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
