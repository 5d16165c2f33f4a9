import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { RecordScreen } from '@/components/screen/RecordScreen';
import type { TagUsage } from '@/domain/tag';
import { findTag } from '@/domain/tagRename';
import { useTags } from '@/state/useTags';

import { RenameTagForm } from './RenameTagForm';

/** Renames the tag in the `tag` search parameter. */
export function RenameTagScreen(): ReactNode {
  const { tag: label } = useLocalSearchParams();
  const tagsQuery = useTags();

  if (typeof label !== 'string') return <NotFoundScreen />;
  return (
    <RecordScreen query={tagsQuery}>
      {(tags) => <TagLookup key={label} label={label} tags={tags} />}
    </RecordScreen>
  );
}

function TagLookup({ label, tags }: { label: string; tags: TagUsage[] }): ReactNode {
  // Saving removes `label` from `tags` before the screen has closed, so the form keeps this list.
  const [initialTags] = useState(tags);
  const tag = findTag(initialTags, label);

  if (tag === undefined) return <NotFoundScreen />;
  return <RenameTagForm tag={tag} journalTags={initialTags} />;
}
