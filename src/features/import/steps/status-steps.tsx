import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { findLatestEntry } from '@/domain/entries/default-range';
import { formatEntryCount } from '@/domain/formatting/quantities';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { createThemedStyles } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';

import type { ImportPlan } from '../model/import-plan';
import { StepLayout } from './step-layout';

type ReadingStepProps = { fileName: string; percent: number; onCancel: () => void };

export function ReadingStep({ fileName, percent, onCancel }: ReadingStepProps): ReactNode {
  const styles = useStyles();
  const progressBar = (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
  return (
    <StepLayout footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}>
      <EmptyState
        icon={FileSearch}
        title="Reading the file…"
        message={fileName}
        action={progressBar}
      />
    </StepLayout>
  );
}

export function RefusedStep({
  message,
  onPick,
}: {
  message: string;
  onPick: () => void;
}): ReactNode {
  useAnnouncement(message);
  return (
    <StepLayout footer={<Button label="Choose another file" onPress={onPick} />}>
      <EmptyState icon={FileX} title="Nothing was imported" message={message} />
    </StepLayout>
  );
}

export function DoneStep({ plan }: { plan: ImportPlan }): ReactNode {
  const router = useRouter();
  const title = plan.source === 'backup' ? 'Backup restored' : 'Import complete';
  const latestEntry = findLatestEntry(plan.entries);
  useAnnouncement(title);

  const timelineButton = latestEntry && (
    <Button
      variant="secondary"
      label="Show on Timeline"
      onPress={() => router.dismissTo({ pathname: '/', params: { timeMs: latestEntry.startMs } })}
    />
  );
  return (
    <StepLayout footer={<Button label="Done" onPress={() => router.back()} />}>
      <EmptyState
        icon={CircleCheck}
        title={title}
        message={`${formatEntryCount(plan.entries.length)} saved to your log.`}
        action={timelineButton}
      />
    </StepLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 220, borderRadius: 3, backgroundColor: colors.fill },
  progress: { minWidth: 6, height: 6, borderRadius: 3, backgroundColor: colors.textPrimary },
}));
