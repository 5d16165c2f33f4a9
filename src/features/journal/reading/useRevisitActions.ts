import { useTranslation } from 'react-i18next';

import { markRevisitDone, setRevisitDate } from '@/db/revisitRepository';
import type { LocalDate } from '@/domain/localDate';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';
import { useRetryableAction } from '@/state/useRetryableAction';

type RevisitActions = {
  /** A null `revisitOn` clears the revisit. */
  setDate: (revisitOn: LocalDate | null) => void;
  markDone: () => void;
};

export function useRevisitActions(readingId: string): RevisitActions {
  const { t } = useTranslation();
  const runtime = useRuntime();

  const setDate = useRetryableAction((revisitOn: LocalDate | null) =>
    commitWrite(runtime, (executor, context) =>
      setRevisitDate(executor, { readingId, revisitOn }, context),
    ),
  );
  const markDone = useRetryableAction(async () => {
    await commitWrite(runtime, (executor, context) =>
      markRevisitDone(executor, readingId, context),
    );
    showSnackbar(runtime, { message: t('reading.revisit.markedDone') });
  });

  return { setDate: setDate.run, markDone: markDone.run };
}
