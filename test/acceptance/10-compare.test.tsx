import { screen } from 'expo-router/testing-library';

import { createPickedFile } from '@/dev/fakes/fileExchange';
import { createRun } from '@/test/createRun';
import versionOneReport from '@/test/fixtures/report-version-1.json';
import { pressButton } from '@/test/pressButton';
import { advanceTime, renderApp } from '@/test/renderApp';

async function importOtherDevice(initialUrl: string) {
  const { platform } = await renderApp({
    initialUrl,
    prepare: ({ services }) => services.runs.saveRun(createRun({ score: 10_000 })),
  });
  platform.files.filesToPick.push(createPickedFile(JSON.stringify(versionOneReport)));
  await pressButton('Import report');
}

function expectBothDevicesInChart() {
  expect(screen.getByRole('img', { name: /^Acme Fixture One, Imported, 11,240, \+12 %/ })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Demo phone, 10,000, Baseline/ })).toBeOnTheScreen();
}

test('runs imported on Reports are marked Imported and compared in the chart', async () => {
  await importOtherDevice('/reports');
  expect(screen.getByText('3 runs added')).toBeOnTheScreen();
  await pressButton('Compare');
  await advanceTime(50);
  expectBothDevicesInChart();
});

test('runs imported on Compare appear in its chart', async () => {
  await importOtherDevice('/benchmark/compare');
  await advanceTime(50);
  expectBothDevicesInChart();
});
