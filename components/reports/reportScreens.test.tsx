import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createPickedFile } from '@/dev/fakes/fileExchange';
import type { ReportSources } from '@/lib/reports/buildReport';
import { createReport } from '@/test/createReport';
import { createRun } from '@/test/createRun';
import versionOneReport from '@/test/fixtures/report-version-1.json';
import { pressButton } from '@/test/pressButton';
import { advanceTime, renderApp } from '@/test/renderApp';
import { generateReport, shareReport } from '@/test/reportActions';

/** Both presses arrive before the next render. */
async function doublePressButton(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(50);
}

async function typeTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await advanceTime(0);
}

describe('the list', () => {
  test('says Not available when the database cannot be opened', async () => {
    await renderApp({ initialUrl: '/reports', scenarios: ['database-error'] });
    expect(screen.getByRole('heading', { name: 'Not available' })).toBeOnTheScreen();
  });

  test('shows a new report after Back from its viewer', async () => {
    await renderApp({ initialUrl: '/reports' });
    await pressButton('Create a report');
    await typeTitle('Ticket 77');
    await generateReport();
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /Ticket 77/ })).toBeOnTheScreen();
  });
});

describe('the builder', () => {
  const olderRun = createRun({ score: 1000, startedAt: '2027-01-01T10:00:00.000Z' });
  const latestRun = createRun({ score: 2000, startedAt: '2027-01-02T10:00:00.000Z' });
  const importedRun = createRun({ score: 3000, startedAt: '2027-01-03T10:00:00.000Z', imported: true });

  function openBuilder(query = '', scenarios: string[] = []) {
    return renderApp({
      initialUrl: `/reports/new${query}`,
      scenarios,
      prepare: ({ services }) => Promise.all([olderRun, latestRun, importedRun].map(services.runs.saveRun)),
    });
  }

  test('preselects this phone’s latest run', async () => {
    await openBuilder();
    await pressButton('Show more runs');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/2,000 points/);
  });

  test('preselects the run of the runId parameter', async () => {
    await openBuilder(`?runId=${olderRun.id}`);
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/1,000 points/);
  });

  test('turns on only the sections of the sections parameter', async () => {
    await openBuilder('?sections=system,tests');
    const labels = screen
      .getAllByRole('switch', { checked: true })
      .map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['System', 'Tests']);
  });

  test('says how to include runs while Benchmarks is off', async () => {
    await openBuilder('?sections=system');
    expect(screen.getByText('Turn on Benchmarks to choose runs.')).toBeOnTheScreen();
  });

  test('refuses a title of 81 characters', async () => {
    const { services } = await openBuilder();
    await typeTitle('a'.repeat(81));
    await generateReport();
    expect(screen.getByText('Use 80 characters or fewer')).toBeOnTheScreen();
    expect(await services.reports.getReportSummaries()).toEqual([]);
  });

  test('refuses a report without sections', async () => {
    const { services } = await openBuilder();
    await pressButton('Turn all off');
    await generateReport();
    expect(screen.getByText('Turn on at least one section')).toBeOnTheScreen();
    expect(await services.reports.getReportSummaries()).toEqual([]);
  });

  test('asks before Back discards typed text', async () => {
    await renderApp({ initialUrl: '/reports' });
    await pressButton('Create a report');
    await typeTitle('Ticket 77');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ticket 77');
  });

  test('does not open the report once the user has left', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/reports' });
    await pressButton('Create a report');
    await pressButton('Generate');
    await pressButton('Back');
    await advanceTime(3000);
    expect(getPathname()).toBe('/reports');
  });

  test('takes a snapshot with valid load and traffic rates', async () => {
    const { platform } = await openBuilder();
    await generateReport();
    await shareReport(/JSON/);
    const { cpu, net } = JSON.parse(platform.files.sharedFiles[0]!.content).snapshot;
    expect([cpu.loadPct[0], net.rxBps]).toEqual([expect.any(Number), expect.any(Number)]);
  });

  test('includes the health findings', async () => {
    await openBuilder('?sections=tests', ['findings']);
    await generateReport();
    expect(screen.getByRole('heading', { name: 'Health findings' })).toBeOnTheScreen();
  });

  test('saves one report for a double tap on Generate', async () => {
    const { services } = await openBuilder();
    await doublePressButton('Generate');
    await advanceTime(3000);
    expect(await services.reports.getReportSummaries()).toHaveLength(1);
  });

  test('shows the failure and keeps the typed text when the disk is full', async () => {
    const { services } = await openBuilder();
    // SQLite raises the limit to the current size, so no page can be added.
    await services.database.queryRows('PRAGMA max_page_count = 1');
    await typeTitle('Ticket 77');
    await generateReport();
    expect(screen.getByText(/The report couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ticket 77');
  });
});

