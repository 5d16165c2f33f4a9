import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { AutosaveField } from '@/components/fields/AutosaveField';
import { OriginLabel } from '@/components/OriginLabel';
import { QueryView } from '@/components/states/QueryView';
import type { Rune } from '@/content/schemas';
import { saveRuneNote } from '@/db/runeNoteRepository';
import { useLanguage } from '@/i18n/useLanguage';
import { useRuneNotes } from '@/state/useRuneNotes';

type Props = {
  rune: Rune;
};

export function RuneNoteCard({ rune }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const runeNotesQuery = useRuneNotes();

  return (
    <QueryView query={runeNotesQuery} skeletonHeights={[112]}>
      {(runeNotes) => (
        <Card className="gap-2.5">
          <OriginLabel origin="personal" />
          <AutosaveField
            fieldKey={`runeNote:${rune.id}`}
            label={t('common.origins.personal')}
            placeholder={t('library.rune.notePlaceholder', { name: rune.names[language] })}
            savedText={runeNotes.find(({ runeId }) => runeId === rune.id)?.text ?? null}
            writeText={(executor, text, context) =>
              saveRuneNote(executor, { runeId: rune.id, text }, context)
            }
            minLineCount={3}
          />
        </Card>
      )}
    </QueryView>
  );
}
