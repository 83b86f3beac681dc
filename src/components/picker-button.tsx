import { useState, type ReactNode } from 'react';

import type { PickerRequest } from '@/domain/time/picker-props';
import { Touchable, type TouchableProps } from '@/ui/touchable';

import { PickerSheet, type Picker } from './picker-sheet';

export type PickerButtonProps = Pick<TouchableProps, 'aria-label' | 'style' | 'children'> & {
  picker: Picker;
  title: string;
  request: PickerRequest;
  onChange: (value: string) => void;
};

/** A button of any appearance that opens the device's date or time picker. */
export function PickerButton({
  picker,
  title,
  request,
  onChange,
  ...touchableProps
}: PickerButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable {...touchableProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          {...request}
          picker={picker}
          title={title}
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
