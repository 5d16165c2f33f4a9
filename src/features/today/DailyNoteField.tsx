import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/Card';
import { AutosaveField } from '@/components/fields/AutosaveField';
import { Icon } from '@/components/Icon';
import { saveDailyNote } from '@/db/dailyRuneRepository';
import type { DailyRune } from '@/domain/dailyRune';

type Props = {
  dailyRune: DailyRune;
};

export function DailyNoteField({ dailyRune }: Props): ReactNode {
  const { t } = useTranslation();
  const { localDate } = dailyRune;

  return (
    <View className={`flex-row gap-3 px-4 py-1.5 ${CARD_CLASSES.surface}`}>
      <View className="pt-3">
        <Icon name="pencil-outline" size={20} />
      </View>
      <View className="flex-1">
        <AutosaveField
          fieldKey={`dailyNote:${localDate}`}
          label={t('today.note.label')}
          placeholder={t('today.note.placeholder')}
          savedText={dailyRune.note}
          writeText={(executor, note) => saveDailyNote(executor, { localDate, note })}
          className="py-2.5"
        />
      </View>
    </View>
  );
}
