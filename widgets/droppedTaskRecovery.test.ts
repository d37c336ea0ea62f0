import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { addDroppedTaskRecovery } from './droppedTaskRecovery';

/** A new runtime on a phone with the widgets 1 and 2. */
function createRuntime() {
  const widgetHost = {
    listPlacedWidgets: async () =>
      [1, 2].map((widgetId) => ({ widgetId, type: 'cpu' as const, width: 240, height: 92 })),
    requestUpdates: jest.fn(async () => undefined),
  };
  const handleTask = jest.fn(async () => undefined);
  const handler = addDroppedTaskRecovery(handleTask, widgetHost);

  async function runTasks(...widgetIds: number[]) {
    const tasks = widgetIds.map((widgetId) =>
      handler({ widgetInfo: { widgetId } } as WidgetTaskHandlerProps),
    );
    await jest.runAllTimersAsync();
    await Promise.all(tasks);
  }
  return { handleTask, requestUpdates: widgetHost.requestUpdates, runTasks };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('each task reaches the handler', async () => {
  const { handleTask, runTasks } = createRuntime();
  await runTasks(1, 2);
  expect(handleTask).toHaveBeenCalledTimes(2);
});

test('the first task requests an update when the task of another widget has not started', async () => {
  const { requestUpdates, runTasks } = createRuntime();
  await runTasks(1);
  expect(requestUpdates).toHaveBeenCalledTimes(1);
});

test('no update is requested when the task of every widget has started', async () => {
  const { requestUpdates, runTasks } = createRuntime();
  await runTasks(1, 2);
  expect(requestUpdates).not.toHaveBeenCalled();
});

test('a later task requests no further update', async () => {
  const { requestUpdates, runTasks } = createRuntime();
  await runTasks(1);
  await runTasks(1);
  expect(requestUpdates).toHaveBeenCalledTimes(1);
});

test('a failed request does not reject the task', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { requestUpdates, runTasks } = createRuntime();
  requestUpdates.mockRejectedValue(new Error('ReactContextLost'));
  await expect(runTasks(1)).resolves.toBeUndefined();
});
