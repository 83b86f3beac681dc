import { useRouter, type ErrorBoundaryProps } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ScreenScrollView } from '@/ui/screen-scroll-view';
import { ThemeContext, useSystemTheme } from '@/ui/theme';

export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <FallbackScreen
      icon={Compass}
      title="This link leads nowhere"
      message="There's no such screen in the app. Your log is where you left it."
      action={<Button label="Go to Timeline" onPress={() => router.dismissTo('/')} />}
    />
  );
}

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { diagnosticLog } = useServices();
  useEffect(() => {
    diagnosticLog.recordEvent('Render failed', error);
  }, [diagnosticLog, error]);

  return (
    <FallbackScreen
      icon={TriangleAlert}
      title="Something went wrong"
      message="This screen couldn't be shown. Everything you saved is still on your phone."
      action={<Button label="Try again" onPress={retry} />}
    />
  );
}

export function NewerDataScreen(): ReactNode {
  return (
    <FallbackScreen
      icon={CircleArrowUp}
      title="Update the app to continue"
      message="Your log was saved by a newer version of Time Log Tracker. It hasn't been changed, and it will open once you update."
    />
  );
}

/** Supplies its own theme, because it can render in place of the root layout's providers. */
function FallbackScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  const theme = useSystemTheme();
  return (
    <ThemeContext value={theme}>
      <SafeAreaView style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <ScreenScrollView>
          <EmptyState {...props} />
        </ScreenScrollView>
      </SafeAreaView>
    </ThemeContext>
  );
}
