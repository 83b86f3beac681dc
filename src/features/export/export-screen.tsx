import type { ReactNode } from 'react';

import { Screen } from '@/ui/screen';
import { ScreenScrollView } from '@/ui/screen-scroll-view';

export function ExportScreen(): ReactNode {
  return (
    <Screen presentation="tab">
      <ScreenScrollView title="Export">{null}</ScreenScrollView>
    </Screen>
  );
}
