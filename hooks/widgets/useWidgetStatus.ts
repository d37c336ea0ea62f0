import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { saveFastRefreshChoice, syncRefreshSchedule } from '@/lib/widgets/refreshSchedule';

const WIDGET_STATUS_KEY = ['widgets', 'status'];

/** Each fetch also reschedules the alarm, so the alarm follows Clear all data, which resets every query. */
export function useWidgetStatus() {
  const services = useServices();
  return useQuery({ queryKey: WIDGET_STATUS_KEY, queryFn: () => syncRefreshSchedule(services) });
}

/** The returned function rejects if the choice cannot be stored. */
export function useSetFastRefresh() {
  const services = useServices();
  const queryClient = useQueryClient();
  return async function setFastRefresh(isEnabled: boolean) {
    await saveFastRefreshChoice(services, isEnabled);
    await queryClient.invalidateQueries({ queryKey: WIDGET_STATUS_KEY });
  };
}
