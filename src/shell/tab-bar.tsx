import { useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Platform, View, type AccessibilityProps } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export const TABS = [
  { routeName: 'index', href: '/', label: 'Timeline', icon: CalendarClock },
  { routeName: 'insights', href: '/insights', label: 'Insights', icon: ChartPie },
  { routeName: 'export', href: '/export', label: 'Export', icon: Share },
  { routeName: 'settings', href: '/settings', label: 'Settings', icon: Settings },
] as const;

export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      {TABS.map(({ routeName, href, label, icon }, tabIndex) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            {...getAccessibilityProps(label, tabIndex)}
            aria-selected={isSelected}
            onPress={() => router.navigate(href)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={icon} size={22} color={color} strokeWidth={isSelected ? 2.1 : 1.75} />
            </View>
            <Text
              variant="micro"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              isCompact
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** VoiceOver has no trait for a tab, so on iOS a tab is a button whose label gives its position. */
function getAccessibilityProps(label: string, tabIndex: number): AccessibilityProps {
  return Platform.OS === 'ios'
    ? { role: 'button', 'aria-label': `${label}, tab, ${tabIndex + 1} of ${TABS.length}` }
    : { role: 'tab', 'aria-label': label };
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 6 },
  indicator: {
    paddingHorizontal: 17,
    paddingVertical: 4,
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.fill },
}));
