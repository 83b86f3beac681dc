import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PickerProps, PickerRequest } from '@/domain/time/picker-props';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Sheet } from '@/ui/sheet';

/** The result of `usePicker`. */
export type Picker = Pick<PickerProps, 'clock' | 'weekStart'> & {
  presentation: 'inline' | 'dialog';
  Component: ComponentType<PickerProps>;
};

type PickerSheetProps = PickerRequest & {
  picker: Picker;
  title: string;
  /** Runs after `onClose`, and only when the user confirms. */
  onConfirm: (value: string) => void;
  onClose: () => void;
};

/** Presents the device's date or time picker. It is open while mounted. */
export function PickerSheet({
  picker,
  title,
  onConfirm,
  onClose,
  ...request
}: PickerSheetProps): ReactNode {
  const { presentation, Component, clock, weekStart } = picker;
  const [pendingValue, setPendingValue] = useState(request.value);
  const pickerProps = { ...request, value: pendingValue, clock, weekStart, onDismiss: onClose };

  function confirmValue(value: string): void {
    onClose();
    onConfirm(value);
  }

  if (presentation === 'dialog') return <Component {...pickerProps} onChange={confirmValue} />;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      action={<Button isCompact label="Done" onPress={() => confirmValue(pendingValue)} />}
    >
      <Card style={styles.card}>
        <Component {...pickerProps} onChange={setPendingValue} />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});
