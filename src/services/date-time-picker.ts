import type { ComponentType } from 'react';

import type { PickerProps } from '@/domain/time/picker-props';

export type DateTimePicker = {
  /**
   * An `inline` picker is a view that calls `onChange` on every adjustment.
   * A `dialog` picker opens on mount and calls `onChange` or `onDismiss` once.
   */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<PickerProps>;
};
