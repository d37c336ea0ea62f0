import { screen } from 'expo-router/testing-library';

import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

async function startFlashlight(scenario: string) {
  const app = await renderApp({ initialUrl: '/tests', scenarios: [scenario] });
  await pressButton(/^Flashlight/);
  await pressButton('Start test');
  return app;
}

test('denying camera access saves the result as skipped', async () => {
  const app = await startFlashlight('camera-denied');
  expect(await app.services.testResults.getLatestResults()).toMatchObject([
    { test: 'flashlight', result: 'skipped', note: 'Camera permission was denied.' },
  ]);
});

test('denying camera access shows a hint', async () => {
  await startFlashlight('camera-denied');
  expect(screen.getByText(/this test needs camera access.*allow access when Android asks/)).toBeOnTheScreen();
});

test('the hub shows the denial as Skipped', async () => {
  await startFlashlight('camera-denied');
  await pressButton('Done');
  expect(screen.getByRole('button', { name: /^Flashlight, Skipped, Today/ })).toBeOnTheScreen();
});

test('denying twice stores one result', async () => {
  const app = await startFlashlight('camera-denied');
  await pressButton('Try again');
  await pressButton('Done');
  expect(await app.services.testResults.getResultHistory('flashlight', 9)).toHaveLength(1);
});

test('a permanent denial links to the app’s settings', async () => {
  const app = await startFlashlight('camera-blocked');
  await pressButton('Open app settings');
  expect(app.platform.hardware.state.appSettingsOpenCount).toBe(1);
});

test('the torch comes on once access is granted after a denial', async () => {
  const { platform } = await startFlashlight('camera-blocked');
  platform.hardware.state.cameraPermission = 'granted';
  await pressButton('Try again');
  expect(platform.hardware.state.isTorchOn).toBe(true);
});
