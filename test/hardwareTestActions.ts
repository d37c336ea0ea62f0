import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from './pressButton';
import { advanceTime } from './renderApp';

/** Dispatches the navigation action of Android's Back button. */
export async function pressSystemBack() {
  act(() => router.back());
  await advanceTime(50);
}

export async function tapThroughColors() {
  for (let colorNumber = 1; colorNumber <= 6; colorNumber += 1) await pressButton(/of 6/);
}

export async function chooseOutcome(label: 'Pass' | 'Fail' | 'Skip') {
  fireEvent.press(screen.getByRole('radio', { name: label }));
  await advanceTime(0);
}

export async function typeNote(note: string) {
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
  await advanceTime(0);
}
