import { screen } from 'expo-router/testing-library';

import { chooseOutcome, tapThroughColors, typeNote } from '@/test/hardwareTestActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

async function failScreenColors() {
  const app = await renderApp({ initialUrl: '/tests' });
  jest.setSystemTime(new Date(2027, 0, 8, 11, 20));
  await pressButton('Screen Colours, Not tested yet');
  await pressButton('Start test');
  await tapThroughColors();
  await chooseOutcome('Fail');
  await typeNote('Green line on the left');
  await pressButton('Save result');
  return app;
}

test('after Screen Colours is failed with a note, the hub shows Fail with a timestamp', async () => {
  const app = await failScreenColors();
  expect(app.getPathname()).toBe('/tests');
  expect(screen.getByRole('button', { name: 'Screen Colours, Fail, Today, 11:20' })).toHaveTextContent(
    /FailToday, 11:20/,
  );
});

test('the result is stored with its note', async () => {
  const app = await failScreenColors();
  expect(await app.services.testResults.getLatestResults()).toMatchObject([
    { test: 'colour', result: 'fail', note: 'Green line on the left' },
  ]);
});
