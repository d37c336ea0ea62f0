import type { WidgetTaskHandler } from 'react-native-android-widget';

import { waitForDuration } from '@/lib/platform/clock';
import type { WidgetHost } from '@/lib/widgets/widgetHost';

/** Lets the tasks that were queued together with the first one start. */
const QUEUE_DELAY_MS = 2000;

/**
 * React Native drops a headless task that starts after its context exists and before its runtime does. When
 * several widgets update in a new process, the first task causes that state for the others. So the first
 * task of a runtime requests another update if a placed widget's task has not started.
 */
export function addDroppedTaskRecovery(
  handleTask: WidgetTaskHandler,
  widgetHost: Pick<WidgetHost, 'listPlacedWidgets' | 'requestUpdates'>,
): WidgetTaskHandler {
  const startedWidgetIds = new Set<number>();

  async function recoverDroppedTasks() {
    await waitForDuration(QUEUE_DELAY_MS);
    const placedWidgets = await widgetHost.listPlacedWidgets();
    if (placedWidgets.some(({ widgetId }) => !startedWidgetIds.has(widgetId))) {
      await widgetHost.requestUpdates();
    }
  }

  return async function handleTaskAndRecover(task) {
    const isFirstTask = startedWidgetIds.size === 0;
    startedWidgetIds.add(task.widgetInfo.widgetId);
    await handleTask(task);
    if (!isFirstTask) return;
    await recoverDroppedTasks().catch((error) => console.warn('recoverDroppedTasks failed', error));
  };
}
