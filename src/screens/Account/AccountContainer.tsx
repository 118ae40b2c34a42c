import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../hooks/routes';
import {SignInGate} from '../SignIn/SignInGate';
import {AccountActionsCard} from './AccountActionsCard';
import {ProfileCard} from './ProfileCard';

export function AccountContainer(): ReactElement {
  const {goBack} = useAppNavigation();
  return (
    <SignInGate title="Account" onBack={goBack}>
      <Screen title="Account" onBack={goBack}>
        <ProfileCard />
        <AccountActionsCard />
      </Screen>
    </SignInGate>
  );
}
