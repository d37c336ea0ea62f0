import { fireEvent, screen } from 'expo-router/testing-library';

import { chooseOutcome, pressSystemBack, startTest, typeNote } from '@/test/hardwareTestActions';
import { pressButton } from '@/test/pressButton';
import { advanceTime, renderApp } from '@/test/renderApp';

describe('hub', () => {
  test('lists eight untested tests on a fresh install', async () => {
    await renderApp({ initialUrl: '/tests' });
    expect(screen.getAllByRole('button', { name: /Not tested yet$/ })).toHaveLength(8);
  });

  test('summarises the latest results', async () => {
    await renderApp({ initialUrl: '/tests', scenarios: ['populated', 'findings'] });
    expect(screen.getByText('4 passed, 1 failed')).toBeOnTheScreen();
  });

  test.each([
    ['no-torch', /^Flashlight/],
    ['no-vibrator', /^Vibration/],
  ])('hides the absent hardware of %s', async (scenario, name) => {
    await renderApp({ initialUrl: '/tests', scenarios: [scenario] });
    expect(screen.getAllByRole('button', { name: /Not tested yet$/ })).toHaveLength(7);
    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  test('still offers the tests when the database cannot open', async () => {
    await renderApp({ initialUrl: '/tests', scenarios: ['database-error'] });
    expect(screen.getByRole('button', { name: 'Screen Colours, Not available' })).toBeOnTheScreen();
  });
});

describe('a link to a test', () => {
  test('lists earlier results, newest first', async () => {
    await renderApp({ initialUrl: '/tests/run/colour', scenarios: ['populated'] });
    expect(screen.getAllByText(/^(Pass|Fail|Skipped)$/).map((badge) => badge.props.children)).toEqual([
      'Pass',
      'Skipped',
      'Fail',
    ]);
  });

  test('explains absent hardware', async () => {
    await renderApp({ initialUrl: '/tests/run/flashlight', scenarios: ['no-torch'] });
    expect(screen.getByRole('heading', { name: 'Not on this phone' })).toBeOnTheScreen();
  });

  test('is not found for an unknown test', async () => {
    await renderApp({ initialUrl: '/tests/run/constructor' });
    expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  });
});

describe('result step', () => {
  async function openResultStep(scenarios: string[] = []) {
    const app = await startTest('multi_touch', { scenarios });
    await pressButton('Finish');
    return { ...app, getSavedResults: () => app.services.testResults.getResultHistory('multi_touch', 9) };
  }

  test('requires an outcome', async () => {
    await openResultStep();
    await pressButton('Save result');
    expect(screen.getByText('Choose Pass, Fail or Skip')).toBeOnTheScreen();
  });

  test('refuses a note of 501 characters', async () => {
    const app = await openResultStep();
    await chooseOutcome('Pass');
    await typeNote('a'.repeat(501));
    await pressButton('Save result');
    expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
    expect(await app.getSavedResults()).toEqual([]);
  });

  test('stores one result for a double tap', async () => {
    const app = await openResultStep();
    await chooseOutcome('Skip');
    const saveButton = screen.getByRole('button', { name: 'Save result' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(50);
    expect(await app.getSavedResults()).toMatchObject([{ result: 'skipped' }]);
  });

  test('keeps the note when the save fails', async () => {
    await openResultStep(['database-error']);
    await chooseOutcome('Fail');
    await typeNote('Ghost touches');
    await pressButton('Save result');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Ghost touches')).toBeOnTheScreen();
  });

  test('keeps a typed note and the outcome when the test is repeated', async () => {
    await openResultStep();
    await chooseOutcome('Fail');
    await typeNote('Ghost touches');
    await pressButton('Test again');
    await pressSystemBack();
    expect(screen.getByDisplayValue('Ghost touches')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Fail' })).toBeChecked();
  });

  test('saves nothing when it is left', async () => {
    const app = await openResultStep();
    await pressSystemBack();
    expect(app.getPathname()).toBe('/');
    expect(await app.getSavedResults()).toEqual([]);
  });

  test('asks before a typed note is lost', async () => {
    await openResultStep();
    await typeNote('Ghost touches');
    await pressSystemBack();
    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });
});

describe('guided run', () => {
  async function skipTests(testCount: number) {
    for (let index = 0; index < testCount; index += 1) await pressButton('Skip');
  }

  test('steps through the available tests only and ends on a summary', async () => {
    await renderApp({ initialUrl: '/tests/all', scenarios: ['no-torch', 'no-vibrator'] });
    await skipTests(6);
    expect(screen.getByText('6 skipped')).toBeOnTheScreen();
  });

  test('continues after a camera denial', async () => {
    await renderApp({ initialUrl: '/tests/all', scenarios: ['camera-denied'] });
    await skipTests(6);
    await pressButton('Start test');
    await pressButton('Continue');
    expect(screen.getByText('Test 8 of 8')).toBeOnTheScreen();
  });

  test('keeps only the finished tests when it is stopped', async () => {
    const app = await renderApp({ initialUrl: '/tests/all' });
    await skipTests(1);
    await pressButton('Start test');
    await pressSystemBack();
    await pressSystemBack();
    await pressButton('Stop');
    expect(app.getPathname()).toBe('/');
    expect(await app.services.testResults.getLatestResults()).toMatchObject([{ test: 'colour' }]);
  });
});
