import { usePreventRemove } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useUnsavedFormsStore } from './unsaved-forms';

const DISCARD_PROMPT = {
  title: 'Discard changes?',
  message: "What you changed here won't be saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before any navigation closes a form with unsaved changes.
 * Returns `closeForm`, for use after a save or a deletion: it lifts the guard and runs `navigate`,
 * only once even after a double tap.
 */
export function useDiscardGuard(
  isDirty: boolean,
  confirmAction: (request: typeof DISCARD_PROMPT) => Promise<boolean>,
): (navigate: () => void) => void {
  const unsavedForms = useUnsavedFormsStore();
  const [isReleased, setIsReleased] = useState(false);
  const hasClosedRef = useRef(false);
  const isGuarded = isDirty && !isReleased;

  useEffect(() => {
    if (!isGuarded) return;
    unsavedForms.setState(({ formCount }) => ({ formCount: formCount + 1 }));
    return () => unsavedForms.setState(({ formCount }) => ({ formCount: formCount - 1 }));
  }, [isGuarded, unsavedForms]);

  const disablePrevention = usePreventRemove(isGuarded, async ({ repeat }) => {
    if (!(await confirmAction(DISCARD_PROMPT))) return;
    setIsReleased(true);
    repeat();
  });

  return function closeForm(navigate) {
    if (hasClosedRef.current) return;
    hasClosedRef.current = true;
    setIsReleased(true);
    disablePrevention();
    navigate();
  };
}
