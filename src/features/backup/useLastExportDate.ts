import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { useClockState, useInstallationState } from '@/state/storeHooks';

/** Returns null when this installation has never exported. */
export function useLastExportDate(): LocalDate | null {
  const { lastExportedAt } = useInstallationState();
  const { timeZone } = useClockState();
  return lastExportedAt === null ? null : toLocalDate(new Date(lastExportedAt), timeZone);
}
