import { useEffect } from 'react';

import { useServices } from '@/services/services';
import { useAppStore } from '@/store/store-hooks';

/** Keeps maintenance out of the first frames. */
const MAINTENANCE_DELAY_MS = 300;

export function useLaunchMaintenance(): void {
  const store = useAppStore();
  const { files, diagnosticLog } = useServices();

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      store.repairStorage();
      // A receiving app can read a shared file after the share sheet closes, so the files of the
      // previous run are deleted only now.
      files.deleteCachedFiles().catch((error: unknown) => {
        diagnosticLog.recordEvent('Deleting cached files failed', error);
      });
    }, MAINTENANCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [store, files, diagnosticLog]);
}
