import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from '@/test/renderApp';

it('leads from an unknown route to Overview', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/unknown' });
  fireEvent.press(screen.getByRole('button', { name: 'Go to Overview' }));
  await advanceTime(100);
  expect(getPathname()).toBe('/');
});

it('offers a restart after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { platform } = await renderApp({
    prepare({ services: { healthTracker } }) {
      healthTracker.startTracking = () => () => undefined;
      healthTracker.evaluateLiveChecks = () => {
        throw new Error('Injected render error');
      };
    },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Restart CoreGauge' }));
  expect(platform.restartApp).toHaveBeenCalledTimes(1);
  consoleError.mockRestore();
});

it.each(['throw', 'hang'] as const)(
  'shows "Not available" and no error screen when every source faults with %s',
  async (fault) => {
    await renderApp({
      prepare({ platform: { deviceModule } }) {
        const { state, ...methods } = deviceModule;
        state.faults = Object.fromEntries(Object.keys(methods).map((method) => [method, fault]));
      },
    });
    await advanceTime(4000);
    expect(screen.getAllByText('Not available')).toHaveLength(8);
  },
);
