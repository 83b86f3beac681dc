import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

export function getTab(name: string) {
  return Platform.OS === 'ios'
    ? getButton(new RegExp(`^${name}, tab,`))
    : screen.getByRole('tab', { name });
}

/** Returns the accessibility labels of all matching controls. */
export function listLabels(role: string, name?: RegExp) {
  return screen.queryAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);
}

/** Returns the editor's date, start and end, as in `Today | 10:00 | 11:00`. */
export function getEditorTimes() {
  return listLabels('button', /^(Date|Start|End), /)
    .map((label) => label.replace(/^\w+, /, ''))
    .join(' | ');
}
