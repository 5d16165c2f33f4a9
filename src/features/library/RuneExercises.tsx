import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import type { Rune } from '@/content/schemas';
import { useLanguage } from '@/i18n/useLanguage';

type Props = {
  rune: Rune;
};

export function RuneExercises({ rune }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Section title={t('library.rune.exercises')} detail={t('library.rune.exercisesDetail')}>
      <ListGroup>
        {rune.exercises.map((exercise, index) => (
          <View key={exercise.en} className="flex-row gap-3.5 p-4">
            <AppText variant="quote" color="accent">
              {index + 1}
            </AppText>
            <AppText variant="content" className="flex-1">
              {exercise[language]}
            </AppText>
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}
