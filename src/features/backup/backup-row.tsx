import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { toLocalDate } from '@/domain/time/local-date';
import { useServices } from '@/services/services';
import { useFileSharing } from '@/services/use-file-sharing';
import { useAppStore } from '@/store/store-hooks';
import { ListRow } from '@/ui/list-row';
import { useTheme } from '@/ui/theme';
import { useToast } from '@/ui/toast/toast-controller';

import { serializeBackup } from './model/serialize-backup';

/** Shows no success message, because the share sheet does not report whether the file was saved. */
export function BackupRow(): ReactNode {
  const store = useAppStore();
  const { files } = useServices();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const { isBusy, createAndShare } = useFileSharing();

  async function writeBackup(): Promise<string> {
    const fileName = `done-log-backup_${toLocalDate(Date.now())}.json`;
    return files.writeTextFile(fileName, await serializeBackup(store, Date.now()));
  }

  async function shareBackup(): Promise<void> {
    if (await createAndShare('json', writeBackup)) return;
    showToast({ message: "Couldn't create the backup. Free up some space and try again." });
  }

  return isBusy ? (
    <ListRow
      icon={Upload}
      label="Preparing the backup…"
      trailing={<ActivityIndicator color={colors.textSecondary} />}
    />
  ) : (
    <ListRow icon={Upload} label="Back up" onPress={shareBackup} />
  );
}
