import { useRouter } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Download from 'lucide-react-native/icons/download';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { useAppStore, useCategories, usePreference } from '@/store/store-hooks';
import { ListCard } from '@/ui/list-card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { ScreenScrollView } from '@/ui/screen-scroll-view';
import { Section } from '@/ui/section';
import { SegmentedRow } from '@/ui/segmented-row';

import { PrivacyStatement } from './privacy-statement';

const WEEK_START_OPTIONS = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
] as const;

const CLOCK_OPTIONS = [
  { value: '12h', label: '12-hour' },
  { value: '24h', label: '24-hour' },
] as const;

type SettingsScreenProps = { reminderSection: ReactNode; backupRow: ReactNode };

export function SettingsScreen({ reminderSection, backupRow }: SettingsScreenProps): ReactNode {
  const router = useRouter();
  const { updatePreferences } = useAppStore();
  const weekStart = usePreference('weekStart');
  const clock = usePreference('clock');
  const categoryCount = useCategories().length;

  return (
    <Screen presentation="tab">
      <ScreenScrollView title="Settings">
        {reminderSection}
        <Section title="General">
          <ListCard>
            <SegmentedRow
              icon={Calendar}
              label="Week starts"
              options={WEEK_START_OPTIONS}
              value={weekStart}
              onChange={(value) => updatePreferences({ weekStart: value })}
            />
            <SegmentedRow
              icon={Watch}
              label="Clock"
              options={CLOCK_OPTIONS}
              value={clock}
              onChange={(value) => updatePreferences({ clock: value })}
            />
            <ListRow
              icon={Tag}
              label="Categories"
              value={String(categoryCount)}
              onPress={() => router.navigate('/categories')}
            />
          </ListCard>
        </Section>
        <Section title="Your data">
          <ListCard>
            {backupRow}
            <ListRow
              icon={Download}
              label="Restore or import"
              onPress={() => router.navigate('/import')}
            />
            <ListRow
              icon={Trash2}
              label="Delete all data"
              isDanger
              onPress={() => router.navigate('/delete-all')}
            />
          </ListCard>
        </Section>
        <PrivacyStatement />
      </ScreenScrollView>
    </Screen>
  );
}
