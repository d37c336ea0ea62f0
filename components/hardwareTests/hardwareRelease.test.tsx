import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import type { TestServices } from '@/test/createTestServices';
import { pressSystemBack, setForeground, startTest, tapThroughColors } from '@/test/hardwareTestActions';
import { pressButton } from '@/test/pressButton';
import { advanceTime } from '@/test/renderApp';

// The router's testing library mocks Reanimated, and that mock ends every animation at once.
jest.dontMock('react-native-reanimated');

type App = Awaited<ReturnType<typeof startTest>>;

function getHeldResources({ platform: { hardware, keepAwake } }: TestServices) {
  const { isTorchOn, isVibrating, windowBrightness, areSystemBarsHidden } = hardware.state;
  const resources = {
    torch: isTorchOn,
    vibration: isVibrating,
    brightness: windowBrightness !== null,
    systemBars: areSystemBarsHidden,
    keepAwake: keepAwake.isAwake(),
  };
  return Object.entries(resources).flatMap(([name, isHeld]) => (isHeld ? [name] : []));
}

describe.each([
  ['colour', ['brightness', 'systemBars', 'keepAwake'], tapThroughColors],
  [
    'pixel',
    ['brightness', 'systemBars', 'keepAwake'],
    () => pressButton(/Tap to pause/).then(() => pressButton('Finish')),
  ],
  ['backlight', ['brightness', 'systemBars', 'keepAwake'], () => pressButton('Finish')],
  ['touch_grid', ['systemBars', 'keepAwake'], () => pressButton('Finish')],
  ['multi_touch', ['systemBars', 'keepAwake'], () => pressButton('Finish')],
  ['vibration', ['vibration'], () => pressButton('Finish')],
  ['flashlight', ['torch', 'keepAwake'], () => pressButton('Finish')],
])('the %s test', (testKind, expectedResources, finishStage) => {
  test.each<[string, (app: App) => unknown]>([
    ['finishing', finishStage],
    ['Back', pressSystemBack],
    ['going to the background', (app) => setForeground(app, false)],
    ['a link that covers it', () => act(() => router.push('/unknown'))],
    ['a link that closes it', () => act(() => router.dismissTo('/settings'))],
    ['closing the app', (app) => app.unmount()],
  ])('releases the hardware on %s', async (_exitName, exitTest) => {
    const app = await startTest(testKind);
    expect(getHeldResources(app)).toEqual(expectedResources);
    await exitTest(app);
    await advanceTime(500);
    expect(getHeldResources(app)).toEqual([]);
  });
});

test('a full-screen test covers the panel again on return from the background', async () => {
  const app = await startTest('colour');
  await setForeground(app, false);
  await setForeground(app, true);
  expect(getHeldResources(app)).toEqual(['brightness', 'systemBars', 'keepAwake']);
});
