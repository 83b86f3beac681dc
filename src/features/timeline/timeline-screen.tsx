import type { ReactNode } from 'react';

import { Screen } from '@/ui/screen';
import { ScreenScrollView } from '@/ui/screen-scroll-view';

export function TimelineScreen(): ReactNode {
  return (
    <Screen presentation="tab">
      <ScreenScrollView title="Timeline">{null}</ScreenScrollView>
    </Screen>
  );
}
