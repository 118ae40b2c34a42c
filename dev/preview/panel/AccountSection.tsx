import type {ReactElement} from 'react';
import {
  selectIsSignedIn,
  signedOut,
} from '../../../src/core/account/accountSlice';
import {signIn} from '../../../src/core/account/authThunks';
import {selectQueuedRequests} from '../../../src/core/syncQueue/syncQueueSelectors';
import {buildFakeSignedTransaction, SAMPLE_ACCOUNTS} from '../../testAccounts';
import type {TestAccount} from '../../testAccounts';
import {receivedPushes} from '../startRemotePushes';
import {PanelSection, type SectionProps} from './PanelSection';

interface PreviewAccount extends TestAccount {
  pro: boolean;
  inviteCode?: string;
}

const ACCOUNTS: PreviewAccount[] = [
  ...SAMPLE_ACCOUNTS,
  {appleUserId: 'noor', fullName: 'Noor Haddad', pro: false},
  {appleUserId: 'leo', fullName: 'Leo Marino', pro: false},
];

function describeAccount({fullName, inviteCode, pro}: PreviewAccount): string {
  if (inviteCode === undefined) {
    return `${fullName} (new)`;
  }
  return pro ? `${fullName} (Pro)` : fullName;
}

export function AccountSection({services, store}: SectionProps): ReactElement {
  const {appleSignIn, billing, links, network} = services;
  const isSignedIn = selectIsSignedIn(store.getState());
  const queuedCount = selectQueuedRequests(store.getState()).length;
  const [latestPush] = receivedPushes;

  // A purchase belongs to the Apple Account, so it changes too.
  async function switchAccount(account: PreviewAccount): Promise<void> {
    store.dispatch(signedOut());
    appleSignIn.account = account;
    billing.signedTransaction = account.pro
      ? buildFakeSignedTransaction(account.appleUserId)
      : null;
    billing.setOwned(account.pro);
    await store.dispatch(signIn());
  }

  return (
    <PanelSection title="Account and network" initiallyOpen>
      <label>
        Sign in as
        <select
          value={isSignedIn ? appleSignIn.account?.appleUserId : ''}
          onChange={({target}) => {
            const account = ACCOUNTS.find(
              ({appleUserId}) => appleUserId === target.value,
            );
            return account
              ? switchAccount(account)
              : store.dispatch(signedOut());
          }}>
          <option value="">Signed out</option>
          {ACCOUNTS.map(account => (
            <option key={account.appleUserId} value={account.appleUserId}>
              {describeAccount(account)}
            </option>
          ))}
        </select>
      </label>
      <label>
        Offline ({queuedCount} queued)
        <input
          type="checkbox"
          checked={!network.isOnline}
          onChange={({target}) => network.setOnline(!target.checked)}
        />
      </label>
      {latestPush && (
        <>
          <p>
            Latest push: {latestPush.title}. {latestPush.body}
          </p>
          <button onClick={() => links.emitUrl(latestPush.url)}>
            Tap the push
          </button>
        </>
      )}
    </PanelSection>
  );
}
