import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { TestServices } from './createTestServices';
import { pressButton } from './pressButton';
import { advanceTime, renderApp } from './renderApp';

export async function startTest(testKind: string, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ initialUrl: `/tests/run/${testKind}`, ...options });
  await pressButton('Start test');
  return app;
}

export async function setForeground({ platform }: TestServices, isForeground: boolean) {
  act(() => platform.appLifecycle.setForeground(isForeground));
  await advanceTime(0);
}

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
