import { useSegments } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';

/**
 * Mounts a chart after the tab's first frame, and unmounts it while another tab is selected.
 * victory-native subscribes to every React context, so a mounted chart redraws on each navigation.
 */
export function DeferredChart({ children }: { children: ReactNode }): ReactNode {
  const [routeGroup, routeName]: string[] = useSegments();
  const [selectedTab, setSelectedTab] = useState(routeName);
  if (routeGroup === '(tabs)' && routeName !== selectedTab) setSelectedTab(routeName);

  return useDeferredValue(selectedTab === 'insights', false) && children;
}
