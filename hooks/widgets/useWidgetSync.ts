export function useWidgetSync() {}
