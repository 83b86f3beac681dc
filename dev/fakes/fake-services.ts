import { Platform } from 'react-native';

import type { DateTimePicker } from '@/services/date-time-picker';

import { createFakeDateTimePicker } from './fake-date-time-picker';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { createFakeDiagnosticLog, type FakeDiagnosticLog } from './fake-diagnostic-log';
import { createFakeDialogs, type FakeDialogs } from './fake-dialogs';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './fake-document-picker';
import { createFakeFileServices, type FakeFileServices } from './fake-file-services';
import { createFakeHaptics, type FakeHaptics } from './fake-haptics';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications';
import { createMemoryReplicas, type MemoryReplicas } from './memory-storage';

export type FakeServices = FakeFileServices & {
  dateTimePicker: DateTimePicker;
  device: FakeDevice;
  diagnosticLog: FakeDiagnosticLog;
  dialogs: FakeDialogs;
  documentPicker: FakeDocumentPicker;
  haptics: FakeHaptics;
  notifications: FakeNotifications;
  replicas: MemoryReplicas;
};

export function createFakeServices(): FakeServices {
  return {
    ...createFakeFileServices(),
    dateTimePicker: createFakeDateTimePicker(Platform.OS === 'android' ? 'dialog' : 'inline'),
    device: createFakeDevice(),
    diagnosticLog: createFakeDiagnosticLog(),
    dialogs: createFakeDialogs(),
    documentPicker: createFakeDocumentPicker(),
    haptics: createFakeHaptics(),
    notifications: createFakeNotifications(),
    replicas: createMemoryReplicas(),
  };
}
