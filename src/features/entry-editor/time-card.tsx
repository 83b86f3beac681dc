import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/domain/entries/entry';
import { TIME_ERROR_MESSAGES, type TimeError } from '@/domain/entries/entry-rules';
import { formatDuration } from '@/domain/formatting/quantities';
import { getDurationMin, isSameRange } from '@/domain/time/time-range';
import { useServices } from '@/services/services';
import { useNowMs } from '@/services/use-clock';
import { useFormatter } from '@/store/store-hooks';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { ErrorText } from '@/ui/error-text';
import { Text } from '@/ui/text';

import { findTimeCorrection } from './model/draft-errors';
import { applyDurationPreset, type EntryDraft } from './model/entry-draft';
import { describeOriginalTimes } from './model/original-times';
import { TimeFields } from './time-fields';

const PRESET_DURATIONS_MIN = [30, 60, 120];

type TimeCardProps = {
  draft: EntryDraft;
  storedEntry: Entry | null;
  error: TimeError | null;
  onChange: (draft: EntryDraft) => void;
};

export function TimeCard({ draft, storedEntry, error, onChange }: TimeCardProps): ReactNode {
  const { haptics } = useServices();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const durationMin = getDurationMin(draft);
  const correction = error && findTimeCorrection(draft, nowMs);
  const hasStoredTimes = storedEntry && isSameRange(storedEntry, draft);
  const originalTimes = hasStoredTimes ? describeOriginalTimes(storedEntry, formatter) : null;

  function selectDraft(nextDraft: EntryDraft): void {
    haptics.playFeedback('selection');
    onChange(nextDraft);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="figure">{durationMin > 0 ? formatDuration(durationMin) : '–'}</Text>
        <View style={styles.presets}>
          {PRESET_DURATIONS_MIN.map((presetMin) => (
            <Chip
              key={presetMin}
              label={formatDuration(presetMin)}
              isSelected={presetMin === durationMin}
              onPress={() => selectDraft(applyDurationPreset(draft, presetMin))}
            />
          ))}
        </View>
      </View>
      <TimeFields draft={draft} isEndInvalid={error !== null} onChange={onChange} />
      {originalTimes !== null && (
        <Text variant="footnote" color="textSecondary">
          {originalTimes}
        </Text>
      )}
      {error && (
        <View style={styles.row}>
          <ErrorText message={TIME_ERROR_MESSAGES[error]} />
          {correction && (
            <Chip label={correction.label} onPress={() => selectDraft(correction.draft)} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 14, paddingTop: 10, paddingBottom: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  presets: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
