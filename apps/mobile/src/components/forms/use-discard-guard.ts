import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../overlays/prompts';

/**
 * Asks before a form with unsaved changes is left, by whatever button or gesture. It returns the
 * way out for after a save, which asks nothing.
 */
export function useDiscardGuard(hasChanges: boolean, title: string): (leave: () => void) => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      title,
      body: 'What you entered won’t be kept.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    };
    if (isSaved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return (leave) => {
    isSaved.current = true;
    // The member may have gone on to another screen during a slow save.
    if (navigation.isFocused()) leave();
  };
}
