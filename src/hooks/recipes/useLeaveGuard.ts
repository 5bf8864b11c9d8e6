import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

/** While `hasChanges`, blocks any navigation away from the screen until the user confirms it. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<Parameters<typeof navigation.dispatch>[0]>();
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));
  return {
    isConfirming: pendingAction !== undefined,
    cancelNavigation: () => setPendingAction(undefined),
    confirmNavigation: () => {
      setPendingAction(undefined);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
  };
}
