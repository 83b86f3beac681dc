import type { Services } from '@/services/services';
import { createFakeFileServices } from '@dev/fakes/fake-file-services';

export function createBrowserFileServices(): Pick<
  Services,
  'files' | 'pdfRenderer' | 'shareSheet'
> {
  return createFakeFileServices();
}
