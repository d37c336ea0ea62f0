import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from '@/test/renderApp';

async function enterInterval(text: string) {
  fireEvent.changeText(screen.getByLabelText('Refresh interval'), text);
  fireEvent(screen.getByLabelText('Refresh interval'), 'submitEditing');
  await advanceTime(0);
}

it('clamps 100 ms to 500 ms and says so', async () => {
  await renderApp({ initialUrl: '/settings' });
  await enterInterval('100');
  expect(screen.getByLabelText('Refresh interval')).toHaveDisplayValue('500');
  expect(screen.getByText('That’s too fast. The interval is set to the minimum, 500 ms.')).toBeOnTheScreen();
});

it('stores the clamped interval', async () => {
  const { services } = await renderApp({ initialUrl: '/settings' });
  await enterInterval('100');
  expect((await services.settings.loadSettings()).refreshMs).toBe(500);
});

it('samples at the new interval', async () => {
  const { services } = await renderApp({ initialUrl: '/settings' });
  await enterInterval('100');
  await advanceTime(1000);
  const listener = jest.fn();
  services.sampler.addListener(listener);
  await advanceTime(5000);
  expect(listener).toHaveBeenCalledTimes(10);
});

it('refuses text and keeps the stored interval', async () => {
  const { services } = await renderApp({ initialUrl: '/settings' });
  await enterInterval('abc');
  expect(screen.getByText('Enter a whole number from 500 to 5,000.')).toBeOnTheScreen();
  expect((await services.settings.loadSettings()).refreshMs).toBe(1000);
});
