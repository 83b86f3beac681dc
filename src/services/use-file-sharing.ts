import { useState } from 'react';

import { useServices } from './services';
import type { SharedFileType } from './share-sheet';

type FileSharing = {
  /** True until the share sheet closes, because opening a second one throws on Android. */
  isBusy: boolean;
  /** `createFile` returns the file's URI. Resolves to false if creating or sharing it fails. */
  createAndShare: (fileType: SharedFileType, createFile: () => Promise<string>) => Promise<boolean>;
};

export function useFileSharing(): FileSharing {
  const { shareSheet, diagnosticLog } = useServices();
  const [isBusy, setIsBusy] = useState(false);

  return {
    isBusy,
    createAndShare: async (fileType, createFile) => {
      setIsBusy(true);
      try {
        await shareSheet.shareFile(await createFile(), fileType);
        return true;
      } catch (error) {
        diagnosticLog.recordEvent(`Creating or sharing a ${fileType} file failed`, error);
        return false;
      } finally {
        setIsBusy(false);
      }
    },
  };
}
