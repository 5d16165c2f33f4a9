import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goToTab } from '@/components/navigation';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import type { TagUsage } from '@/domain/tag';
import { useTags } from '@/state/useTags';

import { TagHeroCard } from './TagHeroCard';
import { TagList } from './TagList';

export function TagsScreen(): ReactNode {
  const { t } = useTranslation();
  const tagsQuery = useTags();

  function renderTags(tags: TagUsage[]): ReactNode {
    if (tags.length === 0) {
      return (
        <EmptyState
          runeId="gebo"
          title={t('tags.empty.title')}
          message={t('tags.empty.message')}
          action={{ label: t('tags.empty.action'), onPress: () => goToTab('/journal') }}
        />
      );
    }
    return (
      <>
        <TagHeroCard
          icon="tag-multiple-outline"
          overline={t('tags.overline')}
          title={t('tags.tagCount', { count: tags.length })}
          message={t('tags.introduction')}
        />
        <TagList tags={tags} />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('tags.title')} />}>
      <QueryView query={tagsQuery} skeletonHeights={[136, 68, 68, 68]}>
        {renderTags}
      </QueryView>
    </Screen>
  );
}
