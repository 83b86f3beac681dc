import { createContext, use } from 'react';

import type { DateTimePicker } from './date-time-picker';
import type { Device } from './device';
import type { DiagnosticLog } from './diagnostic-log';
import type { Dialogs } from './dialogs';
import type { DocumentPicker } from './document-picker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { StorageReplicas } from './key-value-storage';
import type { Notifications } from './notifications';
import type { PdfRenderer } from './pdf-renderer';
import type { ShareSheet } from './share-sheet';

/** Everything that exists only on a phone. The entry point supplies the implementations. */
export type Services = {
  dateTimePicker: DateTimePicker;
  device: Device;
  diagnosticLog: DiagnosticLog;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  files: Files;
  haptics: Haptics;
  notifications: Notifications;
  pdfRenderer: PdfRenderer;
  replicas: StorageReplicas;
  shareSheet: ShareSheet;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
