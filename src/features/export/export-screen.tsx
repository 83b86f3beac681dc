import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, useState, type ReactNode } from 'react';

import { CategoryFilterChips } from '@/components/category-filter-chips';
import { HighImpactStar } from '@/components/high-impact-star';
import { useToday } from '@/services/use-clock';
import { useCategories, useEntryReader, usePreference } from '@/store/store-hooks';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { ListCard } from '@/ui/list-card';
import { useFocusedValue } from '@/ui/navigation/use-focused-value';
import { Screen } from '@/ui/screen';
import { ScreenScrollView } from '@/ui/screen-scroll-view';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';

import { ExportFooter } from './export-footer';
import { FormatSelector } from './format-selector';
import { selectEntries, type ExportFormat } from './model/export-job';
import { resolveRange, type RangeChoice } from './model/range-presets';
import { RangeSection } from './range-section';

export function ExportScreen(): ReactNode {
  const entryReader = useFocusedValue(useEntryReader());
  const categories = useFocusedValue(useCategories());
  const weekStart = useFocusedValue(usePreference('weekStart'));
  const today = useToday();
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>('This week');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [highImpactOnly, setHighImpactOnly] = useState(false);
  const [includesNotes, setIncludesNotes] = useState(true);
  const [format, setFormat] = useState<ExportFormat>('csv');

  const selection = useMemo(() => {
    // A selected category can be deleted while this tab stays mounted.
    const categoryIds = categories.map(({ id }) => id).filter((id) => selectedIds.includes(id));
    return { ...resolveRange(rangeChoice, today, weekStart), categoryIds, highImpactOnly };
  }, [rangeChoice, today, weekStart, categories, selectedIds, highImpactOnly]);
  const entries = useMemo(() => selectEntries(entryReader, selection), [entryReader, selection]);

  return (
    <Screen
      presentation="tab"
      footer={<ExportFooter job={{ ...selection, format, includesNotes }} entries={entries} />}
    >
      <ScreenScrollView title="Export">
        <RangeSection
          choice={rangeChoice}
          range={{ from: selection.from, to: selection.to }}
          today={today}
          onChange={setRangeChoice}
        />
        <Section title="Include">
          <ChipRow>
            <Chip
              label="All"
              aria-label="All categories"
              role="checkbox"
              background="surface"
              isSelected={selection.categoryIds.length === 0}
              onPress={() => setSelectedIds([])}
            />
            <CategoryFilterChips
              categories={categories}
              selectedIds={selection.categoryIds}
              onChange={setSelectedIds}
            />
          </ChipRow>
          <ListCard>
            <SwitchRow
              leading={<HighImpactStar size={20} />}
              label="High Impact only"
              value={highImpactOnly}
              onChange={setHighImpactOnly}
            />
            <SwitchRow
              icon={NotebookPen}
              label="Include notes"
              value={includesNotes}
              onChange={setIncludesNotes}
            />
          </ListCard>
        </Section>
        <Section title="Format">
          <FormatSelector format={format} onChange={setFormat} />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
