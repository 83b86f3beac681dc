import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ServicesContext } from '@/services/services';
import type { ImportedData } from '@/store/actions';
import { DialogHost } from '@dev/fakes/fake-dialogs';
import { createFakeServices, type FakeServices } from '@dev/fakes/fake-services';
import { FIXED_NOW, toTimeMs } from '@dev/fixtures/builders';
import { openStore, readAllData, seedReplicas } from '@dev/fixtures/open-store';

type RenderOptions = {
  url?: string;
  /** Accepts the forms of `expandTimestamp`. */
  now?: string;
  /** Stored before launch. */
  data?: ImportedData;
  services?: FakeServices;
};

const LAUNCH_SETTLE_MS = 500;

const appStateListeners = new Set<(status: string) => void>();

/** Renders the first frame of the whole app, on stand-in services and fake timers. */
export async function renderFirstFrame({
  url = '/',
  now = FIXED_NOW,
  data,
  services = createFakeServices(),
}: RenderOptions = {}) {
  jest.useFakeTimers({ now: toTimeMs(now) });
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  if (data) seedReplicas(data, services.replicas);

  const { getPathname, getSearchParams } = await renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        {children}
        <DialogHost dialogs={services.dialogs} />
      </ServicesContext>
    ),
  });

  /** Reads storage as the next launch would. */
  function readStoredData() {
    return readAllData(openStore(services.replicas));
  }

  return { services, getPathname, getSearchParams, readStoredData };
}

/** Launches the whole app and runs the work that it defers until after the first frame. */
export async function renderApp(options?: RenderOptions) {
  const app = await renderFirstFrame(options);
  await advanceTime(LAUNCH_SETTLE_MS);
  return app;
}

export async function restartApp(services: FakeServices, options?: RenderOptions) {
  await screen.unmount();
  return renderApp({ ...options, services });
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sends the app to the background, where no timer runs, and activates it again at `now`. */
export async function returnToForeground(now?: string) {
  await act(async () => appStateListeners.forEach((listener) => listener('background')));
  if (now) jest.setSystemTime(toTimeMs(now));
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
  await advanceTime(LAUNCH_SETTLE_MS);
}
