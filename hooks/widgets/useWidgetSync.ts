import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSetting, useUpdateSettings } from '@/contexts/SettingsContext';
import { useOnResume } from '@/hooks/useOnResume';

import { PLACED_WIDGETS_KEY } from './usePlacedWidgets';
import { useWidgetStatus } from './useWidgetStatus';

function usePermissionCache() {
  const permission = useWidgetStatus().data?.permission;
  const cachedPermission = useSetting('widgetPermission');
  const updateSettings = useUpdateSettings();

  useEffect(() => {
    if (!permission) return;
    const widgetPermission = permission === 'denied' ? 'denied' : 'granted';
    // A failed write loses only the cache.
    if (widgetPermission !== cachedPermission) updateSettings({ widgetPermission }).catch(() => undefined);
  }, [permission, cachedPermission, updateSettings]);
}

function useRedrawOnUnitChange() {
  const { widgetHost } = useServices();
  const tempUnit = useSetting('tempUnit');
  const drawnUnitRef = useRef(tempUnit);

  useEffect(() => {
    if (drawnUnitRef.current === tempUnit) return;
    drawnUnitRef.current = tempUnit;
    // On failure the next periodic update applies the unit.
    widgetHost.requestUpdates().catch(() => undefined);
  }, [tempUnit, widgetHost]);
}

/** Keeps the alarm, the cached permission and the placed widgets in step with the app. Mount it once. */
export function useWidgetSync() {
  const { widgets } = useServices();
  const queryClient = useQueryClient();

  usePermissionCache();
  useRedrawOnUnitChange();
  // Android sends no broadcast when the permission is revoked.
  useOnResume(() => void queryClient.invalidateQueries({ queryKey: ['widgets'] }));
  useEffect(
    () =>
      widgets.addChangeListener(() => void queryClient.invalidateQueries({ queryKey: PLACED_WIDGETS_KEY })),
    [widgets, queryClient],
  );
}
