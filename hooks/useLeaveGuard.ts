import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

/** While `isEnabled`, holds back every way of leaving the screen until the user confirms. */
export function useLeaveGuard(isEnabled: boolean) {
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    if (isBypassedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    /** True while the question should be shown. */
    isAsking: isEnabled && pendingAction !== null,
    cancelLeave: () => setPendingAction(null),
    confirmLeave() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    /** Call before navigating away after a successful save. */
    bypassGuard() {
      isBypassedRef.current = true;
    },
  };
}
