import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from './pressButton';
import { advanceTime } from './renderApp';

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Searches first, because the virtualised list renders only the rows near its viewport. */
export async function openShortcutOptions(title: string) {
  await fillField('Search shortcuts', title);
  await pressButton(`Options for ${title}`);
}

export async function addShortcut(title: string) {
  await pressButton('Add shortcut');
  await fillField('Title', title);
  await fillField('Intent action', 'android.intent.action.SHOW_ALARMS');
  await pressButton('Save');
}
