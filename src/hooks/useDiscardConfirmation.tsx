import {
  useIsFocused,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {ConfirmDialog} from '../components/ConfirmDialog';
import {useAppNavigation} from './routes';

interface DiscardConfirmation {
  discardDialog: ReactElement;
  /** Goes back without asking, as soon as the screen has focus. */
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
  const isFocused = useIsFocused();
  const closeScreen = useCallback(() => setIsClosing(true), []);

  usePreventRemove(hasChanges && !isClosing, ({data}) =>
    setBlockedAction(data.action),
  );

  // Runs after the render that has lifted the prevention.
  useEffect(() => {
    if (isClosing && isFocused) {
      navigation.goBack();
    }
  }, [isClosing, isFocused, navigation]);

  return {
    closeScreen,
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
