import { useEffect } from 'react';

import { useServices } from '@/state/runtimeContext';

/** Deletes the exports of earlier launches, which a receiving app has read by now. */
export function useTemporaryFileCleanup(): void {
  const { fileService } = useServices();

  useEffect(() => {
    // The files are in the app's private cache, and the next launch tries again.
    fileService.deleteTemporaryFiles().catch(() => undefined);
  }, [fileService]);
}
