import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/services/services';
import { useForegroundListener } from '@/services/use-foreground-listener';
import { useUnsavedFormsStore } from '@/ui/navigation/unsaved-forms';

/**
 * Hermes can keep the old zone in `Date` after the device's time zone changes, so the app reloads.
 * It waits until no form has unsaved changes.
 */
export function useTimeZoneReload(): void {
  const { device } = useServices();
  const [launchTimeZone] = useState(device.getTimeZone);
  const [currentTimeZone, setCurrentTimeZone] = useState(launchTimeZone);
  const hasUnsavedForm = useStore(useUnsavedFormsStore(), ({ formCount }) => formCount > 0);
  const shouldReload = currentTimeZone !== launchTimeZone && !hasUnsavedForm;

  useForegroundListener(() => setCurrentTimeZone(device.getTimeZone()));

  useEffect(() => {
    if (shouldReload) void device.reloadApp();
  }, [shouldReload, device]);
}
