import { fireEvent, screen } from 'expo-router/testing-library';

import { createRun } from '@/test/createRun';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';
import { generateReport, shareReport } from '@/test/reportActions';

const CPU_RUN = createRun({ score: 9412 });
const STORAGE_RUN = createRun({ kind: 'storage' });

/** Creates a report with Battery, Benchmarks and only the CPU run, and returns its shared JSON. */
async function createBatteryReport(scenarios: string[] = []) {
  const { platform } = await renderApp({
    initialUrl: '/reports',
    scenarios,
    prepare: ({ services }) => Promise.all([CPU_RUN, STORAGE_RUN].map(services.runs.saveRun)),
  });
  await pressButton('Create a report');
  await pressButton('Turn all off');
  fireEvent.press(screen.getByRole('switch', { name: 'Battery' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Benchmarks' }));
  fireEvent.press(screen.getByRole('checkbox', { name: /Storage Speed/ }));
  await generateReport();
  await shareReport(/JSON/);
  return JSON.parse(platform.files.sharedFiles[0]!.content);
}

test('the JSON holds capacityMAh and the selected runs', async () => {
  expect(await createBatteryReport()).toMatchObject({
    version: 1,
    sections: ['battery', 'benchmarks'],
    snapshot: { battery: { capacityMAh: expect.any(Number) } },
    runs: [CPU_RUN],
  });
});

test('capacityMAh is null on a phone that does not report it', async () => {
  expect((await createBatteryReport(['restricted'])).snapshot.battery.capacityMAh).toBeNull();
});