describe('the viewer', () => {
  function openViewer(sources: Partial<ReportSources> = {}, scenarios: string[] = []) {
    const report = createReport(sources);
    return renderApp({
      initialUrl: `/reports/${report.id}`,
      scenarios,
      prepare: ({ services }) => services.reports.saveReport(report),
    });
  }

  test('shows formatted values', async () => {
    await openViewer({ sections: ['battery'] });
    expect(screen.getByText('4,000 mAh')).toBeOnTheScreen();
  });

  test('shares plain text', async () => {
    const { platform } = await openViewer();
    await shareReport(/Plain text/);
    expect(platform.files.sharedFiles).toEqual([
      {
        fileName: expect.stringMatching(/^coregauge-ticket-12-.*\.txt$/),
        mimeType: 'text/plain',
        content: expect.stringContaining('Remaining charge: 4,000 mAh'),
      },
    ]);
  });

  test('shares one PDF for a double tap', async () => {
    const { platform } = await openViewer();
    await pressButton('Share');
    await doublePressButton(/PDF/);
    expect(platform.files.sharedPdfs).toEqual([
      { fileName: expect.stringMatching(/\.pdf$/), html: expect.stringContaining('4,000 mAh') },
    ]);
  });

  test('says so when sharing fails', async () => {
    await openViewer({}, ['share-error']);
    await shareReport(/JSON/);
    expect(screen.getByText(/The report couldn’t be shared/)).toBeOnTheScreen();
  });

  test('copies the plain text', async () => {
    const { platform } = await openViewer();
    await pressButton('Copy');
    expect(platform.copyText).toHaveBeenCalledWith(expect.stringMatching(/^Ticket 12\nAcme Test phone\n/));
  });

  test('offers Share for a report too large for the clipboard', async () => {
    const runs = Array.from({ length: 200 }, () =>
      createRun({ kind: 'stress', imported: true, deviceLabel: 'x'.repeat(120) }),
    );
    const { platform } = await openViewer({ runs });
    await pressButton('Copy');
    await pressButton('Share file');
    expect(screen.getByRole('heading', { name: 'Share as' })).toBeOnTheScreen();
    expect(platform.copyText).not.toHaveBeenCalled();
  });

  test('deletes the report after a confirmation', async () => {
    const { services } = await openViewer();
    await pressButton('Delete report');
    await pressButton('Delete');
    expect(await services.reports.getReportSummaries()).toEqual([]);
  });

  test('says when the report does not exist', async () => {
    await renderApp({ initialUrl: '/reports/unknown' });
    expect(screen.getByRole('heading', { name: 'Report not found' })).toBeOnTheScreen();
  });
});

describe('Import', () => {
  test('shows the refusal and its cause', async () => {
    const { platform } = await renderApp({ initialUrl: '/reports' });
    platform.files.filesToPick.push(createPickedFile('{ "version": 2 }'));
    await pressButton('Import report');
    expect(screen.getByText('Not a valid report')).toBeOnTheScreen();
    expect(screen.getByText(/newer format \(version 2\)/)).toBeOnTheScreen();
  });

  test('charts the imported run although five other devices have newer ones', async () => {
    const newerRuns = ['A', 'B', 'C', 'D', 'E'].map((deviceLabel) =>
      createRun({ deviceLabel, imported: true }),
    );
    const { platform } = await renderApp({
      initialUrl: '/reports',
      prepare: ({ services }) => services.runs.insertImportedRuns(newerRuns),
    });
    platform.files.filesToPick.push(createPickedFile(JSON.stringify(versionOneReport)));
    await pressButton('Import report');
    await pressButton('Compare');
    await advanceTime(50);
    expect(screen.getByRole('img', { name: /^Acme Fixture One, Imported, 11,240/ })).toBeOnTheScreen();
  });

  test('shows nothing when the picker is cancelled', async () => {
    await renderApp({ initialUrl: '/reports' });
    await pressButton('Import report');
    expect(screen.queryByRole('heading', { name: 'Import report' })).toBeNull();
  });

  test('opens one picker for a double tap', async () => {
    const { platform } = await renderApp({ initialUrl: '/reports' });
    const file = createPickedFile(JSON.stringify(versionOneReport));
    platform.files.filesToPick.push(file, file);
    await doublePressButton('Import report');
    expect(platform.files.filesToPick).toHaveLength(1);
  });
});
