import type { ReactNode } from 'react';

import { Screen } from '@/ui/screen';
import { ScreenScrollView } from '@/ui/screen-scroll-view';

export function InsightsScreen(): ReactNode {
  return (
    <Screen presentation="tab">
      <ScreenScrollView title="Insights">{null}</ScreenScrollView>
    </Screen>
  );
}
