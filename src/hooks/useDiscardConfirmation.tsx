import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {ConfirmDialog} from '../components/ConfirmDialog';
import {useAppNavigation} from './routes';

interface DiscardConfirmation {
  discardDialog: ReactElement;
  /** Goes back without asking, for use after a save. */
  closeScreen: () => void;
}

/** Asks before Back or a swipe discards a form that has changes. */
export function useDiscardConfirmation(
  hasChanges: boolean,
): DiscardConfirmation {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, ({data}) =>
    setBlockedAction(data.action),
  );

  // Runs after the render that has lifted the prevention.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return {
    closeScreen: () => setIsClosing(true),
    discardDialog: (
      <ConfirmDialog
        visible={blockedAction !== null}
        title="Discard changes?"
        message="What you entered hasn’t been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        destructive
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    ),
  };
}
