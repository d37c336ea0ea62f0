import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/pressButton';
import { advanceTime, renderApp } from '@/test/renderApp';

test('Cancel stops the workers of a stress test, and the run shows as cancelled', async () => {
  const { platform } = await renderApp({ initialUrl: '/benchmark' });
  await pressButton(/^Stress Test/);
  await pressButton('Set up and start');
  await pressButton('Start');
  await advanceTime(5000);
  expect(platform.benchmarkEngine.state.activeWorkerCount).toBe(8);

  await pressButton('Cancel');
  expect(platform.benchmarkEngine.state.activeWorkerCount).toBe(0);
  await advanceTime(250);
  await advanceTime(50);
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByRole('button', { name: /^Stress Test run, Cancelled/ })).toBeOnTheScreen();
});
