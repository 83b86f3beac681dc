import { useLaunchMaintenance } from './use-launch-maintenance';
import { useTimeZoneReload } from './use-time-zone-reload';

/** Runs the effects that belong to the whole app and not to one screen. */
export function AppLifecycle(): null {
  useLaunchMaintenance();
  useTimeZoneReload();
  return null;
}
