import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses the control, then runs the queries and navigation that follow from it. */
export async function pressButton(name: string | RegExp, role: 'button' | 'tab' | 'checkbox' = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(50);
}
