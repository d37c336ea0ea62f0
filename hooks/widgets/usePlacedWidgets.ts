import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';

export const PLACED_WIDGETS_KEY = ['widgets', 'placed'];

/** The launcher decides which widgets exist. The database only adds `lastUpdate`, which is null without a record. */
export function usePlacedWidgets() {
  const { widgetHost, widgets } = useServices();
  return useQuery({
    queryKey: PLACED_WIDGETS_KEY,
    async queryFn() {
      const [placedWidgets, configs] = await Promise.all([
        widgetHost.listPlacedWidgets(),
        widgets.listConfigs().catch(() => []),
      ]);
      return placedWidgets.map(({ widgetId, type }) => ({
        widgetId,
        type,
        lastUpdate: configs.find((config) => config.widgetId === widgetId)?.lastUpdate ?? null,
      }));
    },
  });
}
