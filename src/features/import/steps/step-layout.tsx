import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { ScreenScrollView } from '@/ui/screen-scroll-view';

export function StepLayout({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const router = useRouter();
  return (
    <Screen presentation="modal" footer={footer}>
      <ScreenHeader title="Restore or import" onClose={router.back} />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
