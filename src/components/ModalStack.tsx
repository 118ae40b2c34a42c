import {createContext, useEffect, useId, useMemo, useState} from 'react';
import type {Dispatch, ReactElement, ReactNode, SetStateAction} from 'react';
import {useRequiredContext} from '../hooks/useRequiredContext';

interface ModalStackProps {
  /** False while the modal that contains this stack is closing. */
  enabled?: boolean;
  children: ReactNode;
}

interface ModalStackValue {
  presentedId: string | null;
  isOpen: boolean;
  setRequestedIds: Dispatch<SetStateAction<string[]>>;
}

export const MODAL_CLOSE_DURATION_MS = 220;

// The closing animation, then the view controller's unanimated dismissal.
const DISMISSAL_DURATION_MS = MODAL_CLOSE_DURATION_MS + 180;

const ModalStackContext = createContext<ModalStackValue | null>(null);

/**
 * A view controller presents one modal at a time, and UIKit drops a request
 * made during a dismissal. This presents only the latest requested modal, and
 * only after the previous one has been dismissed.
 */
export function ModalStack({
  enabled = true,
  children,
}: ModalStackProps): ReactElement {
  const [requestedIds, setRequestedIds] = useState<string[]>([]);
  const [presentedId, setPresentedId] = useState<string | null>(null);
  const [isDismissing, setIsDismissing] = useState(false);

  const latestId = enabled ? (requestedIds.at(-1) ?? null) : null;
  if (!isDismissing && presentedId !== latestId) {
    if (presentedId === null) {
      setPresentedId(latestId);
    } else {
      setPresentedId(null);
      setIsDismissing(true);
    }
  }

  useEffect(() => {
    if (!isDismissing) {
      return;
    }
    const timer = setTimeout(
      () => setIsDismissing(false),
      DISMISSAL_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isDismissing]);

  const isOpen = presentedId !== null || isDismissing;
  const value = useMemo(
    () => ({presentedId, isOpen, setRequestedIds}),
    [presentedId, isOpen],
  );
  return <ModalStackContext value={value}>{children}</ModalStackContext>;
}

/** Requests presentation while `visible`. Returns whether the modal may be on screen. */
export function useModalPresentation(visible: boolean): boolean {
  const modalId = useId();
  const {presentedId, setRequestedIds} = useRequiredContext(
    ModalStackContext,
    'ModalStackContext',
  );

  useEffect(() => {
    if (!visible) {
      return;
    }
    setRequestedIds(ids => [...ids, modalId]);
    return () => setRequestedIds(ids => ids.filter(id => id !== modalId));
  }, [visible, modalId, setRequestedIds]);

  return visible && presentedId === modalId;
}

/** Returns whether a modal of the nearest stack is presented or being dismissed. */
export function useIsModalOpen(): boolean {
  return useRequiredContext(ModalStackContext, 'ModalStackContext').isOpen;
}
