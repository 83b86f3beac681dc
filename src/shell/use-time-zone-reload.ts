import { useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/services/services';
import { useForegroundListener } from '@/services/use-foreground-listener';
import { useToast } from '@/ui/toast/toast-controller';

/** The response to a reminder can arrive just after the app becomes active. */
const RELOAD_DELAY_MS = 500;

/**
 * Hermes can keep the old zone in `Date` after the device's time zone changes, so the app reloads.
 * It waits for a tab with no toast, so that no form and no Undo is lost.
 */
export function useTimeZoneReload(): void {
  const { device } = useServices();
  const [hasZoneChanged, setHasZoneChanged] = useState(device.hasTimeZoneChanged);
  const [routeGroup] = useSegments();
  const hasToast = useStore(useToast().store, ({ toast }) => toast !== null);
  const shouldReload = hasZoneChanged && routeGroup === '(tabs)' && !hasToast;

  useForegroundListener(() => setHasZoneChanged(device.hasTimeZoneChanged()));

  useEffect(() => {
    if (!shouldReload) return;
    const timeoutId = setTimeout(device.reloadApp, RELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [shouldReload, device]);
}
