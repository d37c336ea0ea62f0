export function useShortcutAvailabilitySync() {}
