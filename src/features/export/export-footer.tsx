import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactNode } from 'react';

import type { Entry } from '@/domain/entries/entry';
import { calculateTotals } from '@/domain/entries/totals';
import { formatDuration, formatEntryCount } from '@/domain/formatting/quantities';
import { useServices } from '@/services/services';
import { useFileSharing } from '@/services/use-file-sharing';
import { useCategoryLookup, useFormatter } from '@/store/store-hooks';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast/toast-controller';

import { createExportFile } from './model/create-export-file';
import { exceedsPdfLimit, MAX_PDF_DAY_COUNT, type ExportJob } from './model/export-job';

type ExportFooterProps = { job: ExportJob; entries: readonly Entry[] };

export function ExportFooter({ job, entries }: ExportFooterProps): ReactNode {
  const services = useServices();
  const formatter = useFormatter();
  const getCategory = useCategoryLookup();
  const { showToast } = useToast();
  const { isBusy, createAndShare } = useFileSharing();
  const { entryCount, durationMin } = useMemo(() => calculateTotals(entries), [entries]);
  const isTooLong = exceedsPdfLimit(job);
  const idleLabel = entryCount === 0 ? 'No entries in range.' : 'Export';

  async function exportEntries(): Promise<void> {
    const content = { job, entries, getCategory, formatter };
    const isSuccessful = await createAndShare(job.format, () =>
      createExportFile(content, services),
    );
    if (!isSuccessful) showToast({ message: "Couldn't create the file. Try a shorter range." });
  }

  return (
    <>
      {isTooLong ? (
        <Notice
          severity="error"
          message={`A PDF can cover at most ${MAX_PDF_DAY_COUNT} days. Choose a shorter range, or CSV.`}
        />
      ) : (
        <Text variant="control" weight="regular" color="textSecondary" isCentered isCompact>
          {`${formatEntryCount(entryCount)} · ${formatDuration(durationMin)}`}
        </Text>
      )}
      <Button
        icon={entryCount === 0 ? undefined : Share}
        label={isBusy ? 'Creating the file…' : idleLabel}
        isBusy={isBusy}
        disabled={entryCount === 0 || isTooLong}
        onPress={exportEntries}
      />
    </>
  );
}
