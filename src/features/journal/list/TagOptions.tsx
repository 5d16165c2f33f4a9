import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { OptionRow } from '@/components/OptionRow';
import { QueryView } from '@/components/states/QueryView';
import { useTags } from '@/state/useTags';

type Props = {
  selectedTag: string | null;
  onSelect: (tag: string) => void;
};

export function TagOptions({ selectedTag, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const tagsQuery = useTags();

  if (tagsQuery.data?.length === 0) {
    return (
      <AppText color="textMuted" className="px-1 pb-4">
        {t('journal.filters.noTags')}
      </AppText>
    );
  }
  return (
    <QueryView query={tagsQuery} skeletonHeights={[160]}>
      {(tags) => (
        <ListGroup>
          {tags.map(({ label, readingCount }) => (
            <OptionRow
              key={label}
              label={label}
              detail={t('journal.readingCount', { count: readingCount })}
              isSelected={label === selectedTag}
              onPress={() => onSelect(label)}
            />
          ))}
        </ListGroup>
      )}
    </QueryView>
  );
}
