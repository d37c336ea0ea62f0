import { act, renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/contexts/ServicesContext';

import { createTestServices, type TestServices, type TestServicesOptions } from './createTestServices';

interface RenderAppOptions extends TestServicesOptions {
  initialUrl?: string;
  /** Runs before the first render, to store data or change a fake. */
  prepare?: (testServices: TestServices) => unknown;
}

/** Advances the fake timers, and runs the promises and renders that follow from them. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app with its real routes and services on the demo phone, under fake timers. */
export async function renderApp({ initialUrl = '/', prepare, ...options }: RenderAppOptions = {}) {
  // sql.js loads through real timers, which renderRouter replaces.
  jest.useRealTimers();
  const testServices = await createTestServices(options);
  await prepare?.(testServices);
  const rendering = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={testServices.services}>{children}</ServicesContext>,
  });
  // The first pass loads the settings and fonts; the second runs the first queries and sample.
  await advanceTime(0);
  await advanceTime(50);
  return { ...testServices, getPathname: rendering.getPathname, unmount: rendering.unmount };
}
