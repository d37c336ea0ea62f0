import { screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from '@/test/renderApp';

const getCpuRowLabel = () => screen.getByRole('button', { name: /^CPU/ }).props['accessibilityLabel'];

test('a fresh install shows a value in each of the eight rows', async () => {
  await renderApp();
  await advanceTime(2000);

  for (const name of [
    'System, Android 15 · up 3 d 4 h',
    /^CPU · estimated, \d+ % · [\d.]+ [MG]Hz$/,
    /^RAM, \d\.\d of 7\.5 GB$/,
    'Battery, 78 % · Discharging',
    'Display, 1080 × 2400 · 120 Hz',
    'Storage, 46.3 GB free',
    /^Temperatures, 4\d\.\d °C · CPU$/,
    /^Network, ↓ [\d.]+ [kM]B\/s$/,
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('the CPU value changes within 2 s', async () => {
  await renderApp();
  const initialLabel = getCpuRowLabel();

  await advanceTime(2000);

  expect(getCpuRowLabel()).not.toBe(initialLabel);
});
