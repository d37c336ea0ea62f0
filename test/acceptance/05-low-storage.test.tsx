import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

test('with under 512 MB free, Storage Speed warns and writes nothing', async () => {
  const { platform, services } = await renderApp({ initialUrl: '/benchmark', scenarios: ['low-storage'] });
  await pressButton(/^Storage Speed/);
  await pressButton('Start');

  expect(screen.getByText('Not enough free space')).toBeOnTheScreen();
  expect(screen.getByText(/needs 512 MB free and the phone has 380 MB/)).toBeOnTheScreen();
  expect(platform.benchmarkEngine.state.startedJobCount).toBe(0);
  expect(await services.runs.getHistoryPage({ limit: 1 })).toEqual([]);
});
