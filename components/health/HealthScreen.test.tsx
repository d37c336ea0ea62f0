import { fireEvent, screen } from 'expo-router/testing-library';

import { createRun } from '@/test/createRun';
import { pressButton } from '@/test/pressButton';
import { advanceTime, renderApp } from '@/test/renderApp';

it('has no finding on the healthy demo phone', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: /All looks good/ })).toBeOnTheScreen();
});

it('does not call a phone good when its data is missing', async () => {
  await renderApp({ scenarios: ['restricted'] });
  expect(screen.getByRole('button', { name: /Partly checked/ })).toBeOnTheScreen();
});

it('opens the findings from Overview', async () => {
  await renderApp({ scenarios: ['findings'] });
  fireEvent.press(screen.getByRole('button', { name: /things to check/ }));
  await advanceTime(100);
  for (const name of [
    'The battery is hot',
    'Storage is nearly full',
    'Memory is low',
    'The processor scored lower than usual',
  ]) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

it('launches the shortcut of a finding', async () => {
  const { platform } = await renderApp({ initialUrl: '/health', scenarios: ['low-storage'] });
  fireEvent.press(screen.getByRole('button', { name: 'Open storage settings' }));
  await advanceTime(1000);
  expect(platform.intents.startedTargets).toEqual(['android.settings.INTERNAL_STORAGE_SETTINGS']);
});

it('drops a heat stop once a later stress test has completed', async () => {
  const heatStop = createRun({
    kind: 'stress',
    status: 'failed',
    reason: { code: 'thermalCritical' },
    startedAt: '2027-01-01T10:00:00Z',
  });
  const laterRun = createRun({ kind: 'stress', startedAt: '2027-01-02T10:00:00Z' });
  await renderApp({
    prepare: ({ services }) => Promise.all([heatStop, laterRun].map(services.runs.saveRun)),
  });
  expect(screen.getByRole('button', { name: /All looks good/ })).toBeOnTheScreen();
});

it.each([
  ['Run CPU Score', /^\/benchmark\/run\/cpu$/],
  ['See the run', /^\/benchmark\/result\/.*0002$/],
])('the button %s opens its screen', async (name, expectedPathname) => {
  const { getPathname } = await renderApp({ initialUrl: '/health', scenarios: ['findings'] });
  await pressButton(name);
  expect(getPathname()).toMatch(expectedPathname);
});
