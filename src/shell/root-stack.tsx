import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Puts the tabs beneath a screen that a link or a reminder opens at cold start. */
export const ROOT_STACK_SETTINGS = { anchor: '(tabs)' };

const MODAL_GROUP_PREFIX = '(modals)/';

export function RootStack(): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        // Not `formSheet`: on Android it ignores the guard against losing unsaved changes.
        presentation: route.name.startsWith(MODAL_GROUP_PREFIX) ? 'modal' : 'card',
      })}
    />
  );
}
