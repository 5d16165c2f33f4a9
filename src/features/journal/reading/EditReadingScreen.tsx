import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { AutosaveField } from '@/components/fields/AutosaveField';
import { getReadingPath, goBack } from '@/components/navigation';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Section } from '@/components/Section';
import { saveQuestion, setPhysicalReadingDate } from '@/db/readingRepository';
import type { LocalDate } from '@/domain/localDate';
import { MAX_QUESTION_LENGTH, type Reading } from '@/domain/reading';
import { PhysicalCastRows } from '@/features/cast';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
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
  const runtime = useRuntime();
  const readingId = reading.id;

  const changeDate = useRetryableAction((localDate: LocalDate) =>
    commitWrite(runtime, (executor, context) =>
      setPhysicalReadingDate(executor, { readingId, localDate }, context),
    ),
  );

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
          <PhysicalCastRows
            localDate={reading.localDate}
            stones={reading.stones}
            onChangeDate={changeDate.run}
            onCorrectStones={() => router.navigate(`${getReadingPath(readingId)}/stones`)}
          />
        ) : (
          <AppText color="textMuted">{t('reading.edit.digitalNote')}</AppText>
        )}
      </Section>
    </Screen>
  );
}
