// Features never import each other, so the screens that combine several are assembled here.
import type { ReactNode } from 'react';

import { BackupRow } from '@/features/backup/backup-row';
import { QuickLogBar } from '@/features/quick-log/quick-log-bar';
import { ReminderSection } from '@/features/reminders/reminder-section';
import { DeleteAllScreen } from '@/features/settings/delete-all-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { TimelineScreen } from '@/features/timeline/timeline-screen';

export function TimelineTab(): ReactNode {
  return <TimelineScreen quickLogBar={<QuickLogBar />} />;
}

export function SettingsTab(): ReactNode {
  return <SettingsScreen reminderSection={<ReminderSection />} backupRow={<BackupRow />} />;
}

export function DeleteAllModal(): ReactNode {
  return <DeleteAllScreen backupRow={<BackupRow />} />;
}
