import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ReminderProvider } from '@/features/reminders/reminder-provider';
import { useServices } from '@/services/services';
import { createAppStore } from '@/store/app-store';
import { AppStoreContext } from '@/store/store-hooks';
import { createUnsavedFormsStore, UnsavedFormsContext } from '@/ui/navigation/unsaved-forms';
import { createToastController, ToastContext } from '@/ui/toast/toast-controller';

import { AppLifecycle } from './app-lifecycle';
import { AppThemeProvider } from './app-theme-provider';
import { NewerDataScreen } from './fallback-screens';
import { RootStack } from './root-stack';

const WRITE_FAILURE_MESSAGE = "Couldn't save. Free up some space on your phone and try again.";

export function RootLayout(): ReactNode {
  const services = useServices();
  const [toastController] = useState(createToastController);
  const [unsavedForms] = useState(createUnsavedFormsStore);
  const [store] = useState(() =>
    createAppStore(services, () => toastController.showToast({ message: WRITE_FAILURE_MESSAGE })),
  );

  if (!store) return <NewerDataScreen />;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          <AppStoreContext value={store}>
            <ToastContext value={toastController}>
              <UnsavedFormsContext value={unsavedForms}>
                <ReminderProvider>
                  <RootStack />
                </ReminderProvider>
                <AppLifecycle />
              </UnsavedFormsContext>
            </ToastContext>
          </AppStoreContext>
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
