import { fireEvent, screen } from 'expo-router/testing-library';

import type { TestServices } from '@/test/createTestServices';
import { pressSystemBack, setForeground, startTest } from '@/test/hardwareTestActions';
import { pressButton } from '@/test/pressButton';
import { advanceTime, renderApp } from '@/test/renderApp';

// The router's testing library mocks Reanimated, and that mock ends every animation at once.
jest.dontMock('react-native-reanimated');

const getNote = () => screen.getByLabelText('Note (optional)').props.value;

describe('Screen Colours', () => {
  test('runs at full brightness', async () => {
    expect((await startTest('colour')).platform.hardware.state.windowBrightness).toBe(1);
  });

  test('shows the six colours in order', async () => {
    await startTest('colour');
    const names = [];
    for (let index = 0; index < 6; index += 1) {
      names.push(screen.getByText(/of 6$/).props.children.split(',')[0]);
      await pressButton(/of 6/);
    }
    expect(names).toEqual(['Red', 'Green', 'Blue', 'White', 'Black', 'Grey']);
  });

  test('clears its hint from the panel', async () => {
    await startTest('colour');
    await advanceTime(2000);
    expect(screen.queryByText('Tap for the next colour')).toBeNull();
  });

  test('reaches the result step through Back alone', async () => {
    await startTest('colour');
    await pressSystemBack();
    expect(getNote()).toBe('Stopped before the end.');
  });
});

