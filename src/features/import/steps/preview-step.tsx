import { useState, type ReactNode } from 'react';

import { CategoryList } from '@/components/category-list';
import { CategorySheet } from '@/components/category-sheet';
import { getDefaultCategoryId } from '@/domain/categories/category-queries';
import { formatEntryCount, formatInteger } from '@/domain/formatting/quantities';
import { useToday } from '@/services/use-clock';
import { useFormatter } from '@/store/store-hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListCard } from '@/ui/list-card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { UNASSIGNED_CATEGORY_ID, type ImportPlan } from '../model/import-plan';
import { RowReport } from './row-report';
import { StepLayout } from './step-layout';

type PreviewStepProps = {
  fileName: string;
  plan: ImportPlan;
  isSaving: boolean;
  onConfirm: (unassignedCategoryId: string) => void;
};

export function PreviewStep({ fileName, plan, isSaving, onConfirm }: PreviewStepProps): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const categories = plan.otherData.categories.filter(({ archived }) => !archived);
  const [categoryId, setCategoryId] = useState(() => getDefaultCategoryId(categories, null));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const unassignedCount = plan.entries.filter(
    (entry) => entry.categoryId === UNASSIGNED_CATEGORY_ID,
  ).length;
  const restoresSettings = plan.otherData.preferences !== undefined;
  const hasChanges = plan.entries.length > 0 || plan.addedCategoryCount > 0 || restoresSettings;
  const actionLabel = plan.source === 'backup' ? 'Restore' : 'Import';

  return (
    <StepLayout
      footer={
        <Button
          label={hasChanges ? actionLabel : 'Nothing to add'}
          disabled={!hasChanges}
          isBusy={isSaving}
          onPress={() => onConfirm(categoryId)}
        />
      }
    >
      <Card isPadded accessible>
        <Text variant="footnote" color="textSecondary">
          {fileName}
        </Text>
        <Text variant="figure">
          {plan.dateRange ? formatter.formatDateRange(plan.dateRange, today) : 'No usable entries'}
        </Text>
      </Card>
      <Section
        title="What will change"
        footer={
          restoresSettings
            ? "Your log is empty, so the backup's settings are restored too."
            : undefined
        }
      >
        <PlanCounts plan={plan} />
      </Section>
      {unassignedCount > 0 && (
        <Section
          title="Entries without a category go to"
          footer="These have no project, or one beyond the limit of 50 categories."
        >
          <CategoryList
            categories={categories.filter(({ id }) => id === categoryId)}
            getValue={() => formatEntryCount(unassignedCount)}
            onSelect={() => setIsSheetOpen(true)}
          />
        </Section>
      )}
      <RowReport
        title="Skipped"
        rowName={plan.source === 'backup' ? 'Entry' : 'Row'}
        rows={plan.skippedRows}
      />
      <RowReport
        title="Shortened"
        rowName="Row"
        rows={plan.truncatedRowNumbers.map((rowNumber) => ({
          rowNumber,
          reason: 'Its notes are cut to 2,000 characters.',
        }))}
      />
      {isSheetOpen && (
        <CategorySheet
          categories={categories}
          onSelect={({ id }) => setCategoryId(id)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StepLayout>
  );
}

function PlanCounts({ plan }: { plan: ImportPlan }): ReactNode {
  const otherCounts = [
    { label: 'Entries to update', count: plan.updatedCount },
    { label: 'New categories', count: plan.addedCategoryCount },
    { label: 'Already in your log', count: plan.duplicateCount },
    { label: "Can't be used", count: plan.skippedRows.length },
    { label: 'Damaged categories', count: plan.skippedCategoryCount },
  ].filter(({ count }) => count > 0);

  return (
    <ListCard separatorInset={16}>
      <ListRow
        label="Entries to add"
        value={formatInteger(plan.entries.length - plan.updatedCount)}
      />
      {otherCounts.map(({ label, count }) => (
        <ListRow key={label} label={label} value={formatInteger(count)} />
      ))}
    </ListCard>
  );
}
