import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListCard } from '@/ui/list-card';
import { ListRow } from '@/ui/list-row';

import { StepLayout } from './step-layout';

export function StartStep({ onPick }: { onPick: () => void }): ReactNode {
  return (
    <StepLayout footer={<Button label="Choose a file" onPress={onPick} />}>
      <EmptyState
        icon={Download}
        title="Bring your history"
        message="You'll see what would change before anything is saved. No entry is ever removed."
      />
      <ListCard>
        <ListRow
          icon={ArchiveRestore}
          label="A backup"
          description="The file from “Back up”, made on this phone or another."
        />
        <ListRow
          icon={Table}
          label="A CSV file"
          description="From this app, Toggl, Clockify, Simple Time Tracker, aTimeLogger or your own spreadsheet."
        />
      </ListCard>
    </StepLayout>
  );
}
