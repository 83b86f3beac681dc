import type { ReactNode } from 'react';

import { Screen } from '@/ui/screen';
import { ScreenScrollView } from '@/ui/screen-scroll-view';

export function SettingsScreen(): ReactNode {
  return (
    <Screen presentation="tab">
      <ScreenScrollView title="Settings">{null}</ScreenScrollView>
    </Screen>
  );
}
