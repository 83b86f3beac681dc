import type { ReactNode } from 'react';

import type { Entry } from '@/domain/entries/entry';
import { useServices } from '@/services/services';
import { useFormatter } from '@/store/store-hooks';
import { Button } from '@/ui/button';
import { useToast } from '@/ui/toast/toast-controller';

import { formatResultsAsText } from './model/format-results';

/** Android passes shared text through a 1 MB buffer, more than once and as UTF-16. */
const MAX_SHARED_TEXT_LENGTH = 100_000;

export function ShareResultsButton({ entries }: { entries: readonly Entry[] }): ReactNode {
  const { shareSheet, diagnosticLog } = useServices();
  const { showToast } = useToast();
  const formatter = useFormatter();

  async function shareResults(): Promise<void> {
    const text = formatResultsAsText(entries, formatter);
    if (text.length > MAX_SHARED_TEXT_LENGTH) {
      showToast({ message: "That's too much to share as text. Narrow the search, or use Export." });
      return;
    }
    try {
      await shareSheet.shareText(text);
    } catch (error) {
      diagnosticLog.recordEvent('Sharing search results failed', error);
      showToast({ message: "Couldn't share the results. Try again." });
    }
  }

  return <Button isCompact variant="secondary" label="Share as text" onPress={shareResults} />;
}
