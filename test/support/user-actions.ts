import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getButton, getTab } from './queries';
import { advanceTime } from './render-app';

type Name = string | RegExp;

const ACTION_SETTLE_MS = 60;

async function pressControl(element) {
  await userEvent.press(element);
  await advanceTime(ACTION_SETTLE_MS);
}

export const pressButton = (name: Name) => pressControl(getButton(name));
export const pressTab = (name: string) => pressControl(getTab(name));
export const pressCheckbox = (name: Name) => pressControl(screen.getByRole('checkbox', { name }));
export const pressRadio = (name: Name) => pressControl(screen.getByRole('radio', { name }));

export async function setSwitch(name: Name, value: boolean) {
  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await advanceTime(ACTION_SETTLE_MS);
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label: Name, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens a picker from the button `fieldName`, and confirms a `YYYY-MM-DD` or `HH:mm` value. */
export async function pickValue(fieldName: Name, value: string) {
  await pressButton(fieldName);
  await enterText('Picker value', value);
  if (Platform.OS === 'ios') await pressButton('Done');
}