describe('Dead Pixel Sweep', () => {
  test('ends after a pass on black and a pass on white', async () => {
    await startTest('pixel');
    await advanceTime(15_100);
    expect(screen.getByText('White, 2 of 2')).toBeOnTheScreen();
    await advanceTime(15_100);
    expect(getNote()).toBe('');
  });

  test('does not advance while paused', async () => {
    await startTest('pixel');
    await pressButton(/Tap to pause/);
    await advanceTime(20_000);
    expect(screen.getByText('Black, 1 of 2')).toBeOnTheScreen();
  });

  test('resumes where it was paused', async () => {
    await startTest('pixel');
    await advanceTime(10_000);
    await pressButton(/Tap to pause/);
    await pressButton('Resume');
    await advanceTime(5100);
    expect(screen.getByText('White, 2 of 2')).toBeOnTheScreen();
  });

  test('pauses in the background', async () => {
    await setForeground(await startTest('pixel'), false);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});

test('Backlight dims the window to 1 % and ends by itself', async () => {
  const app = await startTest('backlight');
  const levels = [];
  while (app.platform.hardware.state.windowBrightness !== null && levels.length < 200) {
    levels.push(app.platform.hardware.state.windowBrightness);
    await advanceTime(120);
  }
  expect([levels[0], Math.min(...levels), levels.at(-1), levels.length]).toEqual([1, 0.01, 1, 101]);
});

describe('touch tests', () => {
  function sendTouches(label: string | RegExp, coordinates: [number, number][]) {
    const touches = coordinates.map(([pageX, pageY], identifier) => ({ identifier, pageX, pageY }));
    fireEvent(screen.getByLabelText(label), 'responderMove', { nativeEvent: { touches } });
  }

  /** Gives the grid 2 × 2 cells. */
  async function layOutSmallGrid() {
    fireEvent(screen.getByLabelText('Touch grid'), 'layout', {
      nativeEvent: { layout: { width: 96, height: 96 } },
    });
    await advanceTime(0);
  }

  test('Touch Grid ends when every cell is painted', async () => {
    await startTest('touch_grid');
    await layOutSmallGrid();
    sendTouches('Touch grid', [
      [10, 10],
      [60, 10],
      [10, 60],
      [60, 60],
    ]);
    await advanceTime(600);
    expect(getNote()).toBe('All 4 cells responded.');
  });

  test('Touch Grid shows missed cells in the result step', async () => {
    await startTest('touch_grid');
    await layOutSmallGrid();
    sendTouches('Touch grid', [[10, 10]]);
    await pressSystemBack();
    expect(screen.getByText('3 cells missed')).toBeOnTheScreen();
  });

  test('Touch Grid keeps its cells after an accidental Back gesture', async () => {
    await startTest('touch_grid');
    await layOutSmallGrid();
    sendTouches('Touch grid', [[10, 10]]);
    await pressSystemBack();
    await pressButton('Resume test');
    await layOutSmallGrid();
    expect(screen.getByText('3 cells left')).toBeOnTheScreen();
  });

  test('Multi-touch shows each finger', async () => {
    await startTest('multi_touch');
    sendTouches(/^Touch area/, [
      [10, 10],
      [200, 300],
    ]);
    expect(screen.getAllByLabelText(/^Finger \d/)).toHaveLength(2);
  });

  test('Multi-touch keeps the highest count after the fingers lift', async () => {
    await startTest('multi_touch');
    sendTouches(/^Touch area/, [
      [10, 10],
      [200, 300],
      [90, 500],
    ]);
    sendTouches(/^Touch area/, []);
    await advanceTime(1200);
    await pressButton('Finish');
    expect(getNote()).toBe('Highest count: 3 fingers.');
  });

  test('Multi-touch drops its fingers when a system gesture cancels them', async () => {
    await startTest('multi_touch');
    sendTouches(/^Touch area/, [[10, 10]]);
    fireEvent(screen.getByLabelText(/^Touch area/), 'responderTerminate');
    expect(screen.getByText('0 on the screen now')).toBeOnTheScreen();
  });
});

describe('Vibration', () => {
  test('Repeat plays the pattern again', async () => {
    const app = await startTest('vibration');
    await advanceTime(2100);
    await pressButton('Repeat');
    expect(app.platform.hardware.state.vibrationCount).toBe(2);
  });

  test('warns when Battery Saver is on', async () => {
    await startTest('vibration', {
      prepare: ({ platform }) => (platform.deviceModule.state.battery.powerSaveMode = true),
    });
    expect(screen.getByText('Battery Saver is on')).toBeOnTheScreen();
  });
});

describe('Flashlight', () => {
  test('switches off and on', async () => {
    const { state } = (await startTest('flashlight')).platform.hardware;
    await pressButton('Switch off');
    expect(state.isTorchOn).toBe(false);
    await pressButton('Switch on');
    expect(state.isTorchOn).toBe(true);
  });

  test('stays off on return from the background', async () => {
    const app = await startTest('flashlight');
    await setForeground(app, false);
    await setForeground(app, true);
    expect(app.platform.hardware.state.isTorchOn).toBe(false);
  });

  test('comes on after the permission dialog has sent the app to the background', async () => {
    const app = await renderApp({ initialUrl: '/tests/run/flashlight' });
    jest.spyOn(app.platform.hardware, 'requestCameraPermission').mockImplementation(async () => {
      app.platform.appLifecycle.setForeground(false);
      return 'granted';
    });
    await pressButton('Start test');
    await setForeground(app, true);
    expect(app.platform.hardware.state.isTorchOn).toBe(true);
  });

  test.each(['camera-error', 'camera-busy'])('says that the camera did not open on %s', async (scenario) => {
    await startTest('flashlight', { scenarios: [scenario] });
    await advanceTime(8000);
    expect(screen.getByText('The camera didn’t open')).toBeOnTheScreen();
  });
});

describe('Charging', () => {
  const USB_CHARGING = { plugged: 2, status: 2, currentNow: 1_450_000 };

  function setBattery({ platform }: TestServices, battery: object) {
    platform.deviceModule.state.hasNoise = false;
    Object.assign(platform.deviceModule.state.battery, battery);
  }

  test('shows the source and current after plugging in', async () => {
    setBattery(await startTest('charging'), USB_CHARGING);
    await advanceTime(2000);
    expect(screen.getByText('USB')).toBeOnTheScreen();
    expect(screen.getByText('1,450 mA')).toBeOnTheScreen();
  });

  test('keeps the charger’s reading for the note after unplugging', async () => {
    const app = await startTest('charging');
    setBattery(app, USB_CHARGING);
    await advanceTime(2000);
    setBattery(app, { plugged: 0, status: 3, currentNow: -400_000 });
    await advanceTime(2000);
    await pressButton('Finish');
    expect(getNote()).toBe('Source: USB. Status: Charging. Highest current: 1,450 mA.');
  });

  test('keeps the highest current when the current reverses before Android reports the unplugging', async () => {
    const app = await startTest('charging');
    setBattery(app, USB_CHARGING);
    await advanceTime(2000);
    setBattery(app, { currentNow: -400_000 });
    await advanceTime(2000);
    await pressButton('Finish');
    expect(getNote()).toContain('1,450 mA');
  });

  test('asks for a reconnection when the charger was already connected', async () => {
    await startTest('charging', { prepare: (services) => setBattery(services, USB_CHARGING) });
    expect(screen.getByText(/already connected/)).toBeOnTheScreen();
  });
});
