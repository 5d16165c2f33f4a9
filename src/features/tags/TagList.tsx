import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { Dialog } from '@/components/overlays/Dialog';
import { deleteTag } from '@/db/tagRepository';
import type { TagUsage } from '@/domain/tag';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';
import { useRetryableAction } from '@/state/useRetryableAction';

import { TagRow } from './TagRow';

type Props = {
  tags: readonly TagUsage[];
};

export function TagList({ tags }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [tagToRemove, setTagToRemove] = useState<TagUsage | null>(null);

  const removeTag = useRetryableAction(async (label: string) => {
    await commitWrite(runtime, (executor) => deleteTag(executor, label));
    showSnackbar(runtime, { message: t('tags.remove.done') });
  }, t('tags.remove.failed'));

  return (
    <>
      <ListGroup>
        {tags.map((tag) => (
          <TagRow key={tag.label} tag={tag} onRemove={() => setTagToRemove(tag)} />
        ))}
      </ListGroup>
      {tagToRemove !== null && (
        <Dialog
          title={t('tags.remove.title', { tag: tagToRemove.label })}
          message={`${t('tags.remove.message', { count: tagToRemove.readingCount })} ${t('common.irreversible')}`}
          actions={[
            {
              label: t('tags.remove.confirm'),
              isDestructive: true,
              onPress: () => removeTag.run(tagToRemove.label),
            },
          ]}
          onClose={() => setTagToRemove(null)}
        />
      )}
    </>
  );
}
