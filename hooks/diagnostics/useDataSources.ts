import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { getLoadMethod, listDataSources } from '@/lib/diagnostics/dataSources';

/** Probes every source each time the screen opens. Undefined until the probe has ended. */
export function useDataSources() {
  const { systemSource } = useServices();
  return useQuery({
    queryKey: ['dataSources'],
    gcTime: 0,
    async queryFn() {
      const snapshot = await systemSource.readSnapshot();
      return {
        loadMethod: getLoadMethod(snapshot.cpu),
        sources: listDataSources(snapshot),
        usedZoneCount: snapshot.temps?.length ?? 0,
        ignoredZones: await systemSource.readIgnoredZones(),
      };
    },
  }).data;
}
