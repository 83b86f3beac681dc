import type { Services } from '@/services/services';
import { createFakeServices, type FakeServices } from '@dev/fakes/fake-services';
import { seedReplicas } from '@dev/fixtures/open-store';
import { generateScenario } from '@dev/fixtures/scenarios';

import { browserDocumentPicker } from './browser-document-picker';
import { createBrowserFileServices } from './browser-file-services';
import { createBrowserReplicas } from './browser-storage';
import { browserDateTimePicker } from './picker/browser-date-time-picker';

export type PreviewServices = Services & Pick<FakeServices, 'dialogs' | 'notifications'>;

declare global {
  interface Window {
    /** Lets browser tests and screenshots inject failures. */
    previewServices: PreviewServices;
  }
}

/** With a `scenarioName`, the data is generated and stays in memory. */
export function createPreviewServices(scenarioName: string | null): PreviewServices {
  const fakeServices = createFakeServices();
  // The stand-in forgets a grant on reload, which would turn stored reminders off.
  fakeServices.notifications.permission = 'granted';
  return {
    ...fakeServices,
    ...createBrowserFileServices(),
    dateTimePicker: browserDateTimePicker,
    documentPicker: browserDocumentPicker,
    replicas: scenarioName
      ? seedReplicas(generateScenario(scenarioName, Date.now()))
      : createBrowserReplicas(),
  };
}
