import type { Services } from '@/services/services';

import { createMmkvStorage } from './mmkv-storage';
import { nativeDateTimePicker } from './native-date-time-picker';
import { createNativeDevice } from './native-device';
import { nativeDialogs } from './native-dialogs';
import { nativeDocumentPicker } from './native-document-picker';
import { nativeFiles } from './native-files';
import { nativeHaptics } from './native-haptics';
import { createNativeNotifications } from './native-notifications';
import { nativePdfRenderer } from './native-pdf-renderer';
import { nativeShareSheet } from './native-share-sheet';
import { createStoredDiagnosticLog } from './stored-diagnostic-log';

export function createNativeServices(): Services {
  return {
    dateTimePicker: nativeDateTimePicker,
    device: createNativeDevice(),
    diagnosticLog: createStoredDiagnosticLog(createMmkvStorage('diagnostics')),
    dialogs: nativeDialogs,
    documentPicker: nativeDocumentPicker,
    files: nativeFiles,
    haptics: nativeHaptics,
    notifications: createNativeNotifications(),
    pdfRenderer: nativePdfRenderer,
    replicas: { primary: createMmkvStorage('primary'), secondary: createMmkvStorage('secondary') },
    shareSheet: nativeShareSheet,
  };
}
