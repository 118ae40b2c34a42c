import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {selectIsSignedIn} from '../../core/account/accountSlice';
import {useAppSelector} from '../../hooks/useAppSelector';
import {SignInCard} from './SignInCard';

interface SignInGateProps {
  title: string;
  onBack?: () => void;
  /** A whole screen, mounted only while the user is signed in. */
  children: ReactElement;
}

export function SignInGate({
  title,
  onBack,
  children,
}: SignInGateProps): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  if (isSignedIn) {
    return children;
  }
  return (
    <Screen title={title} onBack={onBack}>
      <SignInCard />
    </Screen>
  );
}
