import {useState, type ReactElement} from 'react';
import type {PurchaseResult} from '../../../src/services/BillingService';
import {
  buildFakeRefundNotification,
  FAKE_TRANSACTION_PATTERN,
} from '../../testAccounts';
import {PanelSection, type SectionProps} from './PanelSection';

const PURCHASE_RESULTS: PurchaseResult[] = [
  'owned',
  'cancelled',
  'pending',
  'failed',
];
const SLOW_STORE_DELAY_MS = 5000;

function waitForSlowStore(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, SLOW_STORE_DELAY_MS));
}

/** Posts the notification that Apple would. Resolves to whether the server accepted it. */
function sendRefundNotification(
  apiUrl: string,
  transactionId: string,
): Promise<boolean> {
  return fetch(`${apiUrl}/apple/purchase-notifications`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({
      signedPayload: buildFakeRefundNotification(transactionId),
    }),
  }).then(
    response => response.ok,
    () => false,
  );
}

export function PurchaseSection({services}: SectionProps): ReactElement {
  const {apiUrl, billing} = services;
  const [isServerUpdated, setIsServerUpdated] = useState(true);

  async function refundPurchase(): Promise<void> {
    const transactionId = billing.signedTransaction?.match(
      FAKE_TRANSACTION_PATTERN,
    )?.[1];
    if (transactionId !== undefined) {
      setIsServerUpdated(await sendRefundNotification(apiUrl, transactionId));
    }
    billing.setOwned(false);
  }

  return (
    <PanelSection title="App Store">
      <p>
        {billing.isOwned ? 'Pro is owned.' : 'Pro is not owned.'}
        {!isServerUpdated && ' The dev server didn’t receive the last refund.'}
      </p>
      <label>
        Purchase result
        <select
          value={billing.purchaseResult}
          onChange={({target}) => {
            billing.purchaseResult = target.value as PurchaseResult;
          }}>
          {PURCHASE_RESULTS.map(result => (
            <option key={result}>{result}</option>
          ))}
        </select>
      </label>
      <label>
        Slow store
        <input
          type="checkbox"
          checked={billing.waitForStore !== undefined}
          onChange={({target}) => {
            billing.waitForStore = target.checked
              ? waitForSlowStore
              : undefined;
          }}
        />
      </label>
      <label>
        Store unreachable
        <input
          type="checkbox"
          checked={!billing.isReachable}
          onChange={({target}) => {
            billing.isReachable = !target.checked;
          }}
        />
      </label>
      {billing.isOwned ? (
        <button onClick={refundPurchase}>Refund</button>
      ) : (
        <button onClick={() => billing.setOwned(true)}>
          Approve a pending purchase
        </button>
      )}
    </PanelSection>
  );
}
