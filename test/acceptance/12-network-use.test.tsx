import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { RELEASE_MANIFEST } from '@/plugins/withPrivacy';
import { advanceTime, renderApp } from '@/test/renderApp';

const PATHS = [
  '/monitor',
  '/benchmark',
  '/tests',
  '/shortcuts',
  '/reports',
  '/widgets',
  '/settings',
  '/detail/network',
  '/health',
  '/data-sources',
  '/about',
];

it('calls no network API on any main screen', async () => {
  const networkApis = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };
  await renderApp({ scenarios: ['populated'], prepare: () => Object.assign(globalThis, networkApis) });

  for (const path of PATHS) {
    act(() => router.navigate(path));
    await advanceTime(2000);
    expect(screen.queryByText('This page doesn’t exist')).toBeNull();
  }

  expect(Object.values(networkApis).flatMap((api) => api.mock.calls)).toEqual([]);
});

it('removes the INTERNET permission from release builds', () => {
  expect(RELEASE_MANIFEST).toContain(
    '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />',
  );
});
