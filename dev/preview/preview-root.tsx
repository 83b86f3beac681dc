import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppRoot } from '@/shell/app-root';
import { ThemeContext, useSystemTheme } from '@/ui/theme';
import { DialogHost } from '@dev/fakes/fake-dialogs';

import { emulateFontScale } from './font-scale';
import { createPreviewServices } from './preview-services';
import { ReminderControls } from './reminder-controls';
import { emulateTouchArbitration } from './touch-arbitration';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const searchParams = new URLSearchParams(window.location.search);
const services = createPreviewServices(searchParams.get('scenario'));
window.previewServices = services;
emulateTouchArbitration();
if (searchParams.has('fontScale')) emulateFontScale(Number(searchParams.get('fontScale')));
// The preview benchmark times the launch from here, which excludes generating the scenario.
performance.mark('app-start');

export function PreviewRoot(): ReactNode {
  return (
    <ThemeContext value={useSystemTheme()}>
      <AppRoot services={services} />
      <DialogHost dialogs={services.dialogs} />
      <SafeAreaInsetsContext value={NO_INSETS}>
        <ReminderControls notifications={services.notifications} />
      </SafeAreaInsetsContext>
    </ThemeContext>
  );
}
