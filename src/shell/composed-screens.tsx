import type { ReactNode } from 'react';

import { QuickLogBar } from '@/features/quick-log/quick-log-bar';
import { TimelineScreen } from '@/features/timeline/timeline-screen';

export function TimelineTab(): ReactNode {
  return <TimelineScreen quickLogBar={<QuickLogBar />} />;
}
