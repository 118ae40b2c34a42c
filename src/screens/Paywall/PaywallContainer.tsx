import type {ReactElement} from 'react';
import {AppModal} from '../../components/AppModal';
import {paywallClosed, selectPaywallReason} from '../../core/pro/proSlice';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {PaywallView} from './PaywallView';
import {PurchaseControls} from './PurchaseControls';

/** Covers the current screen without unmounting it, so the blocked action keeps its draft. */
export function PaywallContainer(): ReactElement {
  const dispatch = useAppDispatch();
  const reason = useAppSelector(selectPaywallReason);

  function closePaywall(): void {
    dispatch(paywallClosed());
  }

  return (
    <AppModal visible={reason !== null} onClose={closePaywall}>
      {reason !== null && (
        <PaywallView
          reason={reason}
          onClose={closePaywall}
          footer={<PurchaseControls />}
        />
      )}
    </AppModal>
  );
}
