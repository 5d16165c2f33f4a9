import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { AutosaveField } from '@/components/fields/AutosaveField';
import { getRune } from '@/content/runeCatalog';
import { saveStoneNote } from '@/db/readingRepository';
import type { Stone } from '@/domain/reading';
import { useLanguage } from '@/i18n/useLanguage';

type Props = {
  readingId: string;
  stone: Stone;
};

export function StoneNoteField({ readingId, stone }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [wasOpened, setWasOpened] = useState(false);
  const { positionIndex, runeId } = stone;
  const name = getRune(runeId).names[language];

  if (stone.note === null && !wasOpened) {
    return (
      <View className="-my-1.5 items-start">
        <Chip
          variant="dashed"
          leadingIcon="plus"
          label={t('reading.stoneNote.add')}
          accessibleName={t('reading.stoneNote.addLabel', { name })}
          onPress={() => setWasOpened(true)}
        />
      </View>
    );
  }
  return (
    <View className="gap-1 border-t border-border pt-3">
      <AppText variant="overline" color="textMuted">
        {t('reading.stoneNote.title')}
      </AppText>
      <AutosaveField
        fieldKey={`stoneNote:${readingId}:${positionIndex}`}
        label={t('reading.stoneNote.label', { name })}
        placeholder={t('reading.stoneNote.placeholder')}
        autoFocus={wasOpened}
        savedText={stone.note}
        writeText={(executor, note, context) =>
          saveStoneNote(executor, { readingId, positionIndex, note }, context)
        }
      />
    </View>
  );
}
