import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { confirmDiscard } from './ConfirmDialog';

/** Asks before the user leaves a screen with unsaved work, by button, gesture or back key. */
export function useDiscardGuard(hasUnsavedChanges: boolean, confirmLeaving = confirmDiscard): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmLeaving()) navigation.dispatch(data.action);
  });
}
