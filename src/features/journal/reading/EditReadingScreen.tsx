import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { AutosaveField } from '@/components/fields/AutosaveField';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { getReadingPath, goBack } from '@/components/navigation';
import { useStoneLabels } from '@/components/runes/useStoneLabels';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Section } from '@/components/Section';
import { saveQuestion, setPhysicalReadingDate } from '@/db/readingRepository';
import type { LocalDate } from '@/domain/localDate';
import { MAX_QUESTION_LENGTH, type Reading } from '@/domain/reading';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useToday } from '@/state/storeHooks';
import { useRetryableAction } from '@/state/useRetryableAction';

import { ReadingRoute } from './ReadingRoute';

type Props = {
  reading: Reading;
};

export function EditReadingScreen(): ReactNode {
  return <ReadingRoute>{(reading) => <EditReadingForm reading={reading} />}</ReadingRoute>;
}

function EditReadingForm({ reading }: Props): ReactNode {
  const { t } = useTranslation();
  const readingId = reading.id;

  return (
    <Screen
      header={<ScreenHeader title={t('reading.edit.title')} />}
      footerAvoidsKeyboard
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <Section title={t('cast.question.label')}>
        <Card>
          <AutosaveField
            fieldKey={`question:${readingId}`}
            label={t('cast.question.label')}
            placeholder={t('cast.question.placeholder')}
            maxLength={MAX_QUESTION_LENGTH}
            savedText={reading.question}
            writeText={(executor, question, context) =>
              saveQuestion(executor, { readingId, question }, context)
            }
            minLineCount={3}
          />
        </Card>
      </Section>
      <Section title={t('reading.edit.castTitle')}>
        {reading.mode === 'physical' ? (
          <PhysicalCastRows reading={reading} />
        ) : (
          <AppText color="textMuted">{t('reading.edit.digitalNote')}</AppText>
        )}
      </Section>
    </Screen>
  );
}

function PhysicalCastRows({ reading }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = useToday();
  const { getStoneName } = useStoneLabels();
  const readingId = reading.id;

  const changeDate = useRetryableAction((localDate: LocalDate) =>
    commitWrite(runtime, (executor, context) =>
      setPhysicalReadingDate(executor, { readingId, localDate }, context),
    ),
  );

  return (
    <ListGroup>
      <View className="px-4 py-1.5">
        <DateTimeField
          mode="date"
          label={t('reading.edit.date')}
          value={reading.localDate}
          maximumDate={today}
          onChange={changeDate.run}
        />
      </View>
      <ListRow
        title={t('cast.physical.correct')}
        subtitle={reading.stones.map(getStoneName).join(', ')}
        onPress={() => router.navigate(`${getReadingPath(readingId)}/stones`)}
      />
    </ListGroup>
  );
}
