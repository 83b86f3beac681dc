import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ServicesContext, type Services } from '@/services/services';

const routeContext = require.context('../app', true, /\.tsx$/);

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/**
 * Tests replace this component, so every other provider belongs in `RootLayout`.
 * It is memoized because rendering `ExpoRoot` again remounts every screen.
 */
export const AppRoot = memo(function AppRoot({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // The splash screen stays until the first view mounts. After an error, system fonts are used.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
});
