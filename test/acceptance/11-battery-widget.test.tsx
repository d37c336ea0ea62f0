import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from '@/test/renderApp';
import { inspectPlacedWidget } from '@/test/widgetDrawing';

const WIDGET_ID = 1;
const FIVE_MINUTES_MS = 300_000;

async function addBatteryWidget() {
  const app = await renderApp({
    initialUrl: '/widgets',
    prepare: ({ platform }) =>
      Object.assign(platform.deviceModule.state.battery, {
        level: 82,
        status: 2,
        plugged: 1,
        temperature: 314,
        chargeCounter: 3_712_000,
      }),
  });
  fireEvent.press(screen.getByRole('button', { name: 'Add Battery widget to home screen' }));
  await advanceTime(100);
  return app;
}

async function measureUpdateAdvanceMs({ platform, services }: Awaited<ReturnType<typeof renderApp>>) {
  const getLastUpdateMs = async () => Date.parse((await services.widgets.listConfigs())[0]?.lastUpdate ?? '');
  platform.appLifecycle.setForeground(false);
  const previousUpdateMs = await getLastUpdateMs();
  await advanceTime(FIVE_MINUTES_MS);
  return (await getLastUpdateMs()) - previousUpdateMs;
}

test('the battery widget shows percentage, gauge, mAh, temperature and status', async () => {
  const { platform } = await addBatteryWidget();
  const { texts, svgs } = inspectPlacedWidget(platform.widgetHost, WIDGET_ID);
  expect(texts).toEqual(expect.arrayContaining(['82 %', '3,712 mAh', '31.4 °C', 'Charging']));
  expect(svgs).toEqual([expect.stringContaining('stroke-dasharray')]);
});

test('without the permission, lastUpdate does not advance within 5 min', async () => {
  expect(await measureUpdateAdvanceMs(await addBatteryWidget())).toBe(0);
});

test('after the permission is granted, lastUpdate advances within 5 min', async () => {
  const app = await addBatteryWidget();
  fireEvent.press(screen.getByRole('button', { name: 'Allow alarms' }));
  await advanceTime(100);
  expect(await measureUpdateAdvanceMs(app)).toBeGreaterThan(0);
});
